import { Command } from 'commander';

import { recoverAdministrator } from '../auth/recovery-service';
import { printInvitation } from './print-invitation';
import { withDatabase } from './with-database';

export const adminLinkCommand = new Command('admin-link')
  .description("drop a locked-out administrator's password and print a link to choose a new one")
  .requiredOption('--code <code>', "the organisation's code")
  .requiredOption('--login <login>', "the administrator's employee number or e-mail address")
  .option('--json', 'print JSON')
  .action(async ({ code, login, json }: { code: string; login: string; json?: boolean }) => {
    const invitation = await withDatabase((database) => recoverAdministrator(database, code, login));
    printInvitation(`${login} is signed out everywhere, and the old password is gone.`, { login }, invitation, json);
  });
