import { formEndpoints, peopleEndpoints, type PersonEdit } from '@hr-approval/core';

import type { Client } from './client';
import type { Company, Person } from './company';

/** Shorthands for what an administrator and their people do, by people's keys. */
export function acting(company: Company, as = 'admin') {
  const admin: Client = company.people[as]!;
  const id = (key: string) => company.people[key]?.id ?? key;
  const read = (key: string) => admin.call(peopleEndpoints.get, { params: { id: id(key) } });
  let day = 0;
  return {
    id,
    read,
    async edit(key: string, edit: Partial<PersonEdit>) {
      const { version } = await read(key);
      return admin.call(peopleEndpoints.update, { params: { id: id(key) }, body: { version, ...edit } });
    },
    async offboard(key: string, successor?: string) {
      const body = { version: (await read(key)).version, successorId: successor && id(successor) };
      return admin.call(peopleEndpoints.offboard, { params: { id: id(key) }, body });
    },
    async names(query: object = {}) {
      return (await admin.call(peopleEndpoints.list, { query })).items.map(({ displayName }) => displayName);
    },
    /** By default one working day, another each time. */
    askForLeave(person: Person, startDate = `2027-03-0${++day}`, endDate = startDate) {
      const data = { leaveType: 'unpaid' as const, startDate, endDate, halfDay: false, reason: '' };
      return person.call(formEndpoints.create, { body: { formTypeId: company.formTypeIds.leave, data, submit: true } });
    },
    async waitingOn(formId: string) {
      const form = await admin.call(formEndpoints.get, { params: { id: formId } });
      return form.currentApprovers.map(({ displayName }) => displayName);
    },
    audit: () =>
      company.transact(({ db }) =>
        db
          .selectFrom('audit_log')
          .select(['action', 'actor_name', 'target_name', 'before', 'after'])
          .where('action', '<>', 'organisation.created')
          .orderBy('id')
          .execute(),
      ),
  };
}
