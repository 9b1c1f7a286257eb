import { peopleByLogin } from '../server/test/support/people-import';
import { expect, expectAccessible, shown, test } from './support';
import { outsideFile, pickFiles } from './support/files';

test('an administrator sees what a Turkish Excel file will do, then imports it', async ({ newCompany, signIn }) => {
  const file = outsideFile('people/turkish-excel.csv');
  const company = await newCompany();
  const page = await signIn(company.people.admin, { path: '/admin/import', language: 'tr' });
  await expect(shown(page, 'en fazla 100.000 kişilik')).toBeVisible();
  await expectAccessible(page);

  await pickFiles(page, 'Dosya seç', { 'Personel Şubat.csv': file });
  await expect(shown(page, '2 yeni birim').locator('..')).toContainText('Genel Müdürlük Üretim');
  await expect(shown(page, 'Yıllık izin hakkı: 14,5 gün')).toBeVisible();
  await expectAccessible(page);
  expect(Object.keys(await peopleByLogin(company))).toEqual(['admin']);

  await page.getByRole('button', { name: '4 kişiyi aktar' }).click();
  await page.getByRole('button', { name: 'Çalışanlara git' }).click();
  await expect(shown(page, 'Çağrı Işık')).toBeVisible();
});

test('a file that cannot be imported says why, and its columns can be matched', async ({ newCompany, signIn }) => {
  const company = await newCompany();
  const page = await signIn(company.people.admin, { path: '/admin/import' });
  const choose = (contents) => pickFiles(page, 'Choose another file', { 'staff.csv': contents });

  await pickFiles(page, 'Choose a file', { 'staff.csv': Buffer.from('login;name\n1;G\xfcl', 'latin1') });
  await expect(shown(page, 'This file is not saved as UTF-8')).toBeVisible();

  await choose('login,name,manager\n1,Ada,2\n2,Bo,1\n\n3,Cem,9');
  await expect(shown(page, '3 rows need correcting')).toBeVisible();
  await expect(shown(page, /^Row \d$/)).toHaveText(['Row 2', 'Row 3', 'Row 5']);
  await expect(shown(page, 'The manager "9" is neither in the file nor in the organisation.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Import/ })).toHaveCount(0);
  await expectAccessible(page);

  await choose('Badge,Who,Boss\n1,Ada,\n2,Bo,1');
  await page.getByRole('button', { name: 'Match columns' }).click();
  for (const [field, label] of [
    ['Employee number', 'Badge'],
    ['Full name', 'Who'],
    ['Manager', 'Boss'],
  ]) {
    await page.getByLabel(field).selectOption({ label });
  }
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Check again' }).click();
  await page.getByRole('button', { name: 'Import 2 people' }).click();
  await expect(shown(page, 'New people cannot sign in until you invite them')).toBeVisible();
  expect((await peopleByLogin(company))['2']).toMatchObject({ displayName: 'Bo', managerName: 'Ada' });
});
