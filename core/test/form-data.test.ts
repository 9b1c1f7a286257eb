import { expect, test } from 'vitest';

import { disciplinaryRequestSchema, leaveRequestSchema } from '../src';

const leave = { startDate: '2027-04-05', endDate: '2027-04-05' };

test.each([
  [0, true],
  [500, true],
  [501, false],
])('a reason of %i characters is accepted: %s', (length, accepted) => {
  expect(leaveRequestSchema.safeParse({ ...leave, reason: 'ş'.repeat(length) }).success).toBe(accepted);
});

test.each([
  [19, false],
  [20, true],
  [2000, true],
  [2001, false],
])('a description of %i characters, not counting the spaces around it, is accepted: %s', (length, accepted) => {
  const description = `  ${'ş'.repeat(length)}\n`;
  expect(disciplinaryRequestSchema.safeParse({ incidentDate: '2027-01-04', description }).success).toBe(accepted);
});

test.each(['2027-04-05T00:00:00Z', '2027-02-29', '05.04.2027'])('%s is no date of leave', (startDate) => {
  expect(leaveRequestSchema.safeParse({ ...leave, startDate }).success).toBe(false);
});
