// Takes the README's pictures from the demo. Usage: npm run screenshots
import { fileURLToPath } from 'node:url';

import { chromium, type Page } from '@playwright/test';

import { chromiumOnPath } from '../scripts/chromium.mjs';
import { demoAccounts, demoCode } from '../server/src/demo/accounts';
import { seedDemo } from '../server/src/demo/seed';
import { startTestServer } from '../server/test/support';
import { button, openHostedPage, openTab, shown } from './support/app';

const inRepository = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const phone = { width: 390, height: 844 };

const server = await startTestServer({
  webFolder: inRepository('mobile/dist'),
  demo: { code: demoCode, accounts: demoAccounts },
  prepare: seedDemo,
  now: new Date(),
});
const browser = await chromium.launch({ executablePath: chromiumOnPath() });

async function signInAs(role: string, locale = 'en-GB', colorScheme: 'light' | 'dark' = 'light') {
  const options = { viewport: phone, deviceScaleFactor: 2, timezoneId: 'Europe/Istanbul', ignoreHTTPSErrors: true };
  const page = await browser.newPage({ ...options, locale, colorScheme });
  await page.goto(`${server.url}/app/`);
  const hosted = await openHostedPage(page, demoCode);
  const { displayName } = demoAccounts.find((account) => account.role === role)!;
  await button(hosted, new RegExp(displayName)).click({ noWaitAfter: true });
  await page.getByRole('tablist').last().waitFor();
  return page;
}

const pictures: Buffer[] = [];
async function take(page: Page, once: string | RegExp) {
  await shown(page, once).first().waitFor();
  await page.mouse.move(0, 0);
  // Until the ripple of the last tap has faded.
  await page.waitForTimeout(1000);
  pictures.push(await page.screenshot());
}

try {
  const manager = await signInAs('approver');
  await take(manager, /^Step 1 of/);
  await shown(manager, /^Starts (in|tomorrow)/)
    .first()
    .click();
  await take(manager, 'Team on these dates');

  const admin = await signInAs('admin');
  await openTab(admin, 'Admin');
  await shown(admin, 'Approval chains').click();
  await button(admin, /^Leave/).click();
  await take(admin, /Anyone in HR$/);

  const employee = await signInAs('employee', 'tr-TR', 'dark');
  await openTab(employee, 'Formlarım');
  await take(employee, 'Onaylandı');

  const strip = await browser.newPage({ deviceScaleFactor: 1.25, viewport: { width: 2000, height: 900 } });
  await strip.setContent(`<style>
    div { display: inline-flex; gap: 16px } img { width: ${phone.width}px; border: 1px solid #8886; border-radius: 20px }
  </style><div>${pictures.map((picture) => `<img src="data:image/png;base64,${picture.toString('base64')}">`).join('')}</div>`);
  await strip.locator('div').screenshot({ path: inRepository('docs/screens.png'), omitBackground: true });
} finally {
  await browser.close();
  await server.close();
}
