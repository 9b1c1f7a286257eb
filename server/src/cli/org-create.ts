import { Command } from 'commander';

import { createOrganisation, type NewOrganisation } from '../organisations/service';
import { printInvitation } from './print-invitation';
import { withDatabase } from './with-database';

export const orgCreateCommand = new Command('create')
  .description("make an organisation and print its first administrator's invitation link")
  .requiredOption('--code <code>', 'what people type to sign in, such as ACME')
  .requiredOption('--name <name>', "the organisation's name")
  .requiredOption('--timezone <zone>', 'such as Europe/Istanbul')
  .requiredOption('--admin-name <name>', "the first administrator's name")
  .requiredOption('--admin-login <login>', 'their employee number or work e-mail address')
  .option('--admin-locale <locale>', 'their language, tr or en', 'tr')
  .option('--json', 'print JSON')
  .action(async (options: NewOrganisation & { json?: boolean }) => {
    const { invitation, ...created } = await withDatabase((database) => createOrganisation(database, options));
    const summary = `Made ${created.name}, code ${created.code}, with ${options.adminName} as its administrator.`;
    printInvitation(summary, created, invitation, options.json);
  });
