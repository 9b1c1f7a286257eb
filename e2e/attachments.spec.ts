import { formEndpoints } from '@hr-approval/core';

import { samplePdf, tryUpload } from '../server/test/support/files';
import { readForm } from '../server/test/support/forms';
import { button, expect, expectAccessible, openTab, setOffline, shown, test } from './support';
import { downloadedBy, outsideFile, pickFiles, sickLeaveWithFiles } from './support/files';

const staff = { people: { mert: {}, deniz: { manager: 'mert' } } };

test('a new form takes files, and its approver gets them back intact', async ({ newCompany, signIn }) => {
  const company = await newCompany(staff);
  const { mert, deniz } = company.people;
  const page = await signIn(deniz, { path: '/form/new' });
  const report = samplePdf(2_000_000);

  await button(page, 'Add a file').click();
  await expectAccessible(page);
  await pickFiles(page, 'Files', { 'İş göremezlik.pdf': report, 'ek.pdf': samplePdf() });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: /^Open / })).toHaveText([/İş göremezlik\.pdf.*1\.9 MB/, /ek\.pdf/]);
  expect((await deniz.call(formEndpoints.list, { query: { mine: '1' } })).items).toMatchObject([
    { status: 'draft', attachmentCount: 2 },
  ]);

  await page.getByLabel('Leave type').selectOption({ label: 'Sick leave' });
  await page.getByLabel('Start date').fill('2027-03-01');
  await page.getByLabel('End date').fill('2027-03-02');
  await button(page, 'Submit').click();
  await expect(shown(page, 'Sent for approval')).toBeVisible();

  const [form] = (await mert.call(formEndpoints.list, { query: { inbox: '1' } })).items;
  const approver = await signIn(mert, { path: `/form/${form.id}` });
  const { name, bytes } = await downloadedBy(approver, 'Open İş göremezlik.pdf');
  expect(name).toBe('İş göremezlik.pdf');
  expect(bytes.equals(report)).toBe(true);
});

test('a failed upload blocks submission until it is retried or removed', async ({ newCompany, signIn }) => {
  const company = await newCompany(staff);
  const { deniz } = company.people;
  const draft = await sickLeaveWithFiles(company, deniz, [], false);
  const page = await signIn(deniz, { path: `/form/${draft.id}/edit` });
  // The first file arrives, but its reply is lost.
  await page.route(
    '**/attachments',
    async (route) => {
      const { 'idempotency-key': key } = route.request().headers();
      const form = new FormData();
      form.append('file', new Blob([samplePdf()]), 'rapor.pdf');
      await deniz.fetch(route.request().url(), { method: 'POST', body: form, headers: { 'idempotency-key': key } });
      await route.abort();
    },
    { times: 1 },
  );

  await button(page, 'Add a file').click();
  await pickFiles(page, 'Files', { 'rapor.pdf': samplePdf(), 'setup.pdf': 'MZ and a program' });
  await expect(shown(page, 'Only PDF, JPEG, PNG, HEIC and DOCX files can be attached.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expect(button(page, 'Submit')).toBeDisabled();

  await button(page, 'Retry rapor.pdf').click();
  await expect(button(page, 'Remove rapor.pdf')).toHaveCount(0);
  await expect(button(page, 'Submit')).toBeDisabled();
  await button(page, 'Remove setup.pdf').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Sent for approval')).toBeVisible();
  expect(await readForm(deniz, draft)).toMatchObject({ status: 'pending', attachments: [{ name: 'rapor.pdf' }] });
});

test('deleting a file in the editor is no conflict, and adding one needs a connection', async ({
  newCompany,
  signIn,
}) => {
  const company = await newCompany(staff);
  const { deniz } = company.people;
  const draft = await sickLeaveWithFiles(
    company,
    deniz,
    Array.from({ length: 10 }, (_, n) => `${n}.pdf`),
    false,
  );
  const page = await signIn(deniz, { path: `/form/${draft.id}/edit`, live: false });
  await expect(shown(page, 'A form can have at most 10 attachments.')).toBeVisible();
  await expect(button(page, 'Add a file')).toBeDisabled();

  await page.getByRole('textbox', { name: /^Reason/ }).fill('Flu');
  await button(page, 'Options for 3.pdf').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Add a file')).toBeEnabled();

  await setOffline(page, true);
  await expect(button(page, 'Add a file')).toBeDisabled();
  await expect(shown(page, 'Adding a file needs a connection.')).toBeVisible();
  await setOffline(page, false);
  await button(page, 'Submit').click();
  await expect(shown(page, 'Sent for approval')).toBeVisible();
  expect(await readForm(deniz, draft)).toMatchObject({ attachmentCount: 9, data: { reason: 'Flu' } });
});

test('a photo that is stored on its side shows upright, and is gone after sign-out', async ({ newCompany, signIn }) => {
  const photo = outsideFile('attachments/exif-portrait-6.jpg');
  const company = await newCompany(staff);
  const draft = await sickLeaveWithFiles(company, company.people.deniz, [], false);
  const page = await signIn(company.people.deniz, { path: `/form/${draft.id}/edit` });
  let shownAt;

  for (const [source, name, size] of [
    ['Photo library', 'shrunk.jpg', [1067, 1600]],
    ['Files', 'original.jpg', [1200, 1800]],
  ] as const) {
    await button(page, 'Add a file').click();
    await pickFiles(page, source, { [name]: photo }, 'image/jpeg');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await button(page, `Open ${name}`).click();
    const image = page.getByRole('dialog').getByRole('img', { name });
    await expect
      .poll(() => image.evaluate((img: HTMLImageElement) => [img.naturalWidth, img.naturalHeight]))
      .toEqual(size);
    shownAt = await image.getAttribute('src');
    await expectAccessible(page);
    await button(page, 'Close').click();
  }

  const isKept = () =>
    page.evaluate(
      (uri) =>
        fetch(uri).then(
          () => true,
          () => false,
        ),
      shownAt,
    );
  expect(await isKept()).toBe(true);
  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(isKept).toBe(false);
});

test('a file added on another device is shown before it can be submitted', async ({ newCompany, signIn }) => {
  const company = await newCompany(staff);
  const { deniz } = company.people;
  const draft = await sickLeaveWithFiles(company, deniz, ['mine.pdf'], false);
  const page = await signIn(deniz, { path: `/form/${draft.id}/edit`, live: false });
  await expect(shown(page, 'mine.pdf')).toBeVisible();
  await tryUpload(deniz, draft, samplePdf(), 'other.pdf');

  await button(page, 'Submit').click();
  await expect(shown(page, 'This form changed; reloaded')).toBeVisible();
  await expect(shown(page, 'other.pdf')).toBeVisible();
  expect((await readForm(deniz, draft)).status).toBe('draft');
  await button(page, 'Submit').click();
  await expect.poll(async () => (await readForm(deniz, draft)).status).toBe('pending');
});
