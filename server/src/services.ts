import type { Logger } from 'pino';

import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';
import type { FileStore } from './storage/file-store';

/** What features depend on. One of each is made when the server starts. */
export interface Services {
  database: Database;
  files: FileStore;
  /** Only with `SMTP_URL`. */
  mailer?: Mailer;
  settings: Settings;
  logger: Logger;
  /** `PUBLIC_URL`, or the local address when that is unset. */
  publicUrl: string;
}
