import {
  calendarEndpoints,
  chainEndpoints,
  entitlementEndpoints,
  formEndpoints,
  peopleEndpoints,
  profileEndpoints,
} from '@hr-approval/core';
import { afterAll, expect, test } from 'vitest';

import { accountIdOf } from '../src/auth/oidc-adapter';
import { askLeave, readForm, startTestServer } from './support';

const server = await startTestServer();
afterAll(() => server.close());

test('each record says whose it is', async () => {
  const company = await server.company({ people: { boss: {}, worker: { manager: 'boss', entitled: 10 } } });
  const { admin, boss, worker } = company.people;
  const orgId = company.id;
  const first = async (person, endpoint, input?) => (await person.call(endpoint, input)).items[0];
  const holiday = await admin.call(calendarEndpoints.addHoliday, { body: { date: '2027-03-01', name: 'Sample' } });
  const form = await askLeave(company, worker, '2027-04-05');
  const params = { id: worker.id };

  expect([
    holiday,
    await first(admin, calendarEndpoints.holidays),
    await first(worker, formEndpoints.formTypes),
    await first(admin, chainEndpoints.list),
    await first(boss, formEndpoints.list, { query: { inbox: '1' } }),
  ]).toMatchObject(Array(5).fill({ orgId }));
  expect([form, await readForm(boss, form)]).toMatchObject(Array(2).fill({ orgId, timeline: [{ formId: form.id }] }));
  expect([await worker.call(profileEndpoints.me), await admin.call(peopleEndpoints.get, { params })]).toMatchObject(
    Array(2).fill({ orgId, authSubject: accountIdOf(orgId, worker.id) }),
  );
  expect(await first(admin, entitlementEndpoints.ofUser, { params })).toMatchObject({ userId: worker.id });
});
