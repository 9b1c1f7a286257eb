import { type BadRow, type ImportColumns, type ImportLayout, importLimits, searchKey } from '@hr-approval/core';
import { fileTypeFromBuffer } from 'file-type';

import { cleanCell, type PersonRow, readPerson } from './cells';
import { readCsv } from './csv-file';
import { importFailed } from './failure';
import { findHeadingRow, matchColumns } from './headings';
import { forEachPolitely, isFilled, type Table, titleRowLimit } from './table';
import { readXlsx } from './xlsx-file';

export interface PeopleFile {
  layout: ImportLayout;
  sheet: string | null;
  rowCount: number;
  people: PersonRow[];
  /** The faults that show without looking at the organisation. */
  badRows: BadRow[];
}

async function readTable(bytes: Uint8Array, columns: ImportColumns): Promise<Table> {
  // The first bytes are enough to tell a ZIP, which a workbook is, from the other things that people send.
  const kind = (await fileTypeFromBuffer(bytes.subarray(0, 8)))?.ext;
  if (kind === 'zip') return readXlsx(bytes, columns);
  if (kind === 'cfb' || kind === 'pdf') throw importFailed({ reason: 'unreadable' });
  return readCsv(bytes, columns);
}

/** A closing line such as "Toplam;;;;74,5", which has figures but no second piece of text. */
function isTotal(cells: string[]): boolean {
  const [label = '', ...rest] = cells.filter(Boolean);
  return /^(grand |genel )?(total|toplam)\b/.test(searchKey(label)) && !rest.some((cell) => /\p{L}/u.test(cell));
}

export async function readPeopleFile(bytes: Uint8Array, columns: ImportColumns): Promise<PeopleFile> {
  const { rows, sheet, cellsCanSlip } = await readTable(bytes, columns);
  const top = rows.slice(0, titleRowLimit).map(({ cells }) => cells.map(cleanCell));
  const { index } = findHeadingRow(top, columns);
  const headings = top[index];
  if (!headings) throw importFailed({ reason: 'no_people' });
  const { indexes, layout } = matchColumns(headings, columns);

  const used = Object.values(indexes);
  // Printed reports repeat their headings on every page.
  const isHeadings = (cells: string[]): boolean => used.every((at) => cleanCell(cells[at] ?? '') === headings[at]);
  const saysSomething = (cells: string[]): boolean => used.some((at) => cells[at]?.trim());
  const body = rows
    .slice(index + 1)
    .filter(({ cells }) => saysSomething(cells) && !isTotal(cells) && !isHeadings(cells));
  if (body.length === 0) throw importFailed({ reason: 'no_people' });
  if (body.length > importLimits.rows) throw importFailed({ reason: 'too_many_rows' });

  const people: PersonRow[] = [];
  const badRows: BadRow[] = [];
  const width = headings.length;
  await forEachPolitely(body, (row) => {
    const extra = row.cells.slice(width);
    if (cellsCanSlip && isFilled(extra)) badRows.push({ row: row.number, code: 'extra_cells', value: extra.join(' ') });
    const person = readPerson(row, indexes, badRows);
    if (person) people.push(person);
  });
  return { layout, sheet, rowCount: body.length, people, badRows };
}
