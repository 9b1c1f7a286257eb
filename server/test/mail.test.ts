import { oversightEndpoints, peopleEndpoints } from '@hr-approval/core';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { issueInvitation, revokeInvitation } from '../src/auth/access-service';
import { mailInvitations } from '../src/mail/service';
import { notify } from '../src/notifications/service';
import { readSettings } from '../src/settings';
import {
  acceptInvitation,
  approveBy,
  askLeave,
  decideOn,
  raiseCase,
  signIn,
  startTestServer,
  type Company,
  type PersonSpec,
  type TestServer,
} from './support';
import { startMailbox, type Mailbox } from './support/mailbox';

const monday = Date.parse('2027-03-01T09:00:00Z');
const patiently = { timeout: 20_000 };
let mailbox: Mailbox;
let server: TestServer;

function newCompany(employee: PersonSpec = {}, on = server) {
  return on.company({
    people: {
      ayla: { name: 'Ayla Işık', email: 'ayla@example.com', manager: 'mert', entitled: 20, ...employee },
      mert: { login: 'mert@example.com', locale: 'tr' },
      hale: { email: 'hale@example.com', roles: ['hr'] },
    },
  });
}

function outboxOf(company: Company) {
  return company.transact(async ({ db }) => (await sql`select * from outbox`.execute(db)).rows, 'read');
}

async function deliverAfter(minutes: number) {
  server.setClock(new Date(monday + minutes * 60_000));
  await server.runJob('mailRetries');
}

function invite(company: Company, userId: string) {
  return company.transact(async (scope) =>
    mailInvitations(scope, [await issueInvitation(scope, userId)], 'invitation'),
  );
}

beforeAll(async () => {
  mailbox = await startMailbox();
  server = await startTestServer({ settings: mailbox.settings });
});
beforeEach(async () => {
  mailbox.down = false;
  mailbox.refusals.clear();
  // Whatever an earlier test left in an outbox is given up.
  await deliverAfter(30 * 24 * 60);
  mailbox.received.length = 0;
  server.setClock(new Date(monday));
});
afterAll(async () => {
  await server.close();
  await mailbox.close();
});

describe('notices', () => {
  test("go out by themselves after the commit, in each reader's language, with a link and nothing of the form", async () => {
    const company = await newCompany();
    const { ayla, mert, hale } = company.people;
    let form = await askLeave(company, ayla, '2027-03-08', '2027-03-09', { leaveType: 'sick', reason: 'Surgery' });
    const link = `${server.services.publicUrl}/app/form/${form.id}`;
    await expect.poll(() => mailbox.received.length, patiently).toBe(1);
    form = await decideOn(mert, form, 'approve', 'Get well');
    await expect.poll(() => mailbox.received.length, patiently).toBe(2);
    await decideOn(hale, form, 'reject', 'No report');
    await expect.poll(() => outboxOf(company), patiently).toEqual([]);

    const waiting = 'Ayla Işık tarafından gönderilen form onayınızı bekliyor';
    expect(mailbox.received).toMatchObject([
      { to: ['mert@example.com'], subject: waiting, body: `${waiting}.\n\nFormu açmak için:\n${link}` },
      { to: ['hale@example.com'], subject: 'A form from Ayla Işık is waiting for you' },
      { to: ['ayla@example.com'], body: `Your form was rejected.\n\nOpen the form:\n${link}` },
    ]);
    expect(mailbox.received[0]!.headers).toContain('From: HR <hr@example.com>');
  });

  test('a reminder is mailed once', async () => {
    const company = await newCompany();
    const form = await askLeave(company, company.people.ayla, '2027-04-05');
    await deliverAfter(1);
    server.setClock('2027-03-04T09:00:00Z');
    await server.runJob('reminders');
    await server.runJob('reminders');
    await server.services.mailer!.deliver(company.id);
    const aboutForm = mailbox.received.filter(({ body }) => body.includes(form.id));
    expect(aboutForm.map(({ subject }) => subject)).toEqual([
      'Ayla Işık tarafından gönderilen form onayınızı bekliyor',
      'Hatırlatma: Ayla Işık tarafından gönderilen form hâlâ onayınızı bekliyor',
    ]);
  });

  test('a transaction that fails sends nothing', async () => {
    const company = await newCompany();
    const failing = company.transact(async (scope) => {
      await notify(scope, [{ userId: company.people.ayla.id, kind: 'cover_given', formId: null, aboutName: 'Mert' }]);
      throw new Error('Changed its mind');
    });
    await expect(failing).rejects.toThrow('Changed its mind');
    await deliverAfter(1);
    expect(mailbox.received).toEqual([]);
  });

  test('a name cannot add a header or a recipient', async () => {
    const company = await newCompany({ name: 'Ayla" <x@example.org>,\r\nBcc: y@example.org' });
    const form = await askLeave(company, company.people.ayla, '2027-03-08');
    await deliverAfter(1);
    await decideOn(company.people.mert, form, 'reject', 'No');
    await deliverAfter(2);
    expect(mailbox.received.map(({ to }) => to)).toEqual([['mert@example.com'], ['ayla@example.com']]);
    for (const { headers } of mailbox.received) expect(headers).not.toMatch(/^Bcc/m);
  });

  test('nothing is queued for someone without an address, or when mail is off', async () => {
    mailbox.down = true;
    const company = await newCompany({ email: undefined });
    await decideOn(company.people.mert, await askLeave(company, company.people.ayla, '2027-03-08'), 'reject', 'No');
    expect(await outboxOf(company)).toMatchObject([{ user_id: company.people.mert.id }]);

    const quiet = await startTestServer({ now: new Date(monday) });
    try {
      const other = await newCompany({}, quiet);
      await askLeave(other, other.people.ayla, '2027-03-08');
      expect(await invite(other, other.people.ayla.id)).toHaveLength(1);
      expect(await outboxOf(other)).toEqual([]);
    } finally {
      await quiet.close();
    }
  });
});

describe('while the mail server is down', () => {
  beforeEach(() => void (mailbox.down = true));

  test('decisions succeed, and only what still holds is sent afterwards, once', async () => {
    const company = await newCompany();
    const { ayla, mert, hale } = company.people;
    const form = await approveBy(await askLeave(company, ayla, '2027-03-08'), mert, hale);
    expect(form.status).toBe('approved');
    await deliverAfter(1);
    mailbox.down = false;
    await deliverAfter(10);
    await deliverAfter(200);
    expect(mailbox.received).toMatchObject([{ to: ['ayla@example.com'], subject: 'Your form was approved' }]);
  });

  test('attempts grow further apart, and end after three days', async () => {
    const company = await newCompany();
    await askLeave(company, company.people.ayla, '2027-03-08');
    await expect.poll(() => outboxOf(company), patiently).toMatchObject([{ attempts: 1 }]);
    const attemptsAt = { 1: 1, 4: 2, 6: 2, 10: 3, 16: 3, 20: 4 };
    for (const [minutes, attempts] of Object.entries(attemptsAt)) {
      await deliverAfter(Number(minutes));
      expect(await outboxOf(company), `after ${minutes} minutes`).toMatchObject([{ attempts }]);
    }
    mailbox.down = false;
    await deliverAfter(3 * 24 * 60 + 5);
    expect(await outboxOf(company)).toEqual([]);
    expect(mailbox.received).toEqual([]);
  });

  test('someone who loses sight of a form, or is deactivated, hears nothing of it', async () => {
    const company = await newCompany();
    const { ayla, mert, hale } = company.people;
    const form = await approveBy(await raiseCase(company, mert, ayla), hale);
    await company.transact(async ({ db }) => {
      await sql`update forms set outsider_ids = ${[mert.id]} where id = ${form.id}`.execute(db);
      await sql`update users set active = false where id = ${ayla.id}`.execute(db);
    });
    expect(await outboxOf(company)).toEqual(
      expect.arrayContaining([mert, ayla].map(({ id }) => expect.objectContaining({ user_id: id }))),
    );
    mailbox.down = false;
    await deliverAfter(10);
    expect(mailbox.received).toEqual([]);
    expect(await outboxOf(company)).toEqual([]);
  });

  test('a revoked or replaced invitation is not sent', async () => {
    const company = await newCompany();
    const { ayla, hale } = company.people;
    await invite(company, ayla.id);
    await invite(company, ayla.id);
    await invite(company, hale.id);
    await company.transact((scope) => revokeInvitation(scope, hale.id));
    await deliverAfter(1);
    mailbox.down = false;
    await deliverAfter(10);
    expect(mailbox.received).toMatchObject([{ to: ['ayla@example.com'] }]);
  });
});

test('an address that is refused holds nobody else up, is retried only if the refusal is temporary, and is not logged', async () => {
  mailbox.refusals.set('ayla@example.com', 550).set('mert@example.com', 450);
  const company = await newCompany();
  const { ayla, mert, hale } = company.people;
  for (const { id } of [ayla, mert, hale]) await invite(company, id);
  await deliverAfter(1);
  expect(mailbox.received).toMatchObject([{ to: ['hale@example.com'] }]);
  mailbox.refusals.clear();
  await deliverAfter(10);
  expect(mailbox.received).toMatchObject([{ to: ['hale@example.com'] }, { to: ['mert@example.com'] }]);
  expect(server.logLines.join()).toContain('"responseCode":550');
  expect(server.logLines.join()).not.toContain('@example.com');
});

test('an invitation that is refused for good, or for three days, is withdrawn and shown in the audit log', async () => {
  mailbox.refusals.set('ayla@example.com', 550).set('mert@example.com', 450);
  const company = await newCompany();
  const { admin, ayla, mert, hale } = company.people;
  const ids = [ayla.id, mert.id, hale.id];
  await company.transact(({ db }) => sql`delete from credentials where user_id = any(${ids}::uuid[])`.execute(db));
  for (const id of ids) await invite(company, id);
  const states = () =>
    Promise.all(ids.map(async (id) => (await admin.call(peopleEndpoints.get, { params: { id } })).signIn));

  await deliverAfter(1);
  expect(await states()).toEqual(['none', 'invited', 'invited']);
  await deliverAfter(3 * 24 * 60 + 1);
  expect(await states()).toEqual(['none', 'none', 'invited']);
  const { items } = await admin.call(oversightEndpoints.audit);
  expect(items.filter(({ action }) => action === 'user.invitation_undelivered')).toMatchObject([
    { targetId: mert.id, actorName: null },
    { targetId: ayla.id, targetName: 'Ayla Işık', actorName: null },
  ]);
});

test('a mailed invitation signs its reader in, and its link is never in the database', async () => {
  mailbox.refusals.set('ayla@example.com', 450);
  const company = await newCompany();
  expect(await invite(company, company.people.ayla.id)).toEqual([]);
  expect(await invite(company, company.people.admin.id)).toMatchObject([{ url: expect.stringContaining('/auth/') }]);
  await deliverAfter(1);
  const waiting = JSON.stringify(await outboxOf(company));
  mailbox.refusals.clear();
  await deliverAfter(10);

  const { subject, body } = mailbox.of('ayla@example.com')[0]!;
  expect(subject).toBe('You are invited to the HR app of Sample Company');
  expect(body).toContain(`Organisation code: ${company.code}`);
  const url = /^https:\S+$/m.exec(body)![0];
  expect(waiting).not.toContain(url.split('/').at(-1));
  await acceptInvitation(server.fetch, url, 'a brand new passphrase');
  const tokens = await signIn(server.fetch, company.code, { login: 'ayla', password: 'a brand new passphrase' });
  expect(tokens.access_token).toBeTruthy();
});

test('an administrator is not shown a link that is e-mailed, and a reset reaches its owner', async () => {
  const { admin, mert } = (await newCompany()).people;
  const add = (body) => admin.call(peopleEndpoints.create, { body: { displayName: 'Nur', ...body } });
  expect(await add({ login: '7001' })).toHaveProperty('invitationUrl');
  expect(await add({ login: '7002', email: 'nur@example.com' })).not.toHaveProperty('invitationUrl');
  expect(await admin.call(peopleEndpoints.resetSignIn, { params: { id: mert.id } })).not.toHaveProperty(
    'invitationUrl',
  );
  await deliverAfter(1);
  expect(mailbox.of('nur@example.com')).toMatchObject([{ body: expect.stringContaining('/auth/invitation/') }]);
  expect(
    mailbox
      .of('mert@example.com')
      .map(({ subject }) => subject)
      .sort(),
  ).toEqual(['Admin giriş bilgilerinizi sıfırladı', 'Sample Company İK uygulaması için yeni şifrenizi belirleyin']);
});

// Only Linux answers on all of 127.0.0.0/8, which lets a second loopback address play another machine.
test.runIf(process.platform === 'linux')('mail does not go to another machine without TLS', async () => {
  const remote = await startMailbox('127.0.0.2');
  const sender = await startTestServer({ settings: remote.settings });
  try {
    const company = await newCompany({}, sender);
    await invite(company, company.people.ayla.id);
    await sender.runJob('mailRetries');
    expect(remote.connections).toBe(1);
    expect(remote.received).toEqual([]);
    expect(sender.logLines.join()).toContain('"code":"ETLS"');
  } finally {
    await sender.close();
    await remote.close();
  }
});

test.each([
  [{ SMTP_URL: 'mail.example.com', MAIL_FROM: 'hr@example.com' }, /^SMTP_URL must look like/],
  [{ SMTP_URL: 'smtp://mail.example.com' }, /^MAIL_FROM must be set/],
  [{ SMTP_URL: 'smtp://mail.example.com', MAIL_FROM: 'Human Resources' }, /^MAIL_FROM must look like/],
])('the settings %j are refused', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});
