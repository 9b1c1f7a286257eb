import { peopleEndpoints, type PersonEdit } from '@hr-approval/core';

import type { Company, Person } from './company';
import { approverNames, askLeave, readForm } from './forms';

/** Shorthands for what an administrator and their people do, by people's keys. */
export function acting(company: Company, as = 'admin') {
  const admin = company.people[as]!;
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
    askForLeave: (person: Person, startDate = `2027-03-0${++day}`, endDate = startDate) =>
      askLeave(company, person, startDate, endDate, { leaveType: 'unpaid' }),
    waitingOn: async (id: string) => approverNames(await readForm(admin, { id })),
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
