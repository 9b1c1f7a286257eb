import { type ImportColumns, Refusal } from '@hr-approval/core';
import { type FileEntry, Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';
import readWorkbook from 'read-excel-file/node';

import { importFailed } from './failure';
import { findHeadingRow } from './headings';
import { isFilled, lastRowNumber, requireRowLimit, type Table, type TableRow } from './table';

const maxUnpackedBytes = 200 * 1024 * 1024;
const maxParts = 2000;
/** Rows times columns, empty ones included, since the reader fills in every gap. */
const maxCells = 20_000_000;

/** The workbook's XML parts, by name. */
async function unpack(bytes: Uint8Array): Promise<Map<string, string>> {
  // Some programs write untidy headers. The checksums are what stops a damaged byte reading as another name or number.
  const reader = new ZipReader(new Uint8ArrayReader(bytes), { strictness: 'tolerant', checkCrc32: true });
  const files: FileEntry[] = [];
  let [partCount, unpackedBytes] = [0, 0];
  // This pass reads only the index, so an outsize workbook is refused before anything is inflated.
  for await (const entry of reader.getEntriesGenerator()) {
    if (!entry.directory && /\.(xml|rels)$/.test(entry.filename)) {
      files.push(entry);
      unpackedBytes += entry.uncompressedSize;
    }
    if (++partCount > maxParts || unpackedBytes > maxUnpackedBytes) throw importFailed({ reason: 'too_large' });
  }

  const parts = new Map<string, string>();
  for (const file of files) parts.set(file.filename, new TextDecoder().decode(await file.arrayBuffer()));
  return parts;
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

async function prepare(bytes: Uint8Array): Promise<Buffer> {
  const parts = await unpack(bytes);
  const padding = paddingByStyle(parts.get('xl/styles.xml') ?? '');
  const packer = new ZipWriter(new Uint8ArrayWriter(), { level: 0, dataDescriptor: false });
  let cells = 0;
  for (const [name, xml] of parts) {
    const isSheet = xml.includes('sheetData');
    if (isSheet) {
      const size = measure(xml);
      requireRowLimit(size.filledRows, 0);
      cells += size.cells;
      if (cells > maxCells) throw importFailed({ reason: 'too_large' });
    }
    await packer.add(name, new Uint8ArrayReader(Buffer.from(isSheet ? withTextAsShown(xml, padding) : xml)));
  }
  const packed = await packer.close();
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
    sheets = await readWorkbook(await prepare(bytes));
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
