import {
  type ImportColumns,
  importEndpoints,
  type ImportFailure,
  importFailureSchema,
  type ImportLayout,
  importLimits,
  type ImportReport,
} from '@hr-approval/core';
import { useState } from 'react';

import { type ApiFailure, failureWithCode } from '@/lib/api-failure';
import { createKeyedSender } from '@/lib/attempt-keys';
import type { LocalFile } from '@/lib/local-file';
import { pickDocuments } from '@/lib/pick-documents';
import { uploadFile } from '@/lib/transfer';

import { useTask } from './use-write';

interface Attempt {
  file: LocalFile;
  /** Only what the person chose. The server matches the other fields. */
  columns: ImportColumns;
  dryRun: boolean;
  moveForms: boolean;
}

export interface PeopleImport {
  file: LocalFile | undefined;
  /** While the server is at work. `sent` runs from 0 to 1. */
  progress: { dryRun: boolean; sent: number } | null;
  report: ImportReport | null;
  layout: ImportLayout | undefined;
  /** The file as a whole was refused. */
  failure: ImportFailure | undefined;
  /** Anything else that went wrong. */
  error: ApiFailure | null;
  chooseFile(): Promise<void>;
  mapColumns(columns: ImportColumns): void;
  apply(moveForms: boolean): void;
  retry(): void;
}

const replyTimeoutMs = 10 * 60_000;

function failureOf(error: ApiFailure | null): ImportFailure | undefined {
  return error?.code === 'import_failed' ? importFailureSchema.safeParse(error.problem?.params).data : undefined;
}

/** Choosing a file or its columns starts a dry run. Only `apply` changes anything. */
export function usePeopleImport(): PeopleImport {
  const [attempt, setAttempt] = useState<Attempt>();
  const [sent, setSent] = useState(0);
  const [report, setReport] = useState<ImportReport | null>(null);
  const [sendKeyed] = useState(createKeyedSender);

  const task = useTask(async (next: Attempt): Promise<void> => {
    const { file, columns, dryRun, moveForms } = next;
    setAttempt(next);
    setSent(0);
    if (dryRun) setReport(null);
    if ((file.sizeBytes ?? 0) > importLimits.bytes)
      throw failureWithCode('file_too_large', 'Refused before it was sent.');
    const query = { dryRun: dryRun ? '1' : undefined, moveForms: moveForms ? '1' : undefined } as const;
    const options = { fields: { columns: JSON.stringify(columns) }, onProgress: setSent, replyTimeoutMs };
    setReport(
      await sendKeyed(next, (idempotencyKey) =>
        uploadFile(importEndpoints.people, { query }, file, { ...options, idempotencyKey }),
      ),
    );
  });

  const again = (change: Partial<Attempt>): void => void (attempt && task.run({ ...attempt, ...change }));
  const failure = failureOf(task.error);
  // Rows can turn bad between the dry run and the import, when someone else edits people.
  const shown = failure?.report ? { ...failure.report, dryRun: true } : report;
  return {
    file: attempt?.file,
    progress: task.pending && attempt ? { dryRun: attempt.dryRun, sent } : null,
    report: shown,
    layout: shown ?? failure?.layout,
    failure,
    error: failure ? null : task.error,
    async chooseFile() {
      // Phones give CSV many different types, and grey out whatever is not listed.
      const [file] = await pickDocuments({ type: '*/*' }).catch(() => []);
      if (file) await task.run({ file, columns: {}, dryRun: true, moveForms: false });
    },
    mapColumns: (columns) => again({ columns, dryRun: true }),
    apply: (moveForms) => again({ dryRun: false, moveForms }),
    retry: () => again({}),
  };
}
