import { randomUUID } from 'node:crypto';

import { peopleEndpoints as api, profileEndpoints, unitEndpoints } from '@hr-approval/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startTestServer } from './support';
import { startMailbox } from './support/mailbox';
import { acting } from './support/people';

let server;
beforeAll(async () => void (server = await startTestServer({ now: '2027-02-01T09:00:00Z' })));
afterAll(() => server.close());

async function setUp(people = {}) {
  const company = await server.company({ people });
  return { ...company, ...company.people, ...acting(company) };
}
const refused = (call, code, more = {}) => expect(call).rejects.toMatchObject({ problem: { code, ...more } });
const line = { ceo: {}, lead: { manager: 'ceo' }, dev: { manager: 'lead' } };

describe('adding and editing', () => {
  it('adds a person with an invitation, and audits names beside ids', async () => {
    const { admin, ceo, units, audit } = await setUp({ ceo: { unit: 'Board' } });
    const body = { displayName: ' Işık Şen ', login: '0042', managerId: ceo.id, unitId: units.Board, roles: ['hr'] };
    const { status, result } = await admin.attempt(api.create, { body });

    expect(status).toBe(201);
    expect(result).toMatchObject({ displayName: 'Işık Şen', roles: ['employee', 'hr'], signIn: 'invited', version: 1 });
    expect(result.invitationUrl).toContain('/auth/invitation/');
    expect(await audit()).toMatchObject([
      { action: 'user.created', actor_name: 'Admin', after: { managerId: ceo.id, manager: 'Ceo', unit: 'Board' } },
    ]);
  });

  it('saves manager, unit and roles in one write, and audits only what changed', async () => {
    const { ceo, units, read, edit, audit } = await setUp({ ...line, ceo: { unit: 'Board' } });
    const { version, managerId } = await read('dev');
    const saved = await edit('dev', { managerId: ceo.id, unitId: units.Board, roles: ['approver'], login: 'dev' });

    expect(saved).toMatchObject({ managerName: 'Ceo', unitName: 'Board', version: version + 1 });
    expect((await audit()).map(({ before, after }) => ({ before, after }))).toEqual([
      {
        before: { managerId, manager: 'Lead', unitId: null, unit: null, roles: ['employee'] },
        after: {
          managerId: ceo.id,
          manager: 'Ceo',
          unitId: units.Board,
          unit: 'Board',
          roles: ['employee', 'approver'],
        },
      },
    ]);
    expect(await edit('dev', { managerId: ceo.id, roles: ['approver', 'employee'] })).toEqual(saved);
  });

  it('refuses a stale version before any other fault', async () => {
    const { admin, dev, read, edit } = await setUp(line);
    const { version } = await read('dev');
    await edit('dev', { displayName: 'First' });
    const body = { version, managerId: dev.id, displayName: 'Second' };
    await refused(admin.call(api.update, { params: { id: dev.id }, body }), 'version_conflict');
    expect((await read('dev')).displayName).toBe('First');
  });

  it('refuses a manager who makes a loop, is inactive or is unknown, and changes nothing', async () => {
    const { id, read, edit } = await setUp({ ...line, gone: { active: false } });
    const stranger = await setUp({ ceo: { unit: 'Elsewhere' } });
    await refused(edit('ceo', { managerId: id('ceo') }), 'manager_loop');
    await refused(edit('ceo', { managerId: id('dev'), roles: ['hr'] }), 'manager_loop', {
      detail: 'Dev already reports to Ceo.',
    });
    await refused(edit('ceo', { managerId: id('gone') }), 'manager_inactive');
    await refused(edit('ceo', { managerId: stranger.ceo.id }), 'invalid', { fields: [{ field: 'managerId' }] });
    await refused(edit('ceo', { unitId: stranger.units.Elsewhere }), 'invalid', { fields: [{ field: 'unitId' }] });
    await refused(read(stranger.ceo.id), 'not_found');
    expect(await read('ceo')).toMatchObject({ managerId: null, roles: ['employee'], version: 1 });
  });

  it('keeps an active administrator', async () => {
    const { edit, offboard, read } = await setUp({
      spare: { roles: ['admin'], active: false },
      dev: { manager: 'admin' },
    });
    await refused(edit('admin', { roles: ['hr'] }), 'last_admin');
    await refused(edit('admin', { active: false }), 'last_admin');
    await refused(offboard('admin', 'dev'), 'last_admin');
    expect((await read('dev')).managerName).toBe('Admin');

    await edit('spare', { active: true });
    expect((await edit('admin', { roles: [] })).roles).toEqual(['employee']);
  });

  it.each([
    ['login', { login: ' IŞIK ' }],
    ['login', { login: 'Ayse@Example.com' }],
    ['email', { login: 'new', email: 'AYSE@example.com' }],
    ['email', { login: 'new', email: 'can@example.com' }],
  ])('never lets a %s reach two people: %j', async (field, taken) => {
    const { admin, edit } = await setUp({
      ayse: { login: 'ışık', email: 'ayse@example.com', active: false },
      can: { login: 'can@example.com' },
      dev: {},
    });
    await refused(admin.call(api.create, { body: { displayName: 'New', ...taken } }), 'login_taken', {
      fields: [{ field }],
    });
    await refused(edit('dev', taken), 'login_taken', { fields: [{ field }] });
    expect((await edit('can', { email: 'can@example.com' })).email).toBe('can@example.com');
  });

  it.each([{ displayName: ' ' }, { login: '\u0301' }, { email: 'nobody' }, { roles: ['owner'] }, { login: 'a\0' }])(
    'names the bad field in %j',
    async (bad) => {
      const { admin } = await setUp();
      const outcome = await admin.attempt(api.create, { body: { displayName: 'New', login: 'new', ...bad } });
      expect(outcome.problem.fields[0].field).toContain(Object.keys(bad)[0]);
    },
  );

  it('refuses every administrative route to HR', async () => {
    const { hr } = await setUp({ hr: { roles: ['hr', 'approver'] } });
    const guarded = [...Object.values(api), ...Object.values(unitEndpoints)].filter(({ path }) =>
      path.startsWith('/admin'),
    );
    expect(guarded.length).toBeGreaterThan(15);
    for (const endpoint of guarded) await refused(hr.call(endpoint, { params: { id: hr.id } }), 'not_allowed');
  });
});

describe('finding people', () => {
  let org;
  beforeAll(async () => {
    org = await setUp({
      admin: { name: 'Zeynep Ak', roles: ['admin'], manager: 'ceo', entitled: 14, unit: 'Office' },
      ceo: { name: 'Can IŞIK', entitled: 14, unit: 'Works' },
      lead: { name: 'Çağla Işık', manager: 'ceo', unit: 'Works/Depot', login: '0042', entitled: { 2026: 14 } },
      dev: { name: 'Cem 100%', manager: 'lead', email: 'cem@example.com', roles: ['hr'], entitled: 0 },
      gone: { name: 'Deniz Eski', manager: 'ceo', active: false },
      left: { name: 'Ömer Kalan', manager: 'gone', entitled: 14, unit: 'Office' },
      loose: { name: 'Okan Tek', entitled: 14, unit: 'Office' },
    });
  });

  it.each([
    [{ q: 'isik' }, ['Can IŞIK', 'Çağla Işık']],
    [{ q: ' IŞIK  cagla ' }, ['Çağla Işık']],
    [{ q: '0042' }, ['Çağla Işık']],
    [{ q: 'CEM@' }, ['Cem 100%']],
    [{ q: '%' }, ['Cem 100%']],
    [{ q: "_'" }, []],
    [{ role: 'hr' }, ['Cem 100%']],
    [{ role: 'approver', status: 'active' }, ['Can IŞIK', 'Çağla Işık']],
    [{ status: 'inactive' }, ['Deniz Eski']],
    [{ filter: 'no_manager' }, ['Okan Tek', 'Ömer Kalan']],
    [{ filter: 'no_entitlement' }, ['Çağla Işık']],
    [{ filter: 'no_unit' }, ['Cem 100%']],
    [{ signIn: 'none' }, []],
  ])('%j', async (query, names) => expect(await org.names(query)).toEqual(names));

  it('filters by a unit with its sub-units, and by manager', async () => {
    expect(await org.names({ unitId: org.units.Works })).toEqual(['Can IŞIK', 'Çağla Işık']);
    expect(await org.names({ managerId: org.lead.id })).toEqual(['Cem 100%']);
  });

  it('offers as manager only those who make no loop', async () => {
    expect(await org.names({ canManage: org.ceo.id })).toEqual(['Okan Tek']);
    expect(await org.names({ canManage: `${org.lead.id},${org.loose.id}` })).toEqual([
      'Can IŞIK',
      'Ömer Kalan',
      'Zeynep Ak',
    ]);
  });

  it('counts roles under the other filters', async () => {
    const counts = (query) => org.admin.call(api.counts, { query });
    expect(await counts({ status: 'active' })).toEqual({ employee: 6, approver: 2, hr: 1, admin: 1 });
    expect(await counts({ q: 'isik' })).toEqual({ employee: 2, approver: 2, hr: 0, admin: 0 });
  });

  it('pages in Turkish alphabetical order', async () => {
    const names = [];
    let cursor;
    do {
      const page = await org.admin.call(api.list, { query: { limit: 2, cursor } });
      names.push(...page.items.map(({ displayName }) => displayName.split(' ')[0]));
      cursor = page.nextCursor;
    } while (cursor);
    expect(names).toEqual(['Can', 'Cem', 'Çağla', 'Deniz', 'Okan', 'Ömer', 'Zeynep']);
    await refused(org.names({ cursor: 'nonsense' }), 'invalid');
  });
});

describe('invitations and resets', () => {
  const opens = async (url) => /name="password"/.test(await (await server.fetch(new URL(url).pathname)).text());
  const add = (admin, more) => admin.call(api.create, { body: { displayName: 'New', login: 'new', ...more } });

  it('voids the earlier link on a resend, and the last on a revoke', async () => {
    const { admin, names, audit } = await setUp();
    const first = await add(admin);
    const params = { id: first.id };
    const second = await admin.call(api.invite, { params });
    expect([await opens(first.invitationUrl), await opens(second.invitationUrl)]).toEqual([false, true]);
    expect(await names({ signIn: 'invited' })).toEqual(['New']);

    expect(await admin.call(api.revokeInvitation, { params })).toMatchObject({
      signIn: 'none',
      invitationExpiresAt: null,
    });
    expect(await opens(second.invitationUrl)).toBe(false);
    expect((await audit()).map(({ action }) => action)).toEqual([
      'user.created',
      'user.invited',
      'user.invitation_revoked',
    ]);
  });

  it('shows an invitation as expired after a week', async ({ onTestFinished }) => {
    const { admin, read, names } = await setUp();
    const { id } = await add(admin);
    onTestFinished(() => server.setClock('2027-02-01T09:00:00Z'));
    server.setClock('2027-02-09T09:00:00Z');
    expect((await read(id)).signIn).toBe('expired');
    expect([await names({ signIn: 'expired' }), await names({ signIn: 'ready' })]).toEqual([['New'], ['Admin']]);
  });

  it.each([[{ email: 'right@example.com' }], [{ active: false }]])('voids the link after %j', async (change) => {
    const { admin, edit } = await setUp();
    const { id } = await add(admin, { email: 'wrong@example.com' });
    expect((await edit(id, { displayName: 'Renamed', login: '7' })).signIn).toBe('invited');
    expect((await edit(id, change)).signIn).toBe('none');
  });

  it('e-mails everyone who has an address and no way in, once', async ({ onTestFinished }) => {
    const mailbox = await startMailbox();
    const mailing = await startTestServer({ settings: mailbox.settings });
    onTestFinished(() => mailing.close().then(mailbox.close));
    const people = {
      byEmail: { email: 'a@example.com' },
      byLogin: { login: 'b@example.com' },
      noAddress: {},
      gone: { email: 'gone@example.com', active: false },
      admin: { email: 'admin@example.com', roles: ['admin'] },
    };
    const [company, unmailed] = [await mailing.company({ people }), await server.company({ people })];
    for (const { transact, people } of [company, unmailed]) {
      await transact(({ db }) => db.deleteFrom('credentials').where('user_id', '<>', people.admin.id).execute());
    }
    const { admin } = company.people;

    expect(await unmailed.people.admin.call(api.inviteByMail)).toEqual({ people: 0 });
    expect(await admin.call(api.mailable, { query: { q: 'byEmail' } })).toEqual({ people: 1 });
    expect([await admin.call(api.inviteByMail), await admin.call(api.inviteByMail)]).toEqual([
      { people: 2 },
      { people: 0 },
    ]);
    const recipients = () => mailbox.received.flatMap(({ to }) => to).sort();
    await expect.poll(recipients, { timeout: 20_000 }).toEqual(['a@example.com', 'b@example.com']);
    expect(await acting(company).names({ signIn: 'none' })).toEqual(['Gone', 'NoAddress']);
  });

  it('lets only a reset replace a password, which signs the person out and tells them', async () => {
    const { admin, dev, gone, audit, transact } = await setUp({ dev: {}, gone: { active: false } });
    const params = { id: dev.id };
    await refused(admin.call(api.invite, { params }), 'already_joined');
    await refused(admin.call(api.resetSignIn, { params: { id: gone.id } }), 'person_inactive');
    await refused(admin.call(api.resetSignIn, { params: { id: admin.id } }), 'not_allowed');
    await refused(admin.call(api.resetSignIn, { params: { id: randomUUID() } }), 'not_found');

    expect(await admin.call(api.resetSignIn, { params })).toMatchObject({
      signIn: 'invited',
      invitationUrl: expect.any(String),
    });
    await refused(dev.call(profileEndpoints.me), 'unauthenticated');
    expect(await audit()).toMatchObject([{ action: 'user.sign_in_reset', target_name: 'Dev' }]);
    const told = await transact(({ db }) => db.selectFrom('notifications').selectAll().execute());
    expect(told).toMatchObject([{ user_id: dev.id, kind: 'sign_in_reset', about_name: 'Admin' }]);
  });
});
