import { approveBy, askLeave } from '../server/test/support/forms';
import { button, expect, expectAccessible, shown, test } from './support';
import { downloadedBy } from './support/files';

test("early in a month, an administrator downloads last month's payroll file", async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: { hr: { roles: ['hr'] }, deniz: {} } });
  const { admin, hr, deniz } = company.people;
  const month = '2026-12';
  await approveBy(await askLeave(company, deniz, `${month}-08`, `${month}-14`, { leaveType: 'sick' }), hr);
  const page = await signIn(admin, { path: '/admin/payroll' });

  await expect(shown(page, 'December 2026')).toBeVisible();
  await button(page, 'Next month').click();
  await expect(shown(page, 'January 2027')).toBeVisible();
  await button(page, 'Previous month').click();
  await expectAccessible(page);
  const { name, bytes } = await downloadedBy(page, 'Download the file');
  expect(name).toBe(`leave-${month}.csv`);
  expect(bytes.toString()).toMatch(/^\ufeffLogin;Name;.*\r\ndeniz;Deniz;;0;0;5;7;0;0;0;0;0\r\n$/);

  await page.goto('/app/admin/audit');
  await expect(shown(page, 'Admin downloaded the payroll file for December 2026')).toBeVisible();
});
