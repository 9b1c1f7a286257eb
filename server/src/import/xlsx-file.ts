import { type ImportColumns, Refusal } from '@hr-approval/core';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';

import { importFailed } from './failure';
import { findHeadingRow } from './headings';
import { isFilled, lastRowNumber, requireRowLimit, type Table, type TableRow } from './table';

const maxUnpackedBytes = 200 * 1024 * 1024;
/** Rows times columns, empty ones included, since the reader fills in every gap. */
const maxCells = 20_000_000;

function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  const isXml = ({ name }: { name: string }): boolean => /\.(xml|rels)$/.test(name);
  let unpackedBytes = 0;
  // This pass reads only the index, so an outsize workbook is refused before anything is inflated.
  unzipSync(bytes, {
    filter: (entry) => {
      if (isXml(entry)) unpackedBytes += Math.max(entry.originalSize, entry.size);
      return false;
    },
  });
  if (unpackedBytes > maxUnpackedBytes) throw importFailed({ reason: 'too_large' });
  return unzipSync(bytes, { filter: isXml });
}

function attribute(tag: string, name: string): string | undefined {
  return tag.split(` ${name}="`)[1]?.split('"')[0];
}

/** For each cell style, how many digits it pads to: the format `0000` shows 42 as 0042. */
function paddingByStyle(stylesXml: string): number[] {
  const digits = new Map<string | undefined, number>();
  for (const [tag] of stylesXml.matchAll(/<numFmt [^<>]*>/g)) {
    const code = attribute(tag, 'formatCode') ?? '';
    if (/^0{2,30}$/.test(code)) digits.set(attribute(tag, 'numFmtId'), code.length);
  }
  const cellStyles = stylesXml.split('<cellXfs')[1]?.split('</cellXfs>')[0] ?? '';
  return [...cellStyles.matchAll(/<xf\b[^<>]*>/g)].map(([tag]) => digits.get(attribute(tag, 'numFmtId')) ?? 0);
}

/** The reader would give 42 for a cell that shows 0042, and nothing for one that shows #N/A. Both become text. */
function withTextAsShown(sheetXml: string, padding: number[]): string {
  const errorsAsText = sheetXml.replaceAll(' t="e"', ' t="str"');
  if (!padding.some(Boolean)) return errorsAsText;
  const wholeNumberCell = /(<c [^<>]*[^/<>])>((?:<f\b[^<>]*>(?:[^<]*<\/f>)?)?)<v>(\d+)<\/v>/g;
  return errorsAsText.replace(wholeNumberCell, (cell, tag: string, formula: string, digits: string) => {
    const width = padding[Number(attribute(tag, 's') ?? 0)];
    if (!width || (attribute(tag, 't') ?? 'n') !== 'n') return cell;
    return `${tag.replace(' t="n"', '')} t="str">${formula}<v>${digits.padStart(width, '0')}</v>`;
  });
}

function measure(sheetXml: string): { cells: number; filledRows: number } {
  let [lastRow, lastColumn, lastFilledRow, filledRows] = [0, 0, 0, 0];
  const places = sheetXml.matchAll(/<(?:\w+:)?(?:row|c)\b[^<>]*? r=["']([A-Z]*)(\d+)["'][^<>]*>/g);
  for (const [tag, letters = '', digits] of places) {
    const row = Number(digits);
    lastRow = Math.max(lastRow, row);
    if (!letters || tag.endsWith('/>')) continue;
    if (row !== lastFilledRow) filledRows++;
    lastFilledRow = row;
    let column = 0;
    for (const letter of letters) column = column * 26 + letter.charCodeAt(0) - 64;
    lastColumn = Math.max(lastColumn, column);
  }
  return { cells: lastRow > lastRowNumber ? Infinity : lastRow + lastFilledRow * lastColumn, filledRows };
}

function prepare(bytes: Uint8Array): Buffer {
  const parts = unpack(bytes);
  const padding = paddingByStyle(strFromU8(parts['xl/styles.xml'] ?? new Uint8Array()));
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (!xml.includes('sheetData')) continue;
    const size = measure(xml);
    requireRowLimit(size.filledRows, 0);
    cells += size.cells;
    if (cells > maxCells) throw importFailed({ reason: 'too_large' });
    parts[name] = Buffer.from(withTextAsShown(xml, padding));
  }
  const packed = zipSync(parts, { level: 0 });
  return Buffer.from(packed.buffer, packed.byteOffset, packed.length);
}

function filledRowsOf(data: unknown[][]): TableRow[] {
  const textOf = (value: unknown): string => (value instanceof Date ? (value.toJSON() ?? '') : String(value ?? ''));
  return data
    .map((values, index) => ({ number: index + 1, cells: values.map(textOf) }))
    .filter(({ cells }) => isFilled(cells));
}

/** Reads the worksheet with the best row of headings; of equals, the first. */
export async function readXlsx(bytes: Uint8Array, columns: ImportColumns): Promise<Table> {
  let sheets;
  try {
    sheets = await readWorkbook(prepare(bytes));
  } catch (error) {
    throw error instanceof Refusal ? error : importFailed({ reason: 'unreadable' });
  }
  const [best] = sheets
    .map(({ sheet, data }) => {
      const rows = filledRowsOf(data);
      const { score } = findHeadingRow(
        rows.map(({ cells }) => cells),
        columns,
      );
      return { sheet, rows, score };
    })
    .sort((a, b) => b.score - a.score);
  return { rows: best?.rows ?? [], sheet: best && sheets.length > 1 ? best.sheet : null, cellsCanSlip: false };
}
