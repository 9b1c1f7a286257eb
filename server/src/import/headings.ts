import { type ImportColumns, type ImportField, importFields, type ImportLayout, searchKey } from '@hr-approval/core';

import { importFailed } from './failure';
import { titleRowLimit } from './table';

/** Case, accents, spaces, punctuation and a note in brackets are ignored. */
function headingKey(heading: string): string {
  return searchKey(heading.slice(0, 300))
    .replace(/\([^()]*\)/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const keysOf = (names: string): string[] => names.split(',').map(headingKey);
const combined = (owners: string[], kinds: string[]): string[] =>
  kinds.flatMap((kind) => owners.map((owner) => owner + kind));

const person = keysOf('employee, staff, personnel, personel, çalışan, user, kullanıcı, emp');
const manager = keysOf(`manager, line manager, direct manager, supervisor, reports to, yönetici, yöneticisi, amir,
  amiri, müdür, müdürü, bağlı olduğu yönetici, üst yönetici`);
const number = keysOf('login, sicil no, sicil numarası, sicil, sicili, number, no, numarası, id, code, kodu');
const email = keysOf('email, email address, mail, e-posta, e-posta adresi, e-postası, mail adresi');
const bareName = keysOf('name, isim, ad, adı');
const wholeName = keysOf('display name, full name, name surname, ad soyad, adı soyadı, adı ve soyadı, isim soyisim');

/** When a file has several headings for one field, the earliest here wins. */
const usualHeadings: Record<ImportField, string[]> = {
  login: [
    ...keysOf('login, sicil no, sicil numarası, sicil'),
    ...combined(person, number),
    ...keysOf('username, kullanıcı adı, id'),
  ],
  email: [...email, ...combined([...keysOf('work, iş, kurumsal'), ...person], email)],
  displayName: [...wholeName, ...combined(person, [...wholeName, ...bareName]), ...bareName],
  firstName: [...keysOf('first name, given name, forename'), ...bareName, ...combined(person, bareName)],
  lastName: combined(['', ...person], keysOf('last name, surname, family name, soyad, soyadı, soyisim')),
  manager: combined(manager, [...number, ...keysOf('employee number, employee id'), ...email, '']),
  unit: combined(
    keysOf('unit, birim, birimi, department, dept, departman, departmanı, bölüm, bölümü'),
    keysOf('name, adı,'),
  ),
  roles: keysOf('roles, roller, rolleri, rolü, rol, role'),
  annualEntitled: keysOf(`annual entitled, annual entitlement, annual leave entitlement, leave entitlement, entitlement,
    annual leave days, annual leave, yıllık izin hakkı, izin hakkı, yıllık izin günü, yıllık izin`),
};
const allUsualHeadings = new Set(Object.values(usualHeadings).flat());

/** The row that names the most fields; failing that, the fullest. Of equals, the first. */
export function findHeadingRow(rows: string[][], chosen: ImportColumns): { index: number; score: number } {
  const chosenKeys = Object.values(chosen).flatMap((heading) => (heading ? [headingKey(heading)] : []));
  let best = { index: 0, score: -1 };
  for (const [index, cells] of rows.slice(0, titleRowLimit).entries()) {
    const keys = [...new Set(cells.map(headingKey))].filter(Boolean);
    const known = keys.filter((key) => allUsualHeadings.has(key) || chosenKeys.includes(key)).length;
    const score = known + keys.length / (keys.length + 1);
    if (score > best.score) best = { index, score };
  }
  return best;
}

export type ColumnIndexes = Partial<Record<ImportField, number>>;

function chosenColumns(cells: string[], chosen: ImportColumns, layout: ImportLayout): ColumnIndexes {
  const indexes: ColumnIndexes = {};
  for (const field of importFields) {
    const heading = chosen[field];
    if (!heading) continue;
    const index = cells.includes(heading) ? cells.indexOf(heading) : cells.map(headingKey).indexOf(headingKey(heading));
    if (index < 0 || !cells[index]) throw importFailed({ reason: 'heading_not_found', value: heading, layout });
    indexes[field] = index;
  }
  return indexes;
}

export function matchColumns(cells: string[], chosen: ImportColumns): { indexes: ColumnIndexes; layout: ImportLayout } {
  const layout: ImportLayout = { headings: [...new Set(cells.filter(Boolean))], columns: {} };
  const indexes = chosenColumns(cells, chosen, layout);
  const keys = cells.map(headingKey);
  const isFree = (key: string): boolean => keys.includes(key) && !Object.values(indexes).includes(keys.indexOf(key));
  const match = (field: ImportField): void => {
    const key = field in chosen ? undefined : usualHeadings[field].find(isFree);
    if (key) indexes[field] = keys.indexOf(key);
  };

  // Beside a surname, "Name" and "Adı" are the first name; without one they are the whole name.
  for (const field of importFields) if (field !== 'displayName' && field !== 'firstName') match(field);
  if (indexes.lastName !== undefined) match('firstName');
  match('displayName');
  if (indexes.displayName === undefined) match('firstName');
  if (indexes.displayName !== undefined) {
    const unused = chosen.displayName || !(chosen.firstName || chosen.lastName);
    for (const field of unused ? (['firstName', 'lastName'] as const) : (['displayName'] as const))
      delete indexes[field];
  }

  for (const field of importFields) {
    const index = indexes[field];
    if (index !== undefined) layout.columns[field] = cells[index];
  }
  for (const [field, index] of Object.entries(indexes)) {
    // "İzin Hakkı (2026)" beside "İzin Hakkı (2027)" is ambiguous until one is chosen.
    const names = field in chosen ? cells : keys;
    if (names.filter((name) => name === names[index]).length > 1)
      throw importFailed({ reason: 'heading_repeated', value: cells[index], layout });
  }
  if (indexes.login === undefined && indexes.email === undefined)
    throw importFailed({ reason: 'no_login_column', layout });
  return { indexes, layout };
}
