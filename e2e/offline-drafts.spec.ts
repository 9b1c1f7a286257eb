import { formEndpoints } from '@hr-approval/core';

import {
  button,
  createLeave,
  expect,
  expectAccessible,
  formsOf,
  setOffline,
  shown,
  smallTeam,
  springDay,
  startLeave,
  storedText,
  test,
} from './support';

test('a draft written offline outlives a restart, and goes up when the server is back', async ({
  newCompany,
  signIn,
}) => {
  const { people } = await newCompany({ people: smallTeam, holidays: [springDay(1)] });
  const page = await signIn(people.deniz);
  await expect.poll(() => storedText(page)).toMatch(/countedWeekdays/);
  await expect.poll(() => storedText(page)).toMatch(/form-types/);

  // The phone has a network, but the server does not answer.
  const api = (url: URL) => !url.pathname.startsWith('/app');
  await page.route(api, (route) => route.abort());
  await page.reload();
  await expect(page.getByTestId('offline-banner')).toBeVisible();

  await startLeave(page, springDay(0), springDay(2));
  await page.getByLabel('Reason').fill('Written on the ferry');
  await expect(page.getByTestId('leave-summary')).toContainText('2 working days');
  await expect(button(page, 'Submit')).toBeDisabled();
  await expect(shown(page, 'submitting needs a connection')).toBeVisible();
  await button(page, 'Save draft').click();
  await expect(page.getByTestId('my-form')).toContainText('Saved on this device');

  await page.reload();
  await page.getByTestId('my-form').click();
  await expect(page.getByLabel('Reason')).toHaveValue('Written on the ferry');
  await button(page, 'Back').click();

  await page.unroute(api);
  await expect(page.getByTestId('my-form')).toHaveText([/Started/]);
  expect(await formsOf(people.deniz)).toMatchObject([{ status: 'draft', data: { reason: 'Written on the ferry' } }]);
});

const editedOffline = test.extend({
  async edited({ newCompany, signIn }, use) {
    const company = await newCompany({ people: smallTeam });
    const { deniz } = company.people;
    const form = await createLeave(company, deniz, { reason: 'First text' }, false);
    const page = await signIn(deniz, { path: '/my-forms' });
    await expect.poll(() => storedText(page)).toContain('First text');

    await setOffline(page, true);
    await page.getByTestId('my-form').click();
    await page.getByLabel('Reason').fill('Text from this phone');
    await button(page, 'Save draft').click();
    await expect(page.getByTestId('my-form')).toContainText('Saved on this device');

    const reasons = async () => (await formsOf(deniz)).map(({ data, status }) => `${status}: ${data.reason}`);
    await use({ page, deniz, form, reasons, params: { id: form.id } });
  },
});

editedOffline('an offline edit reaches the same draft', async ({ edited: { page, reasons } }) => {
  await setOffline(page, false);
  await expect.poll(reasons).toEqual(['draft: Text from this phone']);
});

for (const [choice, kept] of [
  ['Keep both, this one as a new draft', ['draft: Text from this phone', 'draft: Text from the office']],
  ["Keep only this device's", ['draft: Text from this phone']],
  ['Keep only the other', ['draft: Text from the office']],
] as const) {
  editedOffline(
    `a draft changed in two places: ${choice}`,
    async ({ edited: { page, deniz, form, params, reasons } }) => {
      const data = { ...form.data, reason: 'Text from the office' };
      await deniz.call(formEndpoints.update, { params, body: { data, version: form.version } });
      await setOffline(page, false);

      await shown(page, 'Changed in two places').click();
      await button(page, 'Compare').click();
      await expect(page.getByRole('dialog')).toContainText(/Text from this phone.*Text from the office/);
      await expectAccessible(page);
      expect(await reasons()).toEqual(['draft: Text from the office']);

      await button(page, choice).click();
      await button(page, 'Save draft').click();
      await expect(page).toHaveURL(/\/form\/[\da-f-]{36}$/);
      expect(await reasons()).toEqual(kept);
    },
  );
}

editedOffline('text for a form submitted elsewhere becomes a new draft', async ({ edited }) => {
  const { page, deniz, form, params, reasons } = edited;
  await deniz.call(formEndpoints.decide, { params, body: { action: 'submit', version: form.version } });
  await setOffline(page, false);
  await expect.poll(reasons).toEqual(['draft: Text from this phone', 'pending: First text']);
});

editedOffline('text for a draft deleted elsewhere becomes a new draft', async ({ edited }) => {
  await edited.deniz.call(formEndpoints.remove, { params: edited.params });
  await setOffline(edited.page, false);
  await expect.poll(edited.reasons).toEqual(['draft: Text from this phone']);
});
