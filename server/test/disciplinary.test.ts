import { attachmentEndpoints, formEndpoints, peopleEndpoints, profileEndpoints } from '@hr-approval/core';
import { afterAll, describe, expect, test } from 'vitest';

import { viewForm } from '../src/forms/decision-service';
import {
  approverNames,
  askLeave,
  canRead,
  decideOn,
  noticeKindsOf,
  raiseCase,
  readForm,
  startTestServer,
  tryDecision,
} from './support';
import { answer, requestsAbout, uploadOf } from './support/route-walk';

const server = await startTestServer({ now: '2027-03-01T09:00:00Z' });
afterAll(() => server.close());

const secrets = { description: 'ALLEGATION about the night shift', comment: 'DELIBERATION', file: 'EVIDENCE.pdf' };

async function firm() {
  const company = await server.company({
    people: {
      boss: { unit: 'Plant' },
      subject: { manager: 'boss', unit: 'Plant', roles: ['hr', 'admin'], entitled: 10 },
      junior: { manager: 'subject', entitled: 10 },
      hr: { roles: ['hr'] },
      other: {},
    },
  });
  return { company, ...company.people };
}

async function edit(admin, person, changes) {
  const { version } = await admin.call(peopleEndpoints.get, { params: { id: person.id } });
  return admin.call(peopleEndpoints.update, { params: { id: person.id }, body: { ...changes, version } });
}

describe('starting a disciplinary form', () => {
  test('is for approvers, about anyone under them, for a past incident', async () => {
    const { company, boss, junior, other } = await firm();
    const kinds = async (person) => (await person.call(formEndpoints.formTypes)).items.map(({ kind }) => kind);
    expect([await kinds(boss), await kinds(other)]).toEqual([['leave', 'disciplinary'], ['leave']]);
    await expect(raiseCase(company, other, junior)).rejects.toMatchObject({ code: 'not_allowed' });
    await expect(raiseCase(company, boss, other)).rejects.toMatchObject({ code: 'not_a_report' });
    await expect(raiseCase(company, boss, boss)).rejects.toMatchObject({ code: 'not_a_report' });
    await expect(raiseCase(company, boss, junior, { incidentDate: '2027-03-02' })).rejects.toMatchObject({
      code: 'future_incident',
    });
    await expect(raiseCase(company, boss, junior, { description: 'Too short' })).rejects.toMatchObject({
      code: 'invalid',
    });
    expect(approverNames(await raiseCase(company, boss, junior))).toEqual(['Hr', 'Subject']);
  });

  test('fixes its subject, and keeps it out of bulk approval', async () => {
    const { company, boss, junior, subject, hr } = await firm();
    const form = await raiseCase(company, boss, junior);
    const bulk = await hr.call(formEndpoints.decideMany, {
      body: { items: [{ formId: form.id, action: 'approve', version: form.version }] },
    });
    expect(bulk.items[0].problem?.code).toBe('not_allowed');
    const { id, version, data } = await decideOn(hr, form, 'return', 'Dates?');
    const swap = await boss.attempt(formEndpoints.update, {
      params: { id },
      body: { data, version, subjectUserId: subject.id },
    });
    expect(swap.problem?.fields).toMatchObject([{ field: 'subjectUserId' }]);
  });
});

test('a subject who is HR and an administrator learns nothing from any route until approval, and little after', async () => {
  const { company, boss, subject, junior, hr, admin, other } = await firm();
  const ordinary = await askLeave(company, junior, '2027-04-05');
  const ids = {
    users: [boss.id, hr.id, subject.id],
    units: [company.units.Plant],
    'form-types': Object.values(company.formTypeIds),
  };
  const reading = server.endpoints.filter(({ method, mode }) => method === 'GET' || mode === 'read');
  const aboutOneForm = server.endpoints.filter(({ path }) => /^\/(forms|attachments)\/:id|^\/decisions/.test(path));

  async function walk(endpoints, formId: string, attachmentId: string) {
    const known = { ids: { ...ids, forms: [formId], attachments: [attachmentId] } };
    const answers: Record<string, string> = {};
    for (const endpoint of endpoints) {
      const inputs = [true, false].flatMap((withOptional) => requestsAbout(known, endpoint, withOptional));
      const lists =
        endpoint === formEndpoints.list
          ? ['inbox', 'mine', 'decided', 'all'].map((list) => ({ query: { [list]: '1' } }))
          : [];
      for (const [index, input] of [...inputs, ...lists].entries()) {
        const { status, text } = await answer(subject, endpoint, input);
        answers[`${endpoint.method} ${endpoint.path} #${index}`] = `${status} ${text.replaceAll(formId, 'FORM')}`;
      }
    }
    return answers;
  }
  // Exporting the payroll file is audited, so the subject's own walk would show up in the log.
  const comparable = reading.filter(({ path }) => !path.startsWith('/admin/exports'));
  const unknown = crypto.randomUUID();
  const withoutCase = [await walk(comparable, ordinary.id, unknown), await walk(aboutOneForm, unknown, unknown)];
  expect(Object.values(withoutCase[0]).filter((reply) => reply.startsWith('200')).length).toBeGreaterThan(40);

  const data = { incidentDate: '2027-02-01', category: 'conduct' as const, description: secrets.description };
  const draft = await boss.call(formEndpoints.create, {
    body: { formTypeId: company.formTypeIds.disciplinary, subjectUserId: subject.id, data },
  });
  const file = await boss.call(attachmentEndpoints.upload, {
    params: { id: draft.id },
    form: uploadOf(undefined, secrets.file),
  });
  let form = await readForm(boss, draft);
  const reassign = () =>
    admin.call(formEndpoints.reassign, {
      params: { id: form.id },
      body: { userId: other.id, comment: secrets.comment, version: form.version },
    });
  for (const step of [
    () => decideOn(boss, form, 'submit'),
    () => decideOn(hr, form, 'return', secrets.comment),
    () => decideOn(boss, form, 'resubmit'),
    reassign,
  ]) {
    form = await step();
    expect([await walk(comparable, ordinary.id, unknown), await walk(aboutOneForm, form.id, file.id)]).toEqual(
      withoutCase,
    );
  }

  await decideOn(other, form, 'approve', secrets.comment);
  const everything = JSON.stringify(await walk([...reading, ...aboutOneForm], form.id, file.id));
  expect(everything).toContain(secrets.description);
  expect(everything).not.toMatch(/DELIBERATION|EVIDENCE|%PDF/);
  const seen = await readForm(subject, form);
  expect(seen).toMatchObject({
    status: 'approved',
    limited: true,
    data,
    requesterId: null,
    timeline: [],
    attachments: [],
    allowedActions: [],
  });
  expect((await tryDecision(subject, seen, 'approve')).status).toBe(403);
  expect(await noticeKindsOf(subject)).toEqual(['waiting', 'about_you']);
  expect((await subject.call(formEndpoints.list, { query: { all: '1', q: 'boss' } })).items).toEqual([]);
});

test('the subjects on offer are the whole subtree, found by any words of a name but not by login', async () => {
  const { people } = await server.company({
    people: {
      boss: {},
      lead: { name: 'Ayla Nur Işık', login: 'x1001', manager: 'boss' },
      junior: { manager: 'lead' },
      other: { name: 'Ayla Işık' },
    },
  });
  const offered = async (query) => {
    const { items } = await people.boss.call(profileEndpoints.colleagues, { query: { reports: '1', ...query } });
    return items.map(({ displayName }) => displayName);
  };
  expect(await offered({})).toEqual(['Ayla Nur Işık', 'Junior']);
  expect(await offered({ q: 'isik ayla' })).toEqual(['Ayla Nur Işık']);
  expect(await offered({ q: 'x1001' })).toEqual([]);
});

test('accounts that the subject promotes or resets, and those that they promote in turn, are outsiders', async () => {
  const { company, boss, subject, junior, hr, other, admin } = await firm();
  const form = await raiseCase(company, boss, subject);
  await edit(subject, junior, { roles: ['hr', 'admin'] });
  await edit(junior, other, { roles: ['hr', 'admin'] });
  expect([await canRead(junior, form), await canRead(other, form), approverNames(await readForm(boss, form))]).toEqual([
    false,
    false,
    ['Hr'],
  ]);

  await subject.call(peopleEndpoints.resetSignIn, { params: { id: hr.id } });
  expect(approverNames(await readForm(boss, form))).toEqual(['Admin']);
  await expect(hr.transact((scope) => viewForm(scope, form.id))).rejects.toThrow('no such form');

  await subject.call(peopleEndpoints.resetSignIn, { params: { id: admin.id } });
  expect(await readForm(boss, form)).toMatchObject({ status: 'pending', flags: ['needs_approver'] });
  expect(await noticeKindsOf(boss)).toEqual(['needs_approver']);
});
