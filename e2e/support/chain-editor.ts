import { expect, type Locator, type Page } from '@playwright/test';

import { button, row, sheet } from './app';

export const sentence = (page: Page) => page.getByTestId('chain-sentence');

/** Opens the field's sheet, and picks a row from it. */
export async function pickIn(page: Page, field: string, name: string) {
  await row(page, `${field}:`).click();
  await sheet(page, field).getByRole('searchbox').fill(name);
  // Until the search has answered, other rows may mention the name too.
  const matches = row(sheet(page, field), name);
  await expect(matches).toHaveCount(1);
  await matches.click();
}

export async function addPersonStep(page: Page, name: string) {
  await button(page, 'Add a step').click();
  await page.getByRole('radio', { name: 'Specific person' }).click();
  await pickIn(page, 'Person', name);
}

export async function saveChain(page: Page, version: number) {
  await button(page, 'Review and save').click();
  await button(page, 'Save chain').click();
  await expect(page.getByText(`Saved as version ${version}`)).toBeVisible();
}

/** Real touch events, as the browser gets them from a screen: down on `from`, a slide, and up. */
export async function slideFinger(page: Page, from: Locator, distance: number) {
  const screen = await page.context().newCDPSession(page);
  await screen.send('Emulation.setTouchEmulationEnabled', { enabled: true });
  await from.hover();
  const { x, y, width, height } = (await from.boundingBox())!;
  const at = (moved: number) => [{ x: x + width / 2, y: y + height / 2 + moved }];
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let frame = 1; frame <= 20; frame++) {
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at((distance * frame) / 20) });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await screen.detach();
}

export async function dragStep(page: Page, from: number, to: number) {
  const handle = (position: number) => page.getByTestId(`step-handle-${position}`);
  await handle(from).hover();
  const [start, end] = [(await handle(from).boundingBox())!, (await handle(to).boundingBox())!];
  await slideFinger(page, handle(from), to < from ? end.y - start.y : end.y + end.height - start.y - start.height);
}
