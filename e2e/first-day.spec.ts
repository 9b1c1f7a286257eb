import { existsSync, readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { createOrganisation } from '../server/src/organisations/service';
import { testPassword } from '../server/test/support';
import { startMailbox, type Mailbox } from '../server/test/support/mailbox';
import {
  button,
  completeSignIn,
  decideInApp,
  expect,
  expectAccessible,
  formStatus,
  inboxRows,
  openTab,
  row,
  sheet,
  shown,
  startAppServer,
  startLeave,
  test as base,
  timeline,
} from './support';
import { addPersonStep, dragStep, pickIn, saveChain, sentence } from './support/chain-editor';
import { pickFiles } from './support/files';

const test = base.extend<object, { mailbox: Mailbox }>({
  mailbox: [
    async ({}, use) => {
      const mailbox = await startMailbox();
      await use(mailbox);
      await mailbox.close();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ mailbox }, use) => {
      const server = await startAppServer({ settings: mailbox.settings, now: '2027-03-01T09:00:00Z' });
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

/** In both files, 104 reports to 103, who reports to 102, who reports to 100. */
function staffFile() {
  const real = new URL('../../shared/data/people/oracle-hr-structure.csv', import.meta.url);
  if (existsSync(real)) return readFileSync(real);
  test.info().annotations.push({ type: 'note', description: 'oracle-hr-structure.csv is absent: using a sample' });
  const managers = ['', 100, 100, 102];
  const rows = Array.from({ length: 107 }, (_, index) => {
    const id = 100 + index;
    return `${id},${managers[index] ?? 103},Employee ${id},e${id}@example.com,${index < 3 ? 'Executive' : 'IT'},CLERK,2020-01-06`;
  });
  return ['id,manager_id,name,email,unit,job,hire_date', ...rows].join('\n');
}

async function join(page: Page, link: string, code: string, login: string) {
  await page.goto(link);
  await page.locator('[name=password]').fill(testPassword);
  await page.locator('[type=submit]').click();
  await expect(page.locator('[name=password]')).toBeHidden();
  await page.goto('/app/sign-in');
  await completeSignIn(page, code, { login, password: testPassword });
  return page;
}

async function backToAdminHome(page: Page) {
  await expect(async () => {
    if (!page.url().endsWith('/admin')) await button(page, 'Back').click();
    await expect(page).toHaveURL(/\/admin$/, { timeout: 1000 });
  }).toPass();
}

async function openPerson(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await row(page, name).click();
}

test('a new organisation is set up from a file, and its first form follows the chain', async ({
  server,
  mailbox,
  openApp,
}) => {
  test.slow();
  const { code, invitation } = await createOrganisation(server.database, {
    code: `FIRST${test.info().repeatEachIndex}`,
    name: 'Sample Company',
    timezone: 'Europe/Istanbul',
    adminName: 'Ada Yalın',
    adminLogin: 'ada',
    adminLocale: 'en',
  });
  const page = await join(await openApp(), invitation.url, code, 'ada');
  const finishTask = async (done: number) => {
    await backToAdminHome(page);
    await expect(shown(page, `${done} of 6 done`)).toBeVisible();
  };
  const save = async () => {
    await button(page, 'Save').click();
    await expect(button(page, 'Save')).toBeHidden();
  };

  await test.step('import', async () => {
    await openTab(page, 'Admin');
    await finishTask(0);
    await expectAccessible(page);
    await row(page, 'Add your people').click();
    await expect(shown(page, 'You are the only one here so far')).toBeVisible();
    await button(page, 'Import from a file').click();
    await pickFiles(page, 'Choose a file', { 'staff.csv': staffFile() });
    await button(page, 'Import 107 people').click();
    await expect(shown(page, 'New people cannot sign in until you invite them')).toBeVisible();
    await finishTask(1);
  });

  await test.step('the set-up list', async () => {
    await row(page, 'Give someone the HR role').click();
    await expect(shown(page, 'turn on their HR role')).toBeVisible();
    await openPerson(page, 'Employee 203');
    await page.getByRole('switch', { name: 'HR' }).click();
    await save();
    await finishTask(2);

    await row(page, 'Give everyone a manager').click();
    await row(page, 'Ada Yalın').click();
    await pickIn(page, 'Manager', 'Employee 100');
    await save();
    await finishTask(3);

    await row(page, 'Add the holidays of 2027').click();
    await button(page, "Add Turkey's public holidays").click();
    await expect(shown(page, /holidays added/)).toBeVisible();
    await finishTask(4);

    await row(page, 'Set annual leave for 2027').click();
    await button(page, 'Give them all one figure').click();
    await page.getByRole('textbox', { name: 'Days of annual leave' }).fill('14');
    await page.getByRole('textbox', { name: 'Reason' }).fill('Company policy');
    await save();
    await expect(shown(page, 'Set for 108 people')).toBeVisible();
    await finishTask(5);
  });

  await test.step('a conditional chain, reordered by touch', async () => {
    await button(page, 'Approval chains').click();
    await row(page, 'Leave request').click();
    await addPersonStep(page, 'Employee 100');
    await button(page, 'Add conditions').click();
    await page.getByRole('textbox', { name: 'Only from this many working days' }).fill('5');
    await button(page, 'Done').click();
    await dragStep(page, 3, 2);
    await expect(sentence(page)).toHaveText('Manager → Employee 100, for leave of 5 days or more → Anyone in HR');
    await saveChain(page, 2);
    await backToAdminHome(page);
  });

  await test.step('invitations', async () => {
    await row(page, 'Invite your people').click();
    await button(page, 'Invite by e-mail').click();
    await button(sheet(page, 'Invite 107 people?'), 'Send').click();
    await expect(shown(page, '107 invitations are on their way')).toBeVisible();
    await backToAdminHome(page);
    await expect(shown(page, 'Nothing needs attention')).toBeVisible();
    await expect(async () => {
      await server.runJob('mailRetries');
      expect(mailbox.received.length).toBeGreaterThanOrEqual(107);
    }).toPass();
  });

  const phoneOf = async (id: number) => {
    const links = mailbox
      .of(`e${id}@example.com`)
      .flatMap(({ body }) => body.match(/https:\S+\/invitation\/\S+/) ?? []);
    return join(await openApp(), links.at(-1)!, code, String(id));
  };
  const requester = await phoneOf(104);
  // Six weekdays, of which 23 April is a public holiday.
  await startLeave(requester, '2027-04-19', '2027-04-26');
  await button(requester, 'Submit').click();
  await expect(formStatus(requester)).toHaveText(/Pending.*Step 1 of 3/);
  for (const approver of [103, 100, 203]) {
    const phone = await phoneOf(approver);
    await inboxRows(phone, 'Employee 104').click();
    await decideInApp(phone, 'Approve');
    await expect(sheet(phone)).toBeHidden();
    await button(phone, 'Back').click();
    await expect(shown(phone, 'Nothing waiting for you')).toBeVisible();
  }
  await expect(formStatus(requester)).toHaveText('Approved');
  await expect(timeline(requester)).toContainText(/Employee 103.*Employee 100.*Employee 203/s);
  await button(requester, 'Back').click();
  await openTab(requester, 'Profile');
  await expect(requester.getByTestId('leave-balance')).toContainText('9 days');
});
