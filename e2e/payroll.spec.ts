import { approveBy, askLeave } from '../server/test/support/forms';
import { expect, expectAccessible, shown, test } from './support';
import { downloadedBy } from './support/files';

test("an administrator downloads last month's payroll file", async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: { hr: { roles: ['hr'] }, deniz: {} } });
  const { admin, hr, deniz } = company.people;
  const today = new Date(new Date().toLocaleString('en-US', { timeZone: 'Europe/Istanbul' }));
  const lastMonth = new Date(Date.UTC(today.getFullYear(), today.getMonth() - 1));
  const month = lastMonth.toISOString().slice(0, 7);
  await approveBy(await askLeave(company, deniz, `${month}-08`, `${month}-14`, { leaveType: 'sick' }), hr);
  const page = await signIn(admin, { path: '/admin/payroll' });

  await page.getByRole('button', { name: 'Previous month' }).click();
  await expect(
    shown(page, lastMonth.toLocaleDateString('en-GB', { month: 'long', year: 'numeric', timeZone: 'UTC' })),
  ).toBeVisible();
  await expectAccessible(page);
  const { name, bytes } = await downloadedBy(page, 'Download the file');
  expect(name).toBe(`leave-${month}.csv`);
  expect(bytes.toString()).toMatch(/^\ufeffLogin;Name;.*\r\ndeniz;Deniz;;0;0;5;7;0;0;0;0;0\r\n$/);
});
