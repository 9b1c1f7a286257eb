import { decideOn } from '../../server/test/support/forms';
import { expect, expectAccessible, shown, test } from '../support';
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
