import { formStatuses } from '@hr-approval/core';
import { expect, onTestFinished, test } from 'vitest';

import { seedDemo } from '../src/demo/seed';
import { startTestServer } from './support';

// Its dates are relative, so they must fit around New Year, the long religious holidays and a weekend.
test.each(['2027-01-02', '2027-05-19', '2027-12-27', '2031-07-01'])(
  'the sample company can be made on %s',
  async (day) => {
    const server = await startTestServer({ now: `${day}T07:00:00Z` });
    onTestFinished(() => server.close());
    await seedDemo(server.services);

    const [orgId] = await server.database.organisationIds();
    const [joined, forms, ...logs] = await server.database.inOrganisation({ orgId, mode: 'read' }, ({ db }) =>
      Promise.all([
        db.selectFrom('credentials').select('user_id').where('password_hash', 'is not', null).execute(),
        db.selectFrom('forms').select(['status', 'created_at']).execute(),
        db.selectFrom('audit_log').select('at').orderBy('id').execute(),
        db.selectFrom('notifications').select('at').orderBy('id').execute(),
        db.selectFrom('forms').select('created_at as at').orderBy('id').execute(),
      ]),
    );
    expect(joined).toHaveLength(60);
    for (const log of logs) expect(log).toEqual(log.toSorted((a, b) => a.at.localeCompare(b.at)));
    expect(new Set(forms.map(({ status }) => status))).toEqual(new Set(formStatuses));
    expect(forms.filter(({ created_at }) => created_at >= day)).toEqual([]);
  },
);
