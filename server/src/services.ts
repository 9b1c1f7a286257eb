import type { Logger } from 'pino';

import type { Database } from './db/database';
import type { Settings } from './settings';

/** What features depend on. One of each is made when the server starts. */
export interface Services {
  database: Database;
  settings: Settings;
  logger: Logger;
  /** `PUBLIC_URL`, or the local address when that is unset. */
  publicUrl: string;
}
