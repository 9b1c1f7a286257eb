import { importLimits } from '@hr-approval/core';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';

import { readPeopleFile } from '../src/import/read-file';

const read = (file, columns = {}) => readPeopleFile(Buffer.from(file), columns);
const peopleIn = async (file, columns?) => {
  const { people, badRows } = await read(file, columns);
  expect(badRows).toEqual([]);
  return people.map((person) => ({ ...person, row: undefined }));
};
const failureOf = (file, columns?) =>
  read(file, columns).then(
    () => null,
    (error) => error.problem.params,
  );
const workbook = (...sheets) =>
  writeWorkbook(sheets.map((data, index) => ({ sheet: `Sayfa${index + 1}`, data }))).toBuffer();

async function editedWorkbook(rows, edit) {
  const parts = unzipSync(await workbook(rows));
  parts['xl/worksheets/sheet1.xml'] = strToU8(edit(strFromU8(parts['xl/worksheets/sheet1.xml'])));
  return zipSync(parts);
}

const headings = ['Sicil No', 'Adı Soyadı', 'Yönetici Sicil No', 'Yıllık İzin Hakkı'];
const clean = `${headings.join(';')}\n0042;Çağrı Işık;0007;14,5\n0007;İpek Şahin;;20\n`;
const expected = [
  { login: '0042', displayName: 'Çağrı Işık', manager: '0007', annualEntitled: 14.5 },
  { login: '0007', displayName: 'İpek Şahin', manager: null, annualEntitled: 20 },
];

describe('CSV as people save it', () => {
  it.for(
    Object.entries({
      clean,
      'with a byte order mark and CRLF': `\ufeff${clean.replaceAll('\n', '\r\n')}`,
      'with bare CR': clean.replaceAll('\n', '\r'),
      'with tabs': clean.replaceAll(';', '\t'),
      'with commas': clean.replace('14,5', '"14,5"').replaceAll(';', ','),
      'with a decimal point and a word': clean.replace('14,5', '14.50 gün'),
      'under titles': `sep=;\nPersonel, Ocak, 2027\nBirim;Üretim\n\n;;;\n${clean}`,
      'with empty rows and a total': `${clean.replace('\n0007', '\n\n ; ;;\n0007')}Toplam;;;34,5\n`,
      'with the headings repeated': clean.replace('\n0007', `\n${headings.join(';')}\n0007`),
      'in capitals, with notes': clean.replace(
        headings.join(';'),
        'SİCİL NO.;AD-SOYAD *;YONETICI SICIL NO;YILLIK İZİN HAKKI (gün)',
      ),
      'with spaces of every kind': clean.replaceAll(';', '\u00a0; ').replace('Çağrı ', '\u200bÇağrı  '),
      'with decomposed letters': clean.normalize('NFD'),
      'with guarded zeros': clean.replace('0042', '="0042"').replace(';0007', ";'0007"),
      'with whole numbers written as decimals': clean.replaceAll(/(0007|20)\b/g, '$1.0'),
      'with a note in an empty row': `${clean.replace('\n', ';Not\n')};;;;kontrol edildi`,
      'with a dash for no manager': clean.replace(';;20', ';-;20'),
      'with two columns for the name':
        'Employee ID,Name,Surname,Manager,Entitlement\n0042,Çağrı,Işık,0007,14.5\n0007,İpek,Şahin,,20',
    }),
  )('%s', async ([, file]) => {
    expect(await peopleIn(file)).toEqual(expected);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { badRows } = await read(
      'Title\n\nlogin,name,note,entitlement\n1,A,"two\nlines",14\n\n2,B,,14,5\n3,C,,1.234',
    );
    expect(badRows).toEqual([
      { row: 6, code: 'extra_cells', value: '5' },
      { row: 7, code: 'days_invalid', value: '1.234' },
    ]);
  });

  it.for([
    ['Windows-1254', Buffer.from('login;name\n1;\xc7a\xf0r\xfd', 'latin1'), { reason: 'not_utf8' }],
    ['UTF-16', Buffer.from(`\ufeff${clean}`, 'utf16le'), { reason: 'not_utf8' }],
    ['UTF-16 without a mark', Buffer.from('login,name\n1,A', 'utf16le'), { reason: 'not_utf8' }],
    ['an old or locked workbook', Buffer.from('d0cf11e0a1b11ae10000', 'hex'), { reason: 'unreadable' }],
    ['a ZIP of something else', zipSync({ 'a.txt': new Uint8Array(9) }), { reason: 'unreadable' }],
    ['nothing', '', { reason: 'no_people' }],
    ['headings alone', 'login,name\n,\n', { reason: 'no_people' }],
    ['an open quote', 'login,name,job\n1,A,x\n2,B,"Senior\n3,C,y\n4,D,"z"', { reason: 'bad_quotes', value: '3' }],
    ['one heading twice', 'login,name,name\n1,A,B', { reason: 'heading_repeated', value: 'name' }],
    ['too many rows', `login\n${'1\n'.repeat(importLimits.rows + 1)}`, { reason: 'too_many_rows' }],
  ])('refuses %s', async ([, file, failure]) => {
    expect(await failureOf(file)).toMatchObject(failure);
  });
});

describe('columns', () => {
  it('can be mapped when their headings are unknown', async () => {
    const file = 'Rapor\nKart;Kim;Birim\n7;Ali "Can" Kaya;Depo';
    expect(await failureOf(file)).toEqual({
      reason: 'no_login_column',
      layout: { headings: ['Kart', 'Kim', 'Birim'], columns: { unit: 'Birim' } },
    });
    expect(await peopleIn(file, { login: 'Kart', displayName: 'kim', unit: null })).toEqual([
      { login: '7', displayName: 'Ali "Can" Kaya' },
    ]);
    expect(await failureOf(file, { login: 'Kod' })).toMatchObject({ reason: 'heading_not_found', value: 'Kod' });
  });

  it('prefer the employee number to a row id, and ask which year is meant', async () => {
    const file = 'id;Sicil No;İzin Hakkı (2026);İzin Hakkı (2027)\n1;0042;14;20';
    expect(await failureOf(file)).toMatchObject({ reason: 'heading_repeated' });
    expect(await peopleIn(file, { annualEntitled: 'İzin Hakkı (2027)' })).toEqual([
      { login: '0042', annualEntitled: 20 },
    ]);
  });

  it('read roles in both languages, and never take "Yönetici" for an administrator', async () => {
    const people = await peopleIn('login;roles\n1;İK, Yönetici\n2;hr admin\n3;Sistem Yöneticisi\n4;');
    expect(people.map(({ roles }) => roles)).toEqual([
      ['employee', 'approver', 'hr'],
      ['employee', 'hr', 'admin'],
      ['employee', 'admin'],
      undefined,
    ]);
  });
});

describe('XLSX', () => {
  it('finds the worksheet, and reads numbers as they are shown', async () => {
    const padded = (value) => ({ value, type: Number, format: '0000' });
    const file = await workbook(
      [['Açıklamalar'], ['Ocak', { value: new Date(0), type: Date, format: 'dd.mm.yyyy' }]],
      [
        ['Personel'],
        [],
        headings,
        [padded(42), 'Çağrı Işık', padded(7), 14.5, 'a note'],
        ['0007', 'İpek Şahin', null, 20],
      ],
    );
    expect(await peopleIn(file)).toEqual(expected);
    expect(await read(file)).toMatchObject({ sheet: 'Sayfa2', people: [{ row: 4 }, { row: 5 }] });
  });

  it('does not take a failed look-up for an empty cell', async () => {
    const file = await editedWorkbook([headings, ['1', 'A', 999, 14]], (xml) =>
      xml.replace(/<c r="C2"[^>]*><v>999/, '<c r="C2" t="e"><v>#N/A'),
    );
    expect((await read(file)).badRows).toEqual([{ row: 2, code: 'spreadsheet_error', value: '#N/A' }]);
  });

  it('refuses one in which damage has turned 14 days into 15', async () => {
    const file = Buffer.from(zipSync(unzipSync(await workbook([headings, ['1', 'A', null, 14]])), { level: 0 }));
    expect(await peopleIn(file)).toMatchObject([{ annualEntitled: 14 }]);
    file.write('<v>15</v>', file.indexOf('<v>14</v>'));
    expect(await failureOf(file)).toEqual({ reason: 'unreadable' });
  });

  it('refuses one of too many parts, or that unpacks to more than it states', async () => {
    const many = Object.fromEntries(Array.from({ length: 2001 }, (_, n) => [`${n}.xml`, new Uint8Array()]));
    expect(await failureOf(zipSync(many))).toEqual({ reason: 'too_large' });

    const file = Buffer.from(await editedWorkbook([headings, ['1', 'A']], (xml) => xml));
    const statedSizeAt = file.lastIndexOf('xl/worksheets/sheet1.xml') - 22;
    file.writeUInt32LE(10, statedSizeAt);
    expect(await failureOf(file)).toEqual({ reason: 'unreadable' });
    file.writeUInt32LE(2 ** 30, statedSizeAt);
    expect(await failureOf(file)).toEqual({ reason: 'too_large' });
  });

  it('refuses one that breaks off, or that a far cell would blow up', async () => {
    expect(await failureOf((await workbook([headings])).subarray(0, 900))).toEqual({ reason: 'unreadable' });
    const farCell = '<row r="900000"><c r="XFD900000"><v>1</v></c></row></sheetData>';
    expect(await failureOf(await editedWorkbook([headings], (xml) => xml.replace('</sheetData>', farCell)))).toEqual({
      reason: 'too_large',
    });
  });
});
