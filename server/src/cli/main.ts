#!/usr/bin/env node
import { Refusal } from '@hr-approval/core';
import { Command } from 'commander';

import { DatabaseUnavailable } from '../db/errors';
import { OperatorError } from '../operator-error';
import { adminLinkCommand } from './admin-link';
import { backupCommand, restoreCommand } from './backup';
import { demoCommand } from './demo';
import { orgCreateCommand } from './org-create';
import { serveCommand } from './serve';

const program = new Command('hr-approval')
  .description('Leave and disciplinary approvals. Settings are read from environment variables.')
  .addCommand(demoCommand)
  .addCommand(serveCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(
    new Command('org').description('manage organisations').addCommand(orgCreateCommand).addCommand(adminLinkCommand),
  );

/** A failed system call, such as a folder that may not be written, names its own cause. */
function isExplained(error: unknown): error is Error {
  const explained = [OperatorError, Refusal, DatabaseUnavailable].some((kind) => error instanceof kind);
  return explained || (error instanceof Error && 'syscall' in error);
}

program.parseAsync().catch((error: unknown) => {
  console.error(isExplained(error) ? `error: ${error.message}` : error);
  process.exit(1);
});
