import { importEndpoints, peopleEndpoints, type ImportColumns } from '@hr-approval/core';

import type { Company } from './company';
import { fileForm } from './files';

interface ImportCall {
  dryRun?: '1';
  moveForms?: '1';
  columns?: ImportColumns;
  idempotencyKey?: string;
}

export function tryImport(
  company: Company,
  file: string | Uint8Array,
  { columns, idempotencyKey, ...query }: ImportCall = {},
) {
  const form = fileForm(file, 'people.csv', columns && { columns: JSON.stringify(columns) });
  return company.people.admin!.attempt(importEndpoints.people, { query, form, idempotencyKey });
}

export async function runImport(company: Company, file: string | Uint8Array, options?: ImportCall) {
  const { result, problem } = await tryImport(company, file, options);
  if (!result) throw new Error(problem?.detail);
  return result;
}

export async function peopleByLogin(company: Company) {
  const { items } = await company.people.admin!.call(peopleEndpoints.list, { query: { limit: 200 } });
  return Object.fromEntries(items.map((person) => [person.login, person]));
}
