import {
  type BadRow,
  type BadRowCode,
  entitledDaysSchema,
  type ImportField,
  newPersonSchema,
  type Role,
  searchKey,
  storedRoles,
} from '@hr-approval/core';

import type { ColumnIndexes } from './headings';
import type { TableRow } from './table';

/** What one row asks for. A field that is undefined stays as it is; null clears it. */
export interface PersonRow {
  row: number;
  /** Absent when the person is known by their e-mail address alone. */
  login?: string;
  email?: string;
  displayName?: string;
  /** A login or an e-mail address. */
  manager?: string | null;
  unit?: string | null;
  roles?: Role[];
  annualEntitled?: number;
}

/** The text as it is meant: no invisible characters, no marks that guard zeros from Excel, and 12 for 12.0. */
export function cleanCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(\d+)$|^(\d+)[.,]0$/, '$1$2$3');
}

const nothing = /^([-–—]*|null|none|n\/a|yok)$/i;
const spreadsheetError = /^#(N\/A|YOK|[\p{L}/0]+[!?])$/u;
const roundedNumber = /^\d([.,]\d+)?E\+\d+$/i;
const dayCount = /^(\d+(?:[.,]\d+)?|[.,]\d+) ?(?:gun|is gunu|days?)?$/;

const roleNames: Record<Role, string[]> = {
  employee: ['employee', 'calisan', 'personel'],
  // "Yönetici" is a manager in an HR office, so it never grants administration.
  approver: ['approver', 'manager', 'onaylayan', 'onayci', 'onaylayici', 'yonetici'],
  hr: ['hr', 'human resources', 'ik', 'insan kaynaklari'],
  admin: ['admin', 'administrator', 'sistem yoneticisi'],
};
const rolesByName = new Map(
  Object.entries(roleNames).flatMap(([role, names]) => names.map((name) => [name, role as Role] as const)),
);

function rolesIn(text: string): Role[] | null {
  const names = searchKey(text)
    .split(/[,;|/+]/)
    .map((name) => name.trim())
    .flatMap((name) => (rolesByName.has(name) ? [name] : name.split(' ').filter(Boolean)));
  const granted = names.flatMap((name) => rolesByName.get(name) ?? []);
  return granted.length === names.length ? storedRoles(granted) : null;
}

function daysIn(text: string): number | null {
  const digits = dayCount.exec(searchKey(text))?.[1];
  return entitledDaysSchema.safeParse(Number(digits?.replace(',', '.'))).data ?? null;
}

/** Reads one row, and adds what is wrong with it to `badRows`. Null when it does not even say whom it is about. */
export function readPerson({ number, cells }: TableRow, indexes: ColumnIndexes, badRows: BadRow[]): PersonRow | null {
  const refuse = (code: BadRowCode, value: string): undefined => void badRows.push({ row: number, code, value });
  /** Undefined without such a column, and empty for an empty cell. */
  const text = (field: ImportField): string | undefined => {
    const index = indexes[field];
    if (index === undefined) return undefined;
    const value = cleanCell(cells[index] ?? '');
    if (spreadsheetError.test(value)) return refuse('spreadsheet_error', value);
    return nothing.test(value) && field !== 'firstName' && field !== 'lastName' ? '' : value;
  };
  const checked = <T>(value: string | undefined, code: BadRowCode, read: (text: string) => T | null | undefined) =>
    value ? (read(value) ?? refuse(code, value)) : undefined;
  const clearable = (field: ImportField): string | null | undefined => {
    const value = text(field);
    return value === '' ? null : value;
  };

  const faultsBefore = badRows.length;
  const { shape } = newPersonSchema;
  const login = checked(text('login'), 'login_invalid', (value) => shape.login.safeParse(value).data);
  if (login && roundedNumber.test(login)) refuse('login_rounded', login);
  const email = checked(text('email'), 'email_invalid', (value) => shape.email.safeParse(value).data);
  const name = text('displayName') ?? [text('firstName'), text('lastName')].filter(Boolean).join(' ');
  if (!login && !email) return badRows.length > faultsBefore ? null : (refuse('login_missing', name) ?? null);
  return {
    row: number,
    login,
    email,
    displayName: checked(name, 'name_invalid', (value) => shape.displayName.safeParse(value).data),
    manager: clearable('manager'),
    unit: clearable('unit'),
    roles: checked(text('roles'), 'role_unknown', rolesIn),
    annualEntitled: checked(text('annualEntitled'), 'days_invalid', daysIn),
  };
}
