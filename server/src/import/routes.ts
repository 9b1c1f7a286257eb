import { hash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import {
  type ImportColumns,
  importColumnsSchema,
  importEndpoints,
  importFields,
  importLimits,
  invalidField,
} from '@hr-approval/core';

import type { Api } from '../http/api';
import { readUpload } from '../http/upload';
import { readPeopleFile } from './read-file';
import { importPeople } from './service';

function parseColumns(json: string | undefined): ImportColumns {
  try {
    return importColumnsSchema.parse(JSON.parse(json || '{}'));
  } catch {
    throw invalidField('columns', `Expected a JSON object that gives a heading for any of: ${importFields.join(', ')}`);
  }
}

export function importRoutes(api: Api): void {
  api.rawRoute(importEndpoints.people, async ({ request, input: { query }, transact }) => {
    const { bytes, fields, fileName } = await readUpload(request, importLimits.bytes, async (upload) => ({
      bytes: await buffer(upload.contents),
      fields: upload.fields,
      fileName: upload.fileName(),
    }));
    const columns = parseColumns(fields.columns);
    const file = await readPeopleFile(bytes, columns);
    const options = { fileName, dryRun: !!query.dryRun, moveForms: !!query.moveForms };
    return transact((scope) => importPeople(scope, file, options), {
      mode: options.dryRun ? 'read' : 'restructure',
      fingerprint: JSON.stringify([hash('sha256', bytes), columns]),
    });
  });
}
