import { randomUUID } from 'node:crypto';

import { formEndpoints, peopleEndpoints as api, unitEndpoints } from '@hr-approval/core';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { ProblemError, startTestServer } from './support';
import { acting } from './support/people';

let server;
beforeAll(async () => void (server = await startTestServer({ now: '2027-03-01T09:00:00Z' })));
afterAll(() => server.close());

async function setUp(chains = { leave: [{ resolver: 'manager' }] }) {
  const people = {
    ceo: { unit: 'Works' },
    lead: { manager: 'ceo', unit: 'Works/Depot' },
    dev: { manager: 'lead', unit: 'Works/Depot/Dock' },
    intern: { manager: 'dev', unit: 'Works/Depot/Dock' },
    peer: { manager: 'ceo', unit: 'Office' },
    gone: { manager: 'ceo', unit: 'Archive', active: false },
  };
  const company = await server.company({ people, chains });
  return { ...company, ...company.people, ...acting(company) };
}
const refused = (call, code, more = {}) => expect(call).rejects.toMatchObject({ problem: { code, ...more } });
const rows = ({ items }) =>
  items.map((row) => [row.displayName ?? row.name, row.teamSize ?? row.headCount, row.waitingForms]);

describe('reporting lines', () => {
  it('gives one level with its trail, head counts and waiting forms', async () => {
    const { admin, ceo, lead, dev, askForLeave } = await setUp();
    await askForLeave(dev);
    const level = (managerId) => admin.call(api.chart, { query: { managerId } });

    expect(rows(await level())).toEqual([
      ['Admin', 0, 0],
      ['Ceo', 4, 0],
    ]);
    expect((await level()).headCount).toBe(6);
    expect(rows(await level(ceo.id))).toEqual([
      ['Lead', 2, 1],
      ['Peer', 0, 0],
    ]);
    expect(await level(lead.id)).toMatchObject({ headCount: 2, trail: [{ id: ceo.id }, { id: lead.id }] });
    await refused(level(randomUUID()), 'not_found');
  });

  it('keeps an inactive manager on the chart while they have a team', async () => {
    const { admin, ceo, edit } = await setUp();
    await edit('lead', { active: false });
    const { items } = await admin.call(api.chart, { query: { managerId: ceo.id } });
    expect(items[0]).toMatchObject({ displayName: 'Lead', active: false, teamSize: 2 });
  });

  it('keeps every head count true, and makes no loop, through any edits', async () => {
    const key = fc.constantFrom('ceo', 'lead', 'dev', 'intern', 'peer', 'gone');
    const steps = fc.array(fc.tuple(fc.nat(3), key, key, fc.option(key)), { minLength: 8, maxLength: 12 });
    const property = fc.asyncProperty(steps, async (plan) => {
      const { admin, id, read, edit, offboard } = await setUp();
      for (const [kind, a, b, to] of plan) {
        const managerId = to && id(to);
        const act = [
          () => edit(a, { managerId }),
          async () => edit(a, { active: !(await read(a)).active }),
          () => offboard(a, to),
          async () => admin.call(api.move, { body: { people: [await read(a), await read(b)], managerId } }),
        ][kind];
        await act().catch((error) => expect(error instanceof ProblemError && error.status).toBe(422));

        const { items } = await admin.call(api.list);
        const under = (top) =>
          items.filter((person) => person.managerId === top).flatMap((person) => [person, ...under(person.id)]);
        expect(under(null)).toHaveLength(items.length);
        for (const person of items)
          expect(person.teamSize).toBe(under(person.id).filter(({ active }) => active).length);
      }
    });
    await fc.assert(property, { seed: 7, numRuns: 10 });
  });
});

describe("a manager's own team", () => {
  it('is their subtree and nothing else', async () => {
    const { ceo, lead, dev, intern, peer, askForLeave } = await setUp();
    await askForLeave(intern);
    const level = (managerId) => lead.call(api.team, { query: { managerId } });
    // The intern's form has not reached the lead, so it is not counted.
    expect(rows(await level())).toEqual([['Dev', 1, 0]]);
    expect(await level(dev.id)).toMatchObject({ trail: [{ id: dev.id }], items: [{ id: intern.id }] });
    for (const outside of [ceo, peer]) await refused(level(outside.id), 'not_found');
    expect((await intern.call(api.team)).items).toEqual([]);
  });

  it('shows approved leave in the next two weeks, as names and dates only', async () => {
    const { ceo, lead, dev, intern, peer, askForLeave } = await setUp();
    const away = async (person, manager, ...dates) => {
      const { id, version } = await askForLeave(person, ...dates);
      await manager.call(formEndpoints.decide, { params: { id }, body: { action: 'approve', version } });
    };
    await away(intern, dev, '2027-03-15');
    await away(intern, dev, '2027-03-16');
    await away(dev, lead, '2027-02-25', '2027-03-02');
    await away(dev, lead, '2027-02-10');
    await away(peer, ceo, '2027-03-01');
    await away(lead, ceo, '2027-03-03');
    await askForLeave(dev, '2027-03-04');

    expect(await (await lead.send(api.teamAbsences)).json()).toEqual({
      today: '2027-03-01',
      nextCursor: null,
      items: [
        { userId: dev.id, displayName: 'Dev', startDate: '2027-02-25', endDate: '2027-03-02' },
        { userId: intern.id, displayName: 'Intern', startDate: '2027-03-15', endDate: '2027-03-15' },
      ],
    });
    expect((await lead.call(api.team)).items[0].awayUntil).toBe('2027-03-02');
    const { nextCursor: cursor } = await ceo.call(api.teamAbsences, { query: { limit: 2 } });
    const rest = await ceo.call(api.teamAbsences, { query: { cursor } });
    expect(rest.items.map(({ displayName }) => displayName)).toEqual(['Lead', 'Intern']);
  });
});

describe('units', () => {
  it('gives one level, with people and pending forms summed over sub-units', async () => {
    const { admin, units, intern, lead, askForLeave } = await setUp();
    await askForLeave(intern);
    await askForLeave(lead);
    const level = (parentId) => admin.call(unitEndpoints.level, { query: { parentId } });

    expect(rows(await level())).toEqual([
      ['Archive', 0, 0],
      ['Office', 1, 0],
      ['Works', 4, 2],
    ]);
    expect(await level(units.Depot)).toMatchObject({
      trail: [{ name: 'Works' }, { name: 'Depot' }],
      members: 1,
      items: [{ name: 'Dock', headCount: 2, waitingForms: 1, subUnits: 0 }],
    });
    await refused(level(randomUUID()), 'not_found');
  });

  it('gives the same counts of forms for a unit of many people', async () => {
    const { admin, units, intern, lead, peer, askForLeave, transact } = await setUp();
    for (const person of [intern, lead, peer]) await askForLeave(person);
    await transact(({ db, org }) =>
      sql`
        insert into users (org_id, id, display_name, name_key, sort_key, login, login_key, unit_id)
        select ${org.id}, gen_random_uuid(), n, n, n, n, n, ${units.Dock} from generate_series(1, 600) n`.execute(db),
    );
    const level = async (parentId) => rows(await admin.call(unitEndpoints.level, { query: { parentId } }));

    expect(await level()).toEqual([
      ['Archive', 0, 0],
      ['Office', 1, 1],
      ['Works', 604, 2],
    ]);
    expect(await level(units.Depot)).toEqual([['Dock', 602, 1]]);
  });

  it('keeps head counts true as people join, move and leave', async () => {
    const { admin, units, edit } = await setUp();
    await admin.call(api.create, { body: { displayName: 'New', login: 'new', unitId: units.Archive } });
    await edit('gone', { active: true });
    await edit('dev', { unitId: units.Office });
    await edit('intern', { active: false });
    await edit('ceo', { unitId: null });
    const { items } = await admin.call(unitEndpoints.level);
    expect(items.map(({ name, headCount }) => `${name} ${headCount}`)).toEqual(['Archive 2', 'Office 2', 'Works 1']);
  });

  it('creates, renames, moves and deletes, with an audit entry for each', async () => {
    const { admin, units, audit } = await setUp();
    const { id, version } = await admin.call(unitEndpoints.create, {
      body: { name: 'Ar-Ge', parentUnitId: units.Works },
    });
    const update = (body) => admin.call(unitEndpoints.update, { params: { id }, body });
    expect(await update({ name: 'İnovasyon', version })).toMatchObject({ parentName: 'Works', version: 2 });
    await refused(update({ parentUnitId: null, version }), 'version_conflict');
    expect(await update({ parentUnitId: null, version: 2 })).toMatchObject({ name: 'İnovasyon', parentUnitId: null });
    expect((await admin.call(unitEndpoints.list, { query: { q: 'INOV' } })).items).toMatchObject([{ id }]);

    await refused(admin.call(unitEndpoints.remove, { params: { id }, query: { version } }), 'version_conflict');
    await admin.call(unitEndpoints.remove, { params: { id } });
    await refused(admin.call(unitEndpoints.get, { params: { id } }), 'not_found');
    expect(await audit()).toMatchObject([
      { action: 'unit.created', after: { name: 'Ar-Ge', parentUnit: 'Works' } },
      { action: 'unit.updated', before: { name: 'Ar-Ge' }, after: { name: 'İnovasyon' } },
      { action: 'unit.updated', before: { parentUnit: 'Works' }, after: { parentUnit: null } },
      { action: 'unit.deleted', target_name: 'İnovasyon' },
    ]);
  });

  it('refuses a loop, and two units of one name under one parent', async () => {
    const { admin, units } = await setUp();
    const update = (body) =>
      admin.call(unitEndpoints.update, { params: { id: units.Works }, body: { version: 1, ...body } });
    await refused(update({ parentUnitId: units.Works }), 'unit_loop');
    await refused(update({ parentUnitId: units.Dock }), 'unit_loop');
    await refused(update({ name: 'OFFİCE' }), 'name_taken');
    await refused(update({ parentUnitId: randomUUID() }), 'invalid');
    const parents = await admin.call(unitEndpoints.list, { query: { outside: units.Depot } });
    expect(parents.items.map(({ name }) => name)).toEqual(['Archive', 'Office', 'Works']);
    expect((await admin.call(unitEndpoints.create, { body: { name: 'Office', parentUnitId: units.Works } })).name).toBe(
      'Office',
    );
  });

  it('says what still uses a unit that cannot be deleted', async () => {
    const { admin, units, edit } = await setUp({ leave: [{ resolver: 'manager', when: { unitId: 'Office' } }] });
    await edit('peer', { unitId: null });
    await edit('ceo', { unitId: null });
    const unused = { people: 0, inactivePeople: 0, subUnits: 0, chains: 0 };
    const uses = { Dock: { people: 2 }, Archive: { inactivePeople: 1 }, Works: { subUnits: 1 }, Office: { chains: 1 } };
    for (const [name, use] of Object.entries(uses)) {
      await refused(admin.call(unitEndpoints.remove, { params: { id: units[name] } }), 'unit_in_use', {
        params: { ...unused, ...use },
      });
    }
  });
});
