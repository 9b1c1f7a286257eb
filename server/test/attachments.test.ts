import { readdir } from 'node:fs/promises';
import { request } from 'node:https';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { attachmentEndpoints, attachmentMaxBytes, formEndpoints } from '@hr-approval/core';
import contentDisposition from 'content-disposition';
import { zipSync } from 'fflate';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { removeOrphanedFiles } from '../src/attachments/orphan-service';
import { fileKey } from '../src/storage/file-store';
import { startTestServer } from './support';
import { fileForm, samplePdf, sharedFile, tryUpload } from './support/files';
import { decideOn, leaveBody, raiseCase, readForm } from './support/forms';
import { s3Settings } from './support/s3';

let server, company, people, draft;

beforeAll(async () => {
  server = await startTestServer({ settings: s3Settings });
});
afterAll(() => server.close());

beforeEach(async () => {
  company = await server.company({
    people: {
      boss: {},
      ada: { manager: 'boss' },
      peer: { manager: 'boss', roles: ['admin', 'hr'] },
      other: {},
      hr: { roles: ['hr'] },
    },
  });
  people = company.people;
  const body = leaveBody(company, '2027-03-01', '2027-03-02', { leaveType: 'sick' }, false);
  draft = await people.ada.call(formEndpoints.create, { body });
});

const incomingFolder = () => join(server.services.settings.DATA_DIR, 'incoming');
const incoming = () => readdir(incomingFolder()).catch(() => []);
const upload = async (...file) => (await tryUpload(people.ada, draft, ...file)).result;
const sendRaw = async (init) =>
  (await people.ada.fetch(`/forms/${draft.id}/attachments`, { method: 'POST', ...init })).json();
const download = (person, { id }) => person.send(attachmentEndpoints.download, { params: { id } });
const tryDelete = (person, { id }) => person.attempt(attachmentEndpoints.remove, { params: { id } });
const submit = async () => decideOn(people.ada, await readForm(people.ada, draft), 'submit');

async function storedCount() {
  const keys = [];
  for await (const { key } of server.services.files.list(company.id)) keys.push(key);
  return keys.length;
}

async function expectNothingKept() {
  expect(await readForm(people.ada, draft)).toMatchObject({ version: draft.version, attachments: [] });
  expect(await storedCount()).toBe(0);
  await expect.poll(incoming).toEqual([]);
}

/** An upload whose body the test writes by hand, with no stated length. */
function openUpload(person = people.ada) {
  const headers = { authorization: `Bearer ${person.token}`, 'content-type': 'multipart/form-data; boundary=edge' };
  const sending = request(`${server.url}/forms/${draft.id}/attachments`, {
    method: 'POST',
    headers,
    ca: server.certificate,
  });
  const status = new Promise((resolve) => {
    sending.on('response', (response) => resolve(response.resume().statusCode)).on('error', () => resolve(null));
  });
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="slow.pdf"\r\n\r\n');
  sending.write(samplePdf(50_000));
  return { sending, status, finish: () => sending.end('\r\n--edge--\r\n') };
}

describe('uploading', () => {
  it.for([
    ['libreoffice-one-page.pdf', 'application/pdf'],
    ['exif-portrait-6.jpg', 'image/jpeg'],
    ['tiny-picture.png', 'image/png'],
    ['arrow.heic', 'image/heic'],
    ['single-paragraph.docx', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
  ])('gives %s back byte for byte', async ([name, mimeType], context) => {
    const bytes = sharedFile(context, `attachments/${name}`);
    const attachment = await upload(bytes, name);
    expect(attachment).toMatchObject({ name, mimeType, sizeBytes: bytes.length, uploadedBy: people.ada.id });

    const response = await download(people.ada, attachment);
    expect(response.headers.get('content-type')).toBe(mimeType);
    expect(Buffer.from(await response.arrayBuffer()).equals(bytes)).toBe(true);
  });

  it('raises the version, and says so', async () => {
    const { formVersion, ...attachment } = await upload();
    expect(formVersion).toBe(draft.version + 1);
    expect(await readForm(people.ada, draft)).toMatchObject({
      version: formVersion,
      attachmentCount: 1,
      attachments: [attachment],
    });
  });

  it.for([
    ['a renamed executable', Buffer.concat([Buffer.from('MZ')], 4096), 415, 'file_type'],
    ['a web page', Buffer.from('<html><script>alert(1)</script>'), 415, 'file_type'],
    ['a ZIP that is no document', zipSync({ 'a.txt': new Uint8Array(9) }), 415, 'file_type'],
    [
      'a ZIP that breaks off',
      zipSync({ '[Content_Types].xml': new Uint8Array(900) }).subarray(0, 52),
      415,
      'file_type',
    ],
    ['a PNG signature and no more', Buffer.from('89504e470d0a1a0a', 'hex'), 415, 'file_type'],
    ['an empty file', Buffer.alloc(0), 422, 'file_empty'],
    ['one byte over 10 MB', samplePdf(attachmentMaxBytes + 1), 413, 'file_too_large'],
    ['30 MB', samplePdf(3 * attachmentMaxBytes), 413, 'file_too_large'],
  ])('refuses %s', async ([, bytes, status, code]) => {
    expect((await tryUpload(people.ada, draft, bytes, 'report.pdf')).problem).toMatchObject({ status, code });
    await expectNothingKept();
  });

  it('takes exactly 10 MB, and refuses more when the length is not stated', async () => {
    const { sending, status, finish } = openUpload();
    sending.write(Buffer.alloc(attachmentMaxBytes));
    finish();
    expect(await status).toBe(413);
    await expectNothingKept();
    expect(await upload(samplePdf(attachmentMaxBytes))).toMatchObject({ sizeBytes: attachmentMaxBytes });
  });

  it('refuses a request that is not one file', async () => {
    const twoFiles = fileForm(samplePdf(), 'a.pdf');
    twoFiles.append('file', new Blob([samplePdf()]), 'b.pdf');
    const textOnly = new FormData();
    textOnly.append('file', 'text');
    const noBoundary = { body: 'x', headers: { 'content-type': 'multipart/form-data' } };

    for (const init of [{}, { body: '{}' }, { body: twoFiles }, { body: textOnly }, noBoundary]) {
      expect(await sendRaw(init)).toMatchObject({ code: 'invalid' });
    }
    await expectNothingKept();
  });

  it('refuses a body that ends early, wherever it ends', async () => {
    const part = (disposition, value) => `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${value}\r\n`;
    const whole = part('name="file"; filename="a.pdf"', '%PDF-1.4 and more') + part('name="name"', 'b.pdf');
    const headers = { 'content-type': 'multipart/form-data; boundary=b' };

    for (let length = 0; length <= whole.length; length++) {
      const body = whole.slice(0, length);
      expect(await sendRaw({ body, headers }), JSON.stringify(body)).toMatchObject({ code: 'invalid' });
    }
    await expectNothingKept();
  });

  it.for([
    ['İş göremezlik raporu ĞÜŞİÖÇ ığüşöç.pdf', 'İş göremezlik raporu ĞÜŞİÖÇ ığüşöç.pdf'],
    ['özür.PDF', 'özür.PDF'],
    ['Şubat.pdf'.normalize('NFD'), 'Şubat.pdf'],
    ['%50 "zam"; ek.pdf', '%50 "zam"; ek.pdf'],
    ['..\\../etc/a\r\n\0b\u202e.pdf', 'ab.pdf'],
    ['page.html', 'page.html.pdf'],
    [`${'ğ'.repeat(300)}.pdf`, `${'ğ'.repeat(120)}.pdf`],
  ])('stores the name %j', async ([given, name]) => {
    const form = fileForm(samplePdf(), encodeURIComponent(given), { name: given });
    const attachment = await people.ada.call(attachmentEndpoints.upload, { params: { id: draft.id }, form });
    expect(attachment.name).toBe(name);
    const header = (await download(people.ada, attachment)).headers.get('content-disposition');
    expect(contentDisposition.parse(header)).toEqual({ type: 'attachment', parameters: { filename: name } });
  });

  it("keeps Turkish letters in the part's own file name", async () => {
    expect((await upload(samplePdf(), 'Çağrı Işık.pdf')).name).toBe('Çağrı Işık.pdf');
  });

  it('lets ten of fourteen racing uploads in', async () => {
    const outcomes = await Promise.all(Array.from({ length: 14 }, () => tryUpload(people.ada, draft)));
    expect(outcomes.flatMap(({ problem }) => problem?.code ?? [])).toEqual(Array(4).fill('too_many_attachments'));
    expect((await readForm(people.ada, draft)).attachments).toHaveLength(10);
    expect(await storedCount()).toBe(10);
  });

  it('makes one attachment of a retried upload, even the tenth, and even after submission', async () => {
    for (let count = 0; count < 9; count++) await upload();
    const retry = () => upload(samplePdf(), 'last.pdf', 'key');
    const [first, racing] = await Promise.all([retry(), retry()]);
    expect(first.name).toBe('last.pdf');
    expect([racing, await retry()]).toEqual([first, first]);
    expect((await tryUpload(people.ada, draft, samplePdf(101), 'last.pdf', 'key')).problem.code).toBe(
      'idempotency_mismatch',
    );
    expect((await tryUpload(people.ada, draft, samplePdf(), 'eleventh.pdf', 'new')).problem.code).toBe(
      'too_many_attachments',
    );
    await submit();
    expect(await retry()).toEqual(first);
    expect(await storedCount()).toBe(10);
  });

  it('answers a stranger before their bytes have arrived', async () => {
    const { sending, status } = openUpload(people.other);
    expect(await status).toBe(404);
    sending.destroy();
  });

  it('keeps nothing of an upload that breaks off', async () => {
    const { sending } = openUpload();
    await expect.poll(incoming, { timeout: 20_000 }).toHaveLength(1);
    sending.destroy();
    await expectNothingKept();
  });

  it('holds no lock while bytes arrive, and refuses them if the form is submitted meanwhile', async () => {
    const { status, finish } = openUpload();
    await expect.poll(incoming, { timeout: 20_000 }).toHaveLength(1);
    await submit();
    finish();
    expect(await status).toBe(403);
    expect(await storedCount()).toBe(0);
  });
});

describe('reading', () => {
  it('shows a sick note to its requester, its approvers and administrators, and to nobody else', async () => {
    const note = await upload();
    const outsider = (await server.company()).people.admin;
    const readers = async () => {
      const everyone = Object.entries({ ...people, outsider });
      const statuses = await Promise.all(everyone.map(async ([, person]) => (await download(person, note)).status));
      expect(statuses.filter((status) => status !== 200 && status !== 404)).toEqual([]);
      return everyone.flatMap(([key], index) => (statuses[index] === 200 ? key : []));
    };
    expect(await readers()).toEqual(['ada']);
    await submit();
    expect(await readers()).toEqual(['boss', 'ada', 'peer', 'admin']);
    expect((await download(server, note)).status).toBe(401);
  });

  it('never shows evidence to the subject, who is HR and an administrator', async () => {
    const { boss, hr, peer: subject } = people;
    const returned = await decideOn(hr, await raiseCase(company, boss, subject), 'return', 'Add the photo.');
    const { result: evidence } = await tryUpload(boss, returned);
    const pending = await decideOn(boss, await readForm(boss, returned), 'resubmit');
    expect((await download(subject, evidence)).status).toBe(404);

    await decideOn(hr, pending, 'approve');
    expect(await readForm(subject, pending)).toMatchObject({ status: 'approved', attachments: [] });
    expect((await download(subject, evidence)).status).toBe(404);
    expect((await tryDelete(subject, evidence)).status).toBe(404);
    expect((await download(hr, evidence)).status).toBe(200);
  });
});

describe('deleting', () => {
  it('is refused while pending, and for anyone but the uploader', async () => {
    const note = await upload();
    const pending = await submit();
    expect((await tryDelete(people.ada, note)).problem).toMatchObject({ status: 403, code: 'not_allowed' });
    expect((await tryUpload(people.ada, draft)).status).toBe(403);
    await decideOn(people.boss, pending, 'return', 'Wrong note.');
    const statuses = [people.boss, people.admin, people.other].map(
      async (person) => (await tryDelete(person, note)).status,
    );
    expect(await Promise.all(statuses)).toEqual([403, 403, 404]);
    expect(await storedCount()).toBe(1);
  });

  it('removes the stored file once, and shows in the history', async () => {
    const [wrong, right] = [await upload(samplePdf(), 'yanlış.pdf'), await upload()];
    const returned = await decideOn(people.boss, await submit(), 'return', 'Wrong note.');

    const outcomes = await Promise.all([tryDelete(people.ada, wrong), tryDelete(people.ada, wrong)]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 404]);
    expect(outcomes.find(({ ok }) => ok).result).toMatchObject({ deleted: true, formVersion: returned.version + 1 });
    const form = await readForm(people.boss, draft);
    expect(form).toMatchObject({ attachmentCount: 1, attachments: [{ id: right.id }] });
    expect(form.timeline.at(-1)).toMatchObject({
      action: 'detach',
      actorName: 'Ada',
      detail: { fileName: 'yanlış.pdf' },
    });
    expect((await download(people.ada, wrong)).status).toBe(404);
    await expect.poll(storedCount, { timeout: 20_000 }).toBe(1);
  });

  it('a draft removes its files', async () => {
    await Promise.all([upload(), upload()]);
    expect(await storedCount()).toBe(2);
    await people.ada.call(formEndpoints.remove, { params: { id: draft.id } });
    await expect.poll(storedCount, { timeout: 20_000 }).toBe(0);
  });

  it('orphans waits a day, and spares what is attached', async () => {
    const kept = await upload();
    await server.services.files.put(fileKey(company.id, 'orphan'), Readable.from([samplePdf()]));
    const inHours = (hours) => new Date(Date.now() + hours * 3_600_000);

    expect(await removeOrphanedFiles(server.services, inHours(23))).toBe(0);
    expect(await removeOrphanedFiles(server.services, inHours(25))).toBe(1);
    expect(await storedCount()).toBe(1);
    expect((await download(people.ada, kept)).status).toBe(200);
  });
});
