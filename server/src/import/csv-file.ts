import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import type { ImportColumns } from '@hr-approval/core';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';

import { importFailed } from './failure';
import { findHeadingRow } from './headings';
import { isFilled, requireRowLimit, type Table, type TableRow } from './table';

const delimiters = [';', ',', '\t', '|'];
const chunkBytes = 64 * 1024;
const layout: Options = { record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, trim: true };

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw importFailed({ reason: 'not_utf8' });
  }
}

/** The separator under which the best row of headings appears. */
function chooseDelimiter(text: string, columns: ImportColumns): { delimiter: string; width: number } {
  const trials = delimiters.map((delimiter) => {
    const options = { ...layout, delimiter, relax_quotes: true, skip_records_with_error: true };
    const rows = parseAtOnce(text.slice(0, chunkBytes), options).filter(isFilled);
    const { index, score } = findHeadingRow(rows, columns);
    return { delimiter, score, width: rows[index]?.length ?? 1 };
  });
  return trials.reduce((best, trial) => (trial.score > best.score ? trial : best));
}

async function* chunksOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += chunkBytes) {
    yield bytes.subarray(start, start + chunkBytes);
    await setImmediate();
  }
}

/** The first line is not the file's own, and is row 0. */
async function parseRows(bytes: Buffer, options: Options): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let number = -1;
  try {
    for await (const cells of Readable.from(chunksOf(bytes)).pipe(parse(options)) as AsyncIterable<string[]>) {
      number++;
      if (isFilled(cells)) rows.push({ number, cells });
      requireRowLimit(rows.length, number);
    }
    return rows;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // A quote inside a bare cell (Ali "Can" Kaya) is harmless. One that opens a cell can swallow the rows after it.
    if (error.code === 'INVALID_OPENING_QUOTE') return parseRows(bytes, { ...options, relax_quotes: true });
    throw importFailed({ reason: 'bad_quotes', value: String(error.records) });
  }
}

export async function readCsv(bytes: Uint8Array, columns: ImportColumns): Promise<Table> {
  const text = decode(bytes);
  if (text.includes('\0')) throw importFailed({ reason: 'not_utf8' });
  const { delimiter, width } = chooseDelimiter(text, columns);
  // The parser is several times slower on rows that differ in width from its first, as all do under a title.
  const rows = await parseRows(Buffer.from(`${delimiter.repeat(width - 1)}\n${text}`), { ...layout, delimiter });
  return { rows, sheet: null, cellsCanSlip: true };
}
