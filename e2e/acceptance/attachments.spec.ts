import { decideOn } from '../../server/test/support/forms';
import { expect, expectAccessible, inboxRows, shown, test } from '../support';
import { sickLeaveWithFiles } from '../support/files';

const staff = { people: { mert: {}, deniz: { manager: 'mert' } } };

test('check 7: attachment delete while returned', async ({ newCompany, signIn }) => {
  const company = await newCompany(staff);
  const { mert, deniz } = company.people;
  const form = await sickLeaveWithFiles(company, deniz, ['Yanlış rapor.pdf', 'İstirahat raporu.pdf']);
  await decideOn(mert, form, 'return', 'One of these is not yours.');
  const page = await signIn(deniz, { path: `/form/${form.id}` });
  const files = page.getByRole('button', { name: /^Open .*\.pdf$/ });
  await expect(files).toHaveCount(2);

  await page.getByRole('button', { name: 'Options for Yanlış rapor.pdf' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(shown(page, 'Delete this attachment?')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(files).toHaveText([/İstirahat raporu\.pdf/]);
  await expect(shown(page, 'Deniz deleted Yanlış rapor.pdf')).toBeVisible();
});

test('check 8: attachment delete blocked while pending', async ({ newCompany, signIn }) => {
  const company = await newCompany(staff);
  const form = await sickLeaveWithFiles(company, company.people.deniz, ['rapor.pdf']);
  const page = await signIn(company.people.deniz, { path: `/form/${form.id}` });

  await page.getByRole('button', { name: 'Options for rapor.pdf' }).click();
  await expect(page.getByRole('button', { name: 'Open', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(0);
  await expectAccessible(page);
});

test('an inbox row shows type, requester, date sent, days pending and files', async ({
  newCompany,
  server,
  signIn,
}) => {
  const company = await newCompany(staff);
  server.setClock('2027-01-04T09:00:00Z');
  await sickLeaveWithFiles(company, company.people.deniz, ['rapor.pdf', 'reçete.pdf']);
  server.setClock(null);

  const page = await signIn(company.people.mert);
  for (const fact of ['Sick leave', 'Deniz', 'Sent 4 Jan', '2 days pending', '2 attachments'])
    await expect(inboxRows(page)).toContainText(fact);
});
