import { z } from 'zod';

/**
 * A backup is a .tar.gz of these entries, in this order:
 *
 *   manifest.json              the format's number, and the migrations that had made the tables
 *   rows/<table>/<n>.json      a page of one organisation's rows, each value as PostgreSQL prints it
 *   files/<organisation>/<id>  an attachment
 *   tls/<name>                 the self-signed certificate, if the server made one
 *   end                        empty: shows that nothing was cut off
 *
 * A later release opens it by building those migrations, loading the rows, and then migrating as usual.
 */
export const formatVersion = 1;
export const manifestEntry = 'manifest.json';
export const endEntry = 'end';
export const certificateEntries = ['tls/private.pem', 'tls/certificate.pem'];
export const fileEntryPrefix = 'files/';

export const manifestSchema = z.object({
  product: z.literal('hr-approval'),
  format: z.int(),
  migrations: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface RowPage {
  table: string;
  /** Null for the tables that have no tenant. */
  orgId: string | null;
  columns: string[];
  rows: (string | null)[][];
}

export interface Totals {
  organisations: number;
  rows: number;
  files: number;
}
