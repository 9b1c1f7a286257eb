import type { Locator } from '@playwright/test';

import { button, createLeave, expect, setOffline, sheet, smallTeam, test } from './support';

const smallPhone = { width: 320, height: 568 };
/** What a keyboard leaves of it. */
const aboveKeyboard = { width: 320, height: 315 };

const largeText = { content: '[dir=auto] { font-size: 24px !important; line-height: 34px !important }' };

function linesOf(text: Locator) {
  return text.evaluate((element) => Math.round(element.getBoundingClientRect().height / 34));
}

test('the keyboard hides neither the field being typed in nor its buttons', async ({ newCompany, signIn }) => {
  const company = await newCompany({ people: smallTeam });
  const form = await createLeave(company, company.people.deniz);
  const page = await signIn(company.people.murat, { path: `/form/${form.id}`, viewport: smallPhone });

  await button(page, 'Reject').click();
  await expect(sheet(page).getByRole('textbox')).toBeFocused();
  await page.setViewportSize(aboveKeyboard);
  await expect(sheet(page).getByRole('textbox')).toBeInViewport({ ratio: 0.9 });
  await expect(button(sheet(page), 'Reject')).toBeInViewport({ ratio: 0.9 });

  await page.setViewportSize(smallPhone);
  await page.goto('/app/form/new');
  await page.getByLabel('Reason').click();
  await page.setViewportSize(aboveKeyboard);
  await expect(page.getByLabel('Reason')).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, 'Submit')).toBeInViewport({ ratio: 0.9 });
});

test('in large Turkish text, labels stay whole and notices leave room for the form', async ({ newCompany, signIn }) => {
  const { people } = await newCompany({ people: smallTeam });
  const page = await signIn(people.deniz, { language: 'tr', viewport: smallPhone });
  await page.addStyleTag(largeText);
  expect(await linesOf(page.getByText('Bekleyenler'))).toBe(1);

  await button(page, 'İzin talep et').click();
  await page.getByLabel('Açıklama').fill('Düğün');
  await setOffline(page, true);
  await page.getByLabel('İzin türü').scrollIntoViewIfNeeded();
  await expect(page.getByLabel('İzin türü')).toBeInViewport({ ratio: 0.9 });
  await expect(button(page, 'Taslağı kaydet')).toBeInViewport({ ratio: 0.9 });

  await button(page, 'Geri').click();
  expect(await linesOf(sheet(page).getByText('Kaydetmeden çık', { exact: true }))).toBe(1);
});
