import { type Language, type LeaveType, leaveTypes } from '@hr-approval/core';
import { stringify } from 'csv-stringify/sync';

import type { MonthOfLeave } from './queries';

interface Headings {
  person: string[];
  types: Record<LeaveType, string>;
  days: [working: string, calendar: string];
  pending: string;
}

const headings: Record<Language, Headings> = {
  tr: {
    person: ['Sicil No', 'Adı Soyadı', 'Birim'],
    types: { annual: 'Yıllık İzin', sick: 'Hastalık İzni', unpaid: 'Ücretsiz İzin', excuse: 'Mazeret İzni' },
    days: ['İş Günü', 'Takvim Günü'],
    pending: 'Onay Bekleyen Form',
  },
  en: {
    person: ['Login', 'Name', 'Unit'],
    types: { annual: 'Annual', sick: 'Sick', unpaid: 'Unpaid', excuse: 'Excuse' },
    days: ['working days', 'calendar days'],
    pending: 'Pending forms',
  },
};

/** Excel would turn 0042 into 42, 3-12 into a date, and a long number into 1,23E+11. */
function wouldExcelAlter(text: string): boolean {
  return /^\d[\d.,:/\-eE ]*$/.test(text) && !/^[1-9]\d{0,10}$/.test(text);
}

/** As Turkish Excel expects it: UTF-8 with a byte order mark, semicolons and decimal commas. */
export function payrollCsv(people: MonthOfLeave[], language: Language): string {
  const { person, types, days, pending } = headings[language];
  const headingRow = [
    ...person,
    ...leaveTypes.flatMap((type) => days.map((kind) => `${types[type]} (${kind})`)),
    pending,
  ];
  const rows = people.map(({ login, displayName, unitName, days, pendingForms }) => [
    login,
    displayName,
    unitName,
    ...leaveTypes.flatMap((type) => [days[type]?.working ?? 0, days[type]?.calendar ?? 0]),
    pendingForms,
  ]);
  return stringify([headingRow, ...rows], {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: {
      number: (value) => String(value).replace('.', ','),
      // The only formula that is ever written, and it holds nothing but digits and their punctuation.
      string: (value) => (wouldExcelAlter(value) ? { value: `="${value}"`, escape_formulas: false } : value),
    },
  });
}
