import { setImmediate } from 'node:timers/promises';

import { importLimits } from '@hr-approval/core';

import { importFailed } from './failure';

/** A row that holds something, with the number that a spreadsheet shows beside it. */
export interface TableRow {
  number: number;
  cells: string[];
}

export interface Table {
  rows: TableRow[];
  sheet: string | null;
  /** In CSV, a cell beyond the headings means that a separator has split a value. In a workbook it is a note. */
  cellsCanSlip: boolean;
}

/** How many rows with something in them are searched for the headings. */
export const titleRowLimit = 50;

/** Where a worksheet ends. */
export const lastRowNumber = 1_048_576;

export function requireRowLimit(filledRows: number, rowNumber: number): void {
  if (filledRows > importLimits.rows + titleRowLimit || rowNumber > lastRowNumber)
    throw importFailed({ reason: 'too_many_rows' });
}

export function isFilled(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

/** Visits every item, letting other requests run in between, since a large file takes seconds. */
export async function forEachPolitely<T>(items: Iterable<T>, visit: (item: T) => void): Promise<void> {
  let visited = 0;
  for (const item of items) {
    visit(item);
    if (++visited % 2000 === 0) await setImmediate();
  }
}
