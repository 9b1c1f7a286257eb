import { type ImportFailure, importLimits, Refusal } from '@hr-approval/core';

function explain({ reason, value, report }: ImportFailure): string {
  switch (reason) {
    case 'not_utf8':
      return 'The file is not UTF-8 text. In Excel, choose Save As and then "CSV UTF-8" or "Excel Workbook (.xlsx)".';
    case 'unreadable':
      return 'The file is not a readable CSV or XLSX file. Save it as "Excel Workbook (.xlsx)", without a password.';
    case 'bad_quotes':
      return `A quotation mark in row ${value} is not closed where its cell ends.`;
    case 'no_people':
      return 'The file has no people under its headings.';
    case 'too_many_rows':
      return `One import takes at most ${importLimits.rows} people. Split the file, with managers first.`;
    case 'too_large':
      return 'The workbook holds too many cells. Copy the people to a new workbook, or save them as "CSV UTF-8".';
    case 'no_login_column':
      return 'No heading names a login (employee number) or an e-mail address. Say which one does in `columns`.';
    case 'heading_not_found':
      return `The file has no heading "${value}".`;
    case 'heading_repeated':
      return `Two columns have the heading "${value}". Rename or remove one.`;
    case 'bad_rows': {
      const examples = report?.badRows.slice(0, 3).map((bad) => `row ${bad.row}: ${bad.code} "${bad.value}"`);
      return `Nothing was imported. Rows to correct: ${report?.badRowCount} (${examples?.join('; ')}).`;
    }
  }
}

export function importFailed(failure: ImportFailure): Refusal {
  return new Refusal('import_failed', explain(failure), { params: failure });
}
