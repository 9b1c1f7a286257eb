import { calendarEndpoints, entitlementEndpoints } from '@hr-approval/core';
import { afterAll, expect, test } from 'vitest';

import { recoverAdministrator } from '../src/auth/recovery-service';
import { acceptInvitation, startTestServer } from './support';
import { acting } from './support/people';

const server = await startTestServer();
afterAll(() => server.close());

test('changes to the calendar, entitlements and accounts are logged with who made them, before and after', async () => {
  const company = await server.company({ people: { ada: {} } });
  const { admin } = company.people;
  const { edit, audit } = acting(company);

  await admin.call(calendarEndpoints.addHoliday, { body: { date: '2027-06-01', name: 'Founding day' } });
  await admin.call(calendarEndpoints.addTurkishHolidays, { body: { year: 2027 } });
  await admin.call(calendarEndpoints.saveSettings, { body: { countedWeekdays: [1], reminderDays: 3, version: 1 } });
  await admin.call(entitlementEndpoints.fill, { params: { year: 2027 }, body: { annualEntitled: 14, reason: 'Law' } });
  await edit('ada', { active: false });
  await edit('ada', { active: true });
  const { url } = await recoverAdministrator(server.database, company.code, 'admin');
  await acceptInvitation(server.fetch, url, 'a new passphrase');

  const actor_name = 'Admin';
  expect(await audit()).toMatchObject([
    { action: 'holiday.added', actor_name, after: { date: '2027-06-01' } },
    { action: 'holidays.imported', actor_name, after: { year: 2027, holidays: 17 } },
    { action: 'settings.changed', actor_name, before: { reminderDays: 2 }, after: { reminderDays: 3 } },
    { action: 'entitlements.filled', actor_name, after: { annualEntitled: 14, people: 2 } },
    { action: 'user.deactivated', actor_name, target_name: 'Ada', before: { active: true }, after: { active: false } },
    { action: 'user.reactivated', actor_name, target_name: 'Ada', before: { active: false }, after: { active: true } },
    { action: 'admin.recovered', actor_name: null, target_name: 'Admin' },
    { action: 'password.set', target_name: 'Admin' },
  ]);
});
