import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives a run its own temporary folder, so that a test that fails, is skipped or is cut short leaves nothing behind. */
export default function confineScratchFiles() {
  const folder = mkdtempSync(join(tmpdir(), 'hr-tests-'));
  process.env.TMPDIR = folder;
  return () => rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
}
