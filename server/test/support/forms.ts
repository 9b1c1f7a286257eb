import {
  formEndpoints,
  notificationEndpoints,
  profileEndpoints,
  type DecisionAction,
  type FormView,
} from '@hr-approval/core';

import type { Company, Person } from './company';

type FormRef = Pick<FormView, 'id' | 'version'>;

export function leaveBody(company: Company, startDate: string, endDate = startDate, data: object = {}, submit = true) {
  return {
    formTypeId: company.formTypeIds.leave,
    data: { leaveType: 'annual' as const, startDate, endDate, ...data },
    submit,
  };
}

export function askLeave(company: Company, person: Person, startDate: string, endDate = startDate, data: object = {}) {
  return person.call(formEndpoints.create, { body: leaveBody(company, startDate, endDate, data) });
}

export function raiseCase(company: Company, person: Person, subject: Person, data: object = {}) {
  const incident = {
    incidentDate: '2026-12-01',
    category: 'conduct' as const,
    description: 'Left the line unattended twice.',
  };
  return person.call(formEndpoints.create, {
    body: {
      formTypeId: company.formTypeIds.disciplinary,
      subjectUserId: subject.id,
      data: { ...incident, ...data },
      submit: true,
    },
  });
}

export function tryDecision(person: Person, { id, version }: FormRef, action: DecisionAction, comment?: string) {
  return person.attempt(formEndpoints.decide, { params: { id }, body: { action, comment, version } });
}

export function decideOn(person: Person, { id, version }: FormRef, action: DecisionAction, comment?: string) {
  return person.call(formEndpoints.decide, { params: { id }, body: { action, comment, version } });
}

export async function approveBy(form: FormView, ...people: Person[]) {
  for (const person of people) form = await decideOn(person, form, 'approve');
  return form;
}

export function readForm(person: Person, { id }: { id: string }) {
  return person.call(formEndpoints.get, { params: { id } });
}

export async function canRead(person: Person, { id }: { id: string }) {
  return (await person.attempt(formEndpoints.get, { params: { id } })).ok;
}

export async function inboxOf(person: Person) {
  return (await person.call(formEndpoints.list, { query: { inbox: '1' } })).items;
}

export async function noticeKindsOf(person: Person) {
  return (await person.call(notificationEndpoints.list)).items.map(({ kind }) => kind).reverse();
}

export async function usedDaysOf(person: Person, year: number) {
  return (await person.call(profileEndpoints.me)).balances.find((balance) => balance.year === year)?.annualUsed;
}

export function approverNames(form: FormView) {
  return form.currentApprovers.map(({ displayName }) => displayName);
}
