import { moveLimit, peopleEndpoints, type Person } from '@hr-approval/core';
import { useState } from 'react';

import { callApi } from '@/lib/api';

export interface PeopleSelection {
  /** As they were when chosen. They stay chosen through other searches. */
  people: Person[];
  full: boolean;
  has(person: Person): boolean;
  add(people: Person[]): void;
  toggle(person: Person): void;
  clear(): void;
  reload(): Promise<void>;
}

export function usePeopleSelection(): PeopleSelection {
  const [people, setPeople] = useState<Person[]>([]);
  const has = (person: Person): boolean => people.some(({ id }) => id === person.id);
  const add = (more: Person[]): void => setPeople([...people, ...more.filter((one) => !has(one))].slice(0, moveLimit));
  const readAgain = (person: Person): Promise<Person> =>
    callApi(peopleEndpoints.get, { params: { id: person.id } }).catch(() => person);
  return {
    people,
    full: people.length === moveLimit,
    has,
    add,
    toggle: (person) => (has(person) ? setPeople(people.filter(({ id }) => id !== person.id)) : add([person])),
    clear: () => setPeople([]),
    reload: async () => setPeople(await Promise.all(people.map(readAgain))),
  };
}
