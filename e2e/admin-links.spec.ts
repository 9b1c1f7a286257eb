import type { Page } from '@playwright/test';

import { button, createLeave, expect, expectAccessible, shown, smallTeam, test } from './support';

const smallPhone = { width: 320, height: 640 };

/** Taps a link, checks the screen that it opens, and comes back. */
async function visit(page: Page, link: string | RegExp, arrival: string | RegExp) {
  await test.step(String(link), async () => {
    await button(page, link).click();
    await expect(shown(page, arrival).first()).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Back').click();
  });
}

test('every tile of Admin home opens an accessible screen', async ({ newCompany, signIn }) => {
  test.slow();
  const company = await newCompany({ people: smallTeam });
  await createLeave(company, company.people.deniz);
  const page = await signIn(company.people.admin, { path: '/admin', viewport: smallPhone });
  const tiles = {
    'Approval chains': 'Manager → Anyone in HR',
    'All forms': 'Deniz Aksoy',
    People: 'Reports to Murat Demir',
    'Invite a person': 'Add and invite',
    'Reporting lines': '4 people in all',
    Units: 'Operations',
    Entitlements: 'Give them all one figure',
    Holidays: 'Add a holiday',
    'Import people': 'Start from your staff list',
    'Payroll file': 'Download the file',
    'Week and reminders': 'Saturday',
    'Audit log': 'Europe/Istanbul',
  };
  for (const [tile, arrival] of Object.entries(tiles)) await visit(page, tile, arrival);

  await button(page, 'Payroll file').click();
  await button(page, 'See pending leave').click();
  await expect(page.getByRole('radio', { name: 'Pending' })).toBeChecked();
  await expect(page.getByTestId('any-form')).toContainText('Deniz Aksoy');
});

test("every link on a person's screen opens an accessible screen", async ({ newCompany, signIn }) => {
  const { admin, murat } = (await newCompany({ people: smallTeam })).people;
  const page = await signIn(admin, { path: `/admin/people/${murat.id}`, viewport: smallPhone });
  await expect(button(page, 'Direct reports')).toBeVisible();
  await expectAccessible(page);
  await visit(page, 'Their team on the chart', 'Deniz Aksoy');
  await visit(page, 'Direct reports', 'Deniz Aksoy');
  await visit(page, 'Leave entitlements', '20 days left');
  await visit(page, 'Stand-ins', 'No stand-in is named');
  await visit(page, /^Offboard…/, '1 direct report');
  await expect(page).toHaveURL(new RegExp(`/admin/people/${murat.id}$`));
});
