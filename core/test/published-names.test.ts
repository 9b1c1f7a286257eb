import { expect, test } from 'vitest';

import * as core from '../src';

// Every other test calls through the contract, and so would not notice a renaming that breaks an integration.

const routes = Object.entries(core)
  .filter(([name]) => name.endsWith('Endpoints'))
  .flatMap(([, table]) => Object.values(table));

test.each([
  ['public', 'GET /health'],
  ['public', 'GET /openapi.json'],
  ['public', 'GET /auth/tenant', 'code'],
  ['member', 'GET /me'],
  ['member', 'GET /form-types'],
  ['member', 'GET /forms', 'inbox mine decided all kind status q cursor limit'],
  ['member', 'GET /forms/:id'],
  ['member', 'POST /forms', 'formTypeId subjectUserId data submit'],
  ['member', 'PUT /forms/:id', 'data subjectUserId version'],
  ['member', 'POST /forms/:id/decisions', 'action comment version'],
  ['member', 'POST /decisions', 'items'],
  ['member', 'POST /forms/:id/attachments'],
  ['member', 'GET /attachments/:id'],
  ['member', 'DELETE /attachments/:id'],
  ['member', 'POST /me/delegations', 'delegateId startDate endDate'],
  ['member', 'GET /notifications', 'cursor limit'],
  ['member', 'PUT /push-token', 'token platform'],
  ['member', 'GET /events'],
  ['admin', 'GET /admin/users', 'q'],
  ['admin', 'GET /admin/users/:id'],
  ['admin', 'POST /admin/users', 'displayName login email managerId unitId roles'],
  ['admin', 'PATCH /admin/users/:id', 'managerId unitId roles active displayName version'],
  ['admin', 'PUT /admin/users/:id/balances/:year', 'annualEntitled reason'],
  ['admin', 'POST /admin/users/import', 'dryRun'],
  ['admin', 'POST /admin/units', 'name parentUnitId'],
  ['admin', 'POST /admin/holidays', 'date name halfDay'],
  ['admin', 'GET /admin/form-types/:id/chain'],
  ['admin', 'PUT /admin/form-types/:id/chain', 'version steps'],
  ['admin', 'POST /forms/:id/reassign', 'userId comment version'],
  ['admin', 'GET /admin/exports/leave', 'month'],
])('the %s route %s keeps its name and its fields', (access, name, fields = '') => {
  const route = routes.find(({ method, path }) => `${method} ${path}` === name);
  expect(route?.access).toBe(access);
  const accepted = Object.keys({ ...route.query?.shape, ...route.body?.shape });
  expect(fields.split(' ').filter((field) => field && !accepted.includes(field))).toEqual([]);
});

test.each([
  [401, 'unauthenticated'],
  [403, 'not_allowed'],
  [404, 'not_found'],
  [409, 'version_conflict'],
  [413, 'file_too_large'],
  [415, 'file_type'],
  [429, 'rate_limited'],
  [422, 'invalid comment_required end_before_start half_day_range no_working_days insufficient_balance no_entitlement'],
  [422, 'below_used overlap no_approver too_many_attachments manager_loop unit_loop last_admin import_failed'],
])('%i is the status of %s', (status, codes) => {
  for (const code of codes.split(' ')) expect(new core.Refusal(code, '').problem.status, code).toBe(status);
});
