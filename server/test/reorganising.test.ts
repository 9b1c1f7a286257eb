import {
  chainEndpoints,
  delegationEndpoints,
  formEndpoints,
  notificationEndpoints,
  peopleEndpoints as api,
  profileEndpoints,
  unitEndpoints,
} from '@hr-approval/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { postgresUrl, startTestServer } from './support';
import { acting } from './support/people';

let server;
beforeAll(async () => void (server = await startTestServer({ now: '2027-02-01T09:00:00Z' })));
afterAll(() => server.close());

const staff = {
  ceo: {},
  lead: { manager: 'ceo', unit: 'Works' },
  peer: { manager: 'ceo', unit: 'Office' },
  dev: { manager: 'lead', unit: 'Works' },
  ops: { manager: 'lead', unit: 'Works' },
  intern: { manager: 'dev' },
  hr: { roles: ['hr'] },
};
async function setUp(people = {}, chains = {}) {
  const company = await server.company({ people: { ...staff, ...people }, chains });
  return { ...company, ...company.people, ...acting(company) };
}
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const cover = (giver, delegate) =>
  giver.call(delegationEndpoints.create, {
    body: { delegateId: delegate.id, startDate: '2027-02-01', endDate: '2027-02-05' },
  });
const standIns = async (person) =>
  (await person.call(delegationEndpoints.mine)).items.map(({ delegate }) => delegate.displayName);

describe('moving people', () => {
  const versions = ({ read }, ...keys) =>
    Promise.all(keys.map(async (key) => ({ id: (await read(key)).id, version: 1 })));

  it.each([
    [false, 'Lead'],
    [true, 'Peer'],
  ])('does what its preview said, with moveForms %s', async (moveForms, approver) => {
    const org = await setUp();
    const { admin, dev, ops, peer, units } = org;
    const form = await org.askForLeave(dev);
    const untouched = await org.askForLeave(org.intern);
    const to = { managerId: peer.id, unitId: units.Office };
    const effect = { people: 2, followers: 1, waitingForms: 1 };

    expect(await admin.call(api.previewMove, { body: { userIds: [dev.id, ops.id], ...to } })).toEqual({
      ...effect,
      problem: null,
    });
    expect(await org.names({ managerId: peer.id })).toEqual([]);
    expect(
      await admin.call(api.move, { body: { people: await versions(org, 'dev', 'ops'), ...to, moveForms } }),
    ).toEqual(effect);
    expect(await org.names({ managerId: peer.id, unitId: units.Office })).toEqual(['Dev', 'Ops']);
    expect([await org.waitingOn(form.id), await org.waitingOn(untouched.id)]).toEqual([[approver], ['Dev']]);
    expect([(await org.read('lead')).teamSize, (await org.read('peer')).teamSize]).toEqual([0, 3]);
  });

  it('counts a follower once when their manager and the one above both move', async () => {
    const { admin, lead, dev, peer } = await setUp();
    const effect = await admin.call(api.previewMove, { body: { userIds: [lead.id, dev.id], managerId: peer.id } });
    expect(effect).toMatchObject({ people: 2, followers: 2 });
  });

  it('moves the waiting forms from the editor too', async () => {
    const { dev, peer, edit, askForLeave, waitingOn } = await setUp();
    const form = await askForLeave(dev);
    await edit('dev', { managerId: peer.id, moveForms: true });
    expect(await waitingOn(form.id)).toEqual(['Peer']);
  });

  it('moves nobody if one would make a loop or has changed', async () => {
    const org = await setUp();
    const { admin, intern, lead, peer } = org;
    const preview = await admin.call(api.previewMove, { body: { userIds: [peer.id, lead.id], managerId: intern.id } });
    expect(preview.problem.code).toBe('manager_loop');
    const people = await versions(org, 'peer', 'lead');
    await refused(admin.call(api.move, { body: { people, managerId: intern.id } }), 'manager_loop');
    await org.edit('lead', { displayName: 'Renamed' });
    await refused(admin.call(api.move, { body: { people, managerId: null } }), 'version_conflict');
    expect((await org.read('peer')).managerName).toBe('Ceo');
  });
});

describe('deactivating', () => {
  it('moves the waiting form on, says so on its timeline, and ends sign-ins and cover', async () => {
    const { admin, dev, lead, peer, edit, askForLeave, names } = await setUp();
    const { id } = await askForLeave(dev);
    await cover(peer, lead);
    await edit('lead', { active: false });

    const form = await admin.call(formEndpoints.get, { params: { id } });
    expect(form).toMatchObject({ status: 'pending', currentApprovers: [{ displayName: 'Hr' }] });
    expect(form.timeline.slice(1)).toMatchObject([
      { action: 'skip', detail: { step: { notes: ['manager_ineligible'] } } },
      { action: 'reroute', detail: { previous: [{ displayName: 'Lead' }] } },
    ]);
    expect(await standIns(peer)).toEqual([]);
    expect(await names({ filter: 'no_manager' })).toEqual(['Admin', 'Dev', 'Hr', 'Ops']);

    await edit('lead', { active: true });
    await refused(lead.call(profileEndpoints.me), 'unauthenticated');
    expect((await askForLeave(dev)).currentApproverId).toBe(lead.id);
  });

  it('follows the HR role as it is taken away and given', async () => {
    const { admin, ceo, edit, askForLeave, waitingOn } = await setUp();
    const form = await askForLeave(ceo);
    await edit('hr', { roles: [] });
    expect(await waitingOn(form.id)).toEqual(['Admin']);
    await admin.call(api.create, { body: { displayName: 'New HR', login: 'new', roles: ['hr'] } });
    expect(await waitingOn(form.id)).toEqual(['New HR']);
  });
});

describe('offboarding', () => {
  it('lists what the leaver holds, and hands all of it to the successor', async () => {
    const org = await setUp({}, { leave: [{ resolver: 'manager' }, { resolver: 'user', userId: 'lead' }] });
    const { admin, lead, peer, ceo, hr } = org;
    const waiting = await org.askForLeave(org.dev);
    const own = await org.askForLeave(lead);
    await cover(lead, org.ops);
    await cover(hr, lead);
    await cover(peer, lead);

    expect(await admin.call(api.offboardingPlan, { params: { id: lead.id } })).toMatchObject({
      directReports: 2,
      waitingForms: 1,
      chains: [{ kind: 'leave' }],
      coverGiven: 1,
      coverReceived: 2,
      openForms: [{ id: own.id, status: 'pending' }],
      soleRoles: [],
    });
    expect(await org.offboard('lead', 'peer')).toMatchObject({ active: false, teamSize: 0 });

    expect(await org.names({ managerId: peer.id })).toEqual(['Dev', 'Ops']);
    expect([await org.waitingOn(waiting.id), await org.waitingOn(own.id)]).toEqual([['Peer'], [ceo.name]]);
    const chain = await admin.call(chainEndpoints.get, { params: { id: org.formTypeIds.leave } });
    expect(chain.steps[1].userId).toBe(peer.id);
    expect([await standIns(hr), await standIns(org.ops)]).toEqual([['Peer'], []]);
    expect((await peer.call(notificationEndpoints.list)).items.map(({ kind }) => kind)).toContain('cover_given');
    await refused(lead.call(profileEndpoints.me), 'unauthenticated');
    expect((await org.audit()).at(-1)).toMatchObject({ action: 'user.offboarded', after: { successor: 'Peer' } });
  });

  it.each(['dev', 'intern'])("lets %s step up into the leaver's place, but not decide their own form", async (key) => {
    const org = await setUp();
    const form = await org.askForLeave(org.dev);
    await org.offboard('lead', key);
    expect(await org.read(key)).toMatchObject({ managerName: 'Ceo', teamSize: 2 });
    expect(await org.waitingOn(form.id)).toEqual([key === 'dev' ? 'Ceo' : 'Intern']);
  });

  it('passes the team and its forms up a level when there is no successor, for someone inactive too', async () => {
    const { dev, offboard, edit, read, askForLeave, waitingOn } = await setUp();
    const form = await askForLeave(dev);
    await offboard('lead');
    expect(await waitingOn(form.id)).toEqual(['Ceo']);
    await edit('dev', { active: false });
    await offboard('dev');
    expect((await read('intern')).managerName).toBe('Ceo');
  });

  it('refuses the leaver or someone inactive as successor, and warns of a role that nobody else holds', async () => {
    const { admin, hr, offboard } = await setUp({ gone: { active: false } });
    await refused(offboard('lead', 'lead'), 'invalid');
    await refused(offboard('lead', 'gone'), 'person_inactive');
    expect((await admin.call(api.offboardingPlan, { params: { id: hr.id } })).soleRoles).toEqual(['hr']);
  });
});

describe('an administrator who is the subject of a disciplinary form', () => {
  async function accused() {
    const org = await setUp(
      { admin: { roles: ['admin'], manager: 'lead' }, other: { roles: ['admin'] } },
      { disciplinary: [{ resolver: 'manager' }] },
    );
    const everything = (reader) =>
      Promise.all([
        reader.call(api.chart),
        reader.call(api.offboardingPlan, { params: { id: org.ceo.id } }),
        reader.call(api.offboardingPlan, { params: { id: org.lead.id } }),
        reader.call(api.previewMove, { body: { userIds: [org.lead.id], managerId: org.peer.id } }),
        reader.call(unitEndpoints.level),
      ]);
    const before = await everything(org.admin);
    const data = { incidentDate: '2027-01-20', category: 'conduct', description: 'A description that is long enough.' };
    const body = { formTypeId: org.formTypeIds.disciplinary, subjectUserId: org.admin.id, data, submit: true };
    const form = await org.lead.call(formEndpoints.create, { body });
    return { ...org, form, everything, before, asOther: acting(org, 'other') };
  }

  it('sees no trace of it in any count or preview, where another administrator does', async () => {
    const { admin, other, everything, before } = await accused();
    expect(await everything(admin)).toEqual(before);
    const seen = await everything(other);
    seen.forEach((answer, index) => expect(answer).not.toEqual(before[index]));
  });

  it('cannot hand it to a successor of their choosing, and leaves it with an approver', async () => {
    const { form, offboard, asOther, audit } = await accused();
    await offboard('ceo', 'hr');
    expect(await asOther.waitingOn(form.id)).toEqual(['Hr']);
    expect(JSON.stringify(await audit())).not.toContain(form.id);
  });

  it.each([
    ['promotes', ({ edit }) => edit('peer', { roles: ['admin'] })],
    ['gives another address', ({ edit }) => edit('other', { email: 'mine@example.com' })],
    ['resets', ({ admin, other }) => admin.call(api.resetSignIn, { params: { id: other.id } })],
    ['adds', ({ admin }) => admin.call(api.create, { body: { displayName: 'New', login: 'new', roles: ['admin'] } })],
  ])('shuts an account that they %s out of it', async (_, act) => {
    const org = await accused();
    const { id } = await act(org);
    const forms = await org.transact(({ db }) => db.selectFrom('forms').select('outsider_ids').execute());
    expect(forms).toEqual([{ outsider_ids: [id] }]);
  });
});

describe.skipIf(!postgresUrl)('racing edits (needs TEST_DATABASE_URL)', { repeats: 4 }, () => {
  const codes = (outcomes) => outcomes.map(({ problem }) => problem?.code ?? 'saved').sort();
  const patch = (by, { id }, body, endpoint = api.update) =>
    by.attempt(endpoint, { params: { id }, body: { version: 1, ...body } });

  it('make no manager loop', async () => {
    const { admin, lead, peer, intern } = await setUp();
    const outcomes = await Promise.all([
      patch(admin, lead, { managerId: peer.id }),
      patch(admin, peer, { managerId: intern.id }),
    ]);
    expect(codes(outcomes)).toEqual(['manager_loop', 'saved']);
  });

  it('make no unit loop', async () => {
    const { admin, units } = await setUp();
    const under = (id, parentUnitId) => patch(admin, { id }, { parentUnitId }, unitEndpoints.update);
    const outcomes = await Promise.all([under(units.Works, units.Office), under(units.Office, units.Works)]);
    expect(codes(outcomes)).toEqual(['saved', 'unit_loop']);
  });

  it('leave one of the last two administrators', async () => {
    const { admin, other } = await setUp({ other: { roles: ['admin'] } });
    const outcomes = await Promise.all([patch(admin, admin, { roles: [] }), patch(other, other, { active: false })]);
    expect(codes(outcomes)).toEqual(['last_admin', 'saved']);
  });

  it('leave one of two administrators who remove each other', async () => {
    const { admin, other } = await setUp({ other: { roles: ['admin'] } });
    const outcomes = await Promise.all([patch(admin, other, { roles: [] }), patch(other, admin, { roles: [] })]);
    expect(codes(outcomes)).toEqual(['not_allowed', 'saved']);
  });

  it('give no login to two people', async () => {
    const { admin, dev, ops } = await setUp();
    const outcomes = await Promise.all([
      patch(admin, dev, { login: 'a@example.com' }),
      patch(admin, ops, { email: 'a@example.com' }),
    ]);
    expect(codes(outcomes)).toEqual(['login_taken', 'saved']);
  });

  it('leave no form with someone who is deactivated as it is submitted', async () => {
    const { admin, dev, lead, askForLeave, waitingOn } = await setUp();
    const [form] = await Promise.all([askForLeave(dev), patch(admin, lead, { active: false })]);
    expect(await waitingOn(form.id)).toEqual(['Hr']);
  });
});
