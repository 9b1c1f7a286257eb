import { type Page, test } from '@playwright/test';

import type { Company, Person } from '../../server/test/support';
import { samplePdf, sharedFile, tryUpload } from '../../server/test/support/files';
import { decideOn, leaveBody, readForm } from '../../server/test/support/forms';
import { formEndpoints } from '@hr-approval/core';

/** A real file from outside the project. The test skips when it is absent. */
export function outsideFile(path: string) {
  return sharedFile({ skip: (absent, reason) => test.skip(absent, reason) }, path);
}

/** Taps a button that opens the browser's file dialog, and picks these files in it. */
export async function pickFiles(page: Page, button: string, files: Record<string, Buffer | string>, mimeType = '') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button, exact: true }).click();
  await (
    await chooser
  ).setFiles(Object.entries(files).map(([name, bytes]) => ({ name, mimeType, buffer: Buffer.from(bytes) })));
}

export async function downloadedBy(page: Page, button: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: button, exact: true }).click();
  const file = await download;
  return { name: file.suggestedFilename(), bytes: Buffer.concat(await (await file.createReadStream()).toArray()) };
}

export async function sickLeaveWithFiles(company: Company, person: Person, names: string[], submit = true) {
  const body = leaveBody(company, '2027-03-01', '2027-03-02', { leaveType: 'sick' }, false);
  const draft = await person.call(formEndpoints.create, { body });
  for (const name of names) await tryUpload(person, draft, samplePdf(), name);
  const form = await readForm(person, draft);
  return submit ? decideOn(person, form, 'submit') : form;
}
