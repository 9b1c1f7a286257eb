import { entitlementEndpoints, importEndpoints, importLimits, peopleEndpoints, unitEndpoints } from '@hr-approval/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startTestServer } from './support';
import { fileForm, sharedFile } from './support/files';
import { approveBy, approverNames, askLeave, readForm } from './support/forms';
import { peopleByLogin, runImport, tryImport } from './support/people-import';

let server;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-01-04T09:00:00Z' });
});
afterAll(() => server.close());

const lines = (...rows) => rows.join('\n');
const entitledOf = async ({ people }, { id }) =>
  (await people.admin.call(entitlementEndpoints.ofUser, { params: { id } })).items;
const unitsOf = async ({ people }) =>
  (await people.admin.call(unitEndpoints.list)).items.map(({ parentName, name }) => [parentName, name]);
const auditOf = (company) =>
  company.transact(({ db }) =>
    db
      .selectFrom('audit_log')
      .select(['action', 'target_name', 'reason', 'before', 'after'])
      .orderBy('id')
      .offset(1)
      .execute(),
  );

describe('real files', () => {
  it('imports a company of 107, and changes nothing the second time', async (context) => {
    const file = sharedFile(context, 'people/oracle-hr-structure.csv');
    const company = await server.company();
    expect(await runImport(company, file)).toMatchObject({ rows: 107, created: 107, unitsCreated: 11 });
    const people = await peopleByLogin(company);
    expect(people['100']).toMatchObject({
      managerId: null,
      teamSize: 106,
      email: 'e100@example.com',
      unitName: 'Executive',
    });
    expect(people['104']).toMatchObject({ displayName: 'Employee 104', managerId: people['103'].id, unitName: 'IT' });

    expect(await runImport(company, file)).toMatchObject({ created: 0, updated: 0, unchanged: 107, unitsCreated: 0 });
    expect(await peopleByLogin(company)).toEqual(people);
  });

  it('imports what Turkish Excel saves', async (context) => {
    const company = await server.company();
    await runImport(company, sharedFile(context, 'people/turkish-excel.csv'));
    const people = await peopleByLogin(company);
    expect(people).toMatchObject({
      '0001': { displayName: 'Gül Öztürk', managerId: null, unitName: 'Genel Müdürlük', teamSize: 3 },
      '0007': { managerName: 'Gül Öztürk', unitName: 'Üretim' },
      '0042': { displayName: 'Çağrı Işık', managerName: 'İpek Şahin', unitName: 'Üretim' },
      '0103': { displayName: 'Ömer Ünal', managerName: 'İpek Şahin', unitName: 'Üretim' },
    });
    expect(await unitsOf(company)).toHaveLength(2);
    expect(await entitledOf(company, people['0042'])).toMatchObject([{ year: 2027, annualEntitled: 14.5 }]);
  });
});

describe('updating', () => {
  const staff = {
    boss: { email: 'boss@example.com' },
    next: {},
    ada: { manager: 'boss', unit: 'Depot', email: 'ada@example.com', roles: ['hr'], entitled: 14 },
  };

  it('shows the changes in a dry run, makes exactly those, and audits them', async () => {
    const company = await server.company({ people: staff });
    const file = lines(
      'login,name,manager,unit,entitlement',
      '7,Yeni Kişi,ADA@example.com,Depot,',
      'ADA,Ada,next,Plant > Quality,20',
      'next,Next,,,',
    );
    const before = await peopleByLogin(company);

    const report = await runImport(company, file, { dryRun: '1' });
    expect(report).toMatchObject({
      created: 1,
      updated: 1,
      unchanged: 1,
      newUnits: ['Plant', 'Plant > Quality'],
      year: 2027,
    });
    expect(report.changes[0].fields).toEqual([
      { field: 'manager', from: 'Boss', to: 'Next' },
      { field: 'unit', from: 'Depot', to: 'Quality' },
      { field: 'annualEntitled', from: 14, to: 20 },
    ]);
    expect(await peopleByLogin(company)).toEqual(before);
    expect(await auditOf(company)).toEqual([]);

    expect(await runImport(company, file)).toEqual({ ...report, dryRun: false });
    expect(await peopleByLogin(company)).toMatchObject({
      7: { managerName: 'Ada', signIn: 'none', roles: ['employee'] },
      ada: { managerName: 'Next', version: before.ada.version + 1 },
      next: { teamSize: 2, version: before.next.version },
      boss: { teamSize: 0 },
    });
    expect(await auditOf(company)).toMatchObject([
      { action: 'unit.created', target_name: 'Plant' },
      { action: 'unit.created', target_name: 'Quality' },
      { action: 'user.created', target_name: 'Yeni Kişi', reason: 'people.csv' },
      {
        action: 'user.updated',
        before: { manager: 'Boss', unit: 'Depot' },
        after: { manager: 'Next', unit: 'Quality' },
      },
      { action: 'entitlement.set', before: { annualEntitled: 14 }, after: { annualEntitled: 20 } },
      { action: 'people.imported', after: { created: 1, updated: 1, unchanged: 1, unitsCreated: 2 } },
    ]);
  });

  it('leaves alone what the file lacks; an empty cell clears only a manager or a unit', async () => {
    const company = await server.company({ people: staff });
    const { ada } = await peopleByLogin(company);
    await runImport(company, 'e-posta,ad soyad\nada@example.com,Ada Kaya');
    expect((await peopleByLogin(company)).ada).toEqual({ ...ada, displayName: 'Ada Kaya', version: ada.version + 1 });

    const { changes } = await runImport(company, 'login,name,email,manager,unit,roles,entitlement\nada,,,,,,');
    expect(changes[0].fields.map(({ field, to }) => [field, to])).toEqual([
      ['manager', null],
      ['unit', null],
    ]);
  });

  it("keeps the importing administrator's role, but not another's", async () => {
    const company = await server.company({ people: { other: { roles: ['admin'] } } });
    expect(await runImport(company, 'login,roles\nadmin,hr\nother,employee')).toMatchObject({ keptOwnAdmin: true });
    expect(await peopleByLogin(company)).toMatchObject({
      admin: { roles: ['employee', 'hr', 'admin'] },
      other: { roles: ['employee'] },
    });
  });

  it('lets two people swap places and addresses, with thousands of rows between them', async () => {
    const company = await server.company({ people: staff });
    const between = Array.from({ length: 2100 }, (_, n) => `p${n},Z ${n},,p${n + 1}`);
    await runImport(
      company,
      lines(
        'login,name,email,manager',
        'boss,,ada@example.com,ada',
        ...between,
        'p2100,Z,,boss',
        'ada,,boss@example.com,',
      ),
    );
    expect(await peopleByLogin(company)).toMatchObject({
      ada: { email: 'boss@example.com', teamSize: 2102 },
      boss: { email: 'ada@example.com', managerName: 'Ada' },
    });
  });

  it('places units the same way whatever the order of the rows', async () => {
    const rows = ['1,A,KALİTE', '2,B,Üretim > Kalite', '3,C,Fabrika > Üretim', '4,D,Fabrika.'];
    for (const order of [rows, rows.toReversed()]) {
      const company = await server.company();
      await runImport(company, lines('login,name,unit', ...order));
      expect(await unitsOf(company)).toEqual([
        [null, 'Fabrika'],
        ['Üretim', 'Kalite'],
        ['Fabrika', 'Üretim'],
      ]);
    }
  });

  it('re-routes forms as a single edit does, and moves those of a former manager only when asked', async () => {
    const company = await server.company({
      people: { boss: {}, next: {}, hr: { roles: ['hr'] }, a: { manager: 'boss' }, b: { manager: 'boss' }, c: {} },
    });
    const { a, b, c } = company.people;
    const forms = await Promise.all(
      [a, b, c].map((person) => askLeave(company, person, '2027-03-01', '2027-03-01', { leaveType: 'sick' })),
    );
    expect(await runImport(company, 'login,manager\na,next')).toMatchObject({ formsOnOldManagers: 1 });
    await runImport(company, 'login,manager\nb,next', { moveForms: '1' });
    await runImport(company, 'login,name,roles\nhr,,employee\n9,New Officer,hr');

    const waiting = await Promise.all(
      forms.map(async (form) => approverNames(await readForm(company.people.admin, form))),
    );
    expect(waiting).toEqual([['Boss'], ['Next'], ['New Officer']]);
  });

  it('adds people who can then be invited, and answers a repeat with its first report', async () => {
    const company = await server.company();
    const once = () => runImport(company, 'login,name\n0042,Çağrı', { idempotencyKey: 'key' });
    expect([await once(), await once()]).toMatchObject([{ created: 1 }, { created: 1 }]);
    const { id } = (await peopleByLogin(company))['0042'];
    expect(await company.people.admin.call(peopleEndpoints.invite, { params: { id } })).toMatchObject({
      signIn: 'invited',
      invitationUrl: expect.stringContaining('https://'),
    });
  });
});

describe('refusing', () => {
  it('names every bad row, and imports none of the good ones', async () => {
    const company = await server.company({
      people: {
        top: { email: 'top@example.com', unit: 'North/Stores' },
        mid: { manager: 'top', unit: 'South' },
        low: { manager: 'mid' },
        gone: { active: false },
        used: { entitled: 14, email: 'used@example.com' },
        zeros: { login: '0042' },
        hr: { roles: ['hr'], email: 'hr@example.com' },
      },
    });
    const { admin, used, hr } = company.people;
    await approveBy(await askLeave(company, used, '2027-03-01', '2027-03-05'), hr);
    await admin.call(unitEndpoints.create, { body: { name: 'Stores', parentUnitId: company.units.South } });
    const before = await peopleByLogin(company);
    const cases = [
      ['1,Good,one@example.com,top,New unit,,14'],
      ['1,Twice,,,,,', 'login_repeated', '1', '2'],
      [',No login,,,,,', 'login_missing', 'No login'],
      ['42,Lost zeros,,,,,', 'login_zeros', '42', '0042'],
      ['1.23E+11,Rounded,,,,,', 'login_rounded', '1.23E+11'],
      ['2,,,,,,', 'name_missing', '2'],
      ['3,C,not an address,,,,', 'email_invalid', 'not an address'],
      ['4,D,ONE@example.com,,,,', 'email_repeated', 'ONE@example.com', '2'],
      ['5,E,hr@example.com,,,,', 'email_taken', 'hr@example.com', 'Hr'],
      ['6,F,,nobody,,,', 'manager_unknown', 'nobody'],
      ['7,G,,gone,,,', 'manager_inactive', 'gone'],
      ['8,H,,8,,,', 'manager_loop', '8'],
      ['top,,,low,Stores,,', 'manager_loop', 'low'],
      ['9,I,,,Stores,,', 'unit_ambiguous', 'Stores', 'North > Stores; South > Stores'],
      ['10,J,,,North > > X,,', 'unit_invalid', 'North > > X'],
      ['11,K,,,,boss,', 'role_unknown', 'boss'],
      ['12,L,,,,,-3', 'days_invalid', '-3'],
      ['used,,,,,,4.5', 'below_used', '4.5', '5'],
    ];
    const file = lines('login,name,email,manager,unit,roles,entitlement', ...cases.map(([row]) => row));
    const badRows = cases.flatMap(([, code, value, other], index) =>
      code ? { row: index + 2, code, value, other } : [],
    );

    expect((await runImport(company, file, { dryRun: '1' })).badRows).toEqual(badRows);
    const { problem } = await tryImport(company, file);
    expect(problem).toMatchObject({ status: 422, code: 'import_failed', params: { report: { badRowCount: 17 } } });
    expect(problem.detail).toContain('row 3: login_repeated "1"');
    expect(await peopleByLogin(company)).toEqual(before);
    expect(await unitsOf(company)).toHaveLength(4);
  });

  it('lets only one of two racing imports close a loop', async () => {
    const company = await server.company({ people: { a: {}, b: {} } });
    const outcomes = await Promise.all(['a,b', 'b,a'].map((row) => tryImport(company, `login,manager\n${row}`)));
    expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it('refuses a file past the limit, bad columns and anyone but an administrator', async () => {
    const company = await server.company({ people: { hr: { roles: ['hr'] } } });
    expect((await tryImport(company, Buffer.alloc(importLimits.bytes + 1, 'a'))).problem).toMatchObject({
      code: 'file_too_large',
      params: { megabytes: 25 },
    });
    expect((await tryImport(company, 'login\n1', { columns: { salary: 'x' } })).problem.fields).toMatchObject([
      { field: 'columns' },
    ]);
    expect(
      (await company.people.hr.attempt(importEndpoints.people, { form: fileForm('login\n1', 'a.csv') })).status,
    ).toBe(403);
  });
});

it('keeps the days that were carried in when the same list is imported again', async () => {
  const company = await server.company({ people: { ada: { entitled: { 2026: 14 } } } });
  const { admin, ada } = company.people;
  await admin.call(entitlementEndpoints.open, { params: { year: 2027 }, body: { carryForward: true, carryLimit: 5 } });
  expect(await runImport(company, lines('login,entitlement', 'ada,14'))).toMatchObject({ updated: 0 });
  await runImport(company, lines('login,entitlement', 'ada,20'));
  expect((await entitledOf(company, ada))[0]).toMatchObject({ base: 20, carriedIn: 5, annualEntitled: 25 });
});
