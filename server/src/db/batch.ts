import pg from 'pg';
import { prepareValue } from 'pg/lib/utils.js';

import { columnTypes } from './column-types';

export interface Statement {
  text: string;
  values: readonly unknown[];
  /** Absent for a statement whose plan is not worth keeping. */
  name?: string;
}

export interface Answer<Row> {
  rows: Row[];
  rowCount: number | null;
  command: string;
}

/** What `pg.Result` does with the server's messages, which its types leave out. */
interface ResultReader extends Answer<never> {
  addFields(fields: unknown): void;
  parseRow(cells: unknown): never;
  addCommandComplete(message: unknown): void;
}

interface Entry extends Omit<Statement, 'values'> {
  values: pg.BindConfig['values'];
  reader: ResultReader;
  rawRows: unknown[];
  resolve(): void;
  reject(error: unknown): void;
}

/**
 * Statements that the server answers in one packet, through the driver's interface for custom queries. Its own
 * pipelining has each answered apart, which costs a tenth of a call. Once one fails, the server skips the rest.
 */
export class Batch implements pg.Submittable {
  private readonly entries: Entry[] = [];
  private completed = 0;

  constructor(
    /** The names that the connection is known to have prepared. */
    private readonly prepared: Set<string>,
    private readonly onAnswered: () => void,
  ) {}

  async add<Row>({ text, name, values }: Statement): Promise<Answer<Row>> {
    const reader = new pg.Result('', columnTypes as never) as unknown as ResultReader;
    const rawRows: unknown[] = [];
    await new Promise<void>((resolve, reject) => {
      this.entries.push({ text, name, values: values.map((it) => prepareValue(it)), reader, rawRows, resolve, reject });
    });
    return { rows: rawRows.map((cells) => reader.parseRow(cells)), rowCount: reader.rowCount, command: reader.command };
  }

  submit(connection: pg.Connection): void {
    // The embedded database has no socket to cork.
    connection.stream.cork?.();
    for (const { text, name = '', values } of this.entries) {
      if (!this.prepared.has(name)) {
        // A statement that failed may have been prepared all the same.
        if (name) connection.close({ type: 'S', name }, true);
        connection.parse({ name, text, types: [] }, true);
      }
      connection.bind({ statement: name, values }, true);
      connection.describe({ type: 'P' }, true);
      connection.execute(null, true);
    }
    connection.sync();
    connection.stream.uncork?.();
  }

  handleRowDescription({ fields }: { fields: unknown }): void {
    this.entries[this.completed]!.reader.addFields(fields);
  }

  handleDataRow({ fields }: { fields: unknown }): void {
    this.entries[this.completed]!.rawRows.push(fields);
  }

  handleCommandComplete(message: unknown): void {
    const { reader, name } = this.entries[this.completed++]!;
    reader.addCommandComplete(message);
    if (name) this.prepared.add(name);
  }

  handleReadyForQuery(): void {
    for (const { resolve } of this.entries) resolve();
    this.onAnswered();
  }

  handleError(error: unknown): void {
    // Outside a transaction, the last statement can still fail after it has completed, as it is committed.
    const failed = Math.min(this.completed, this.entries.length - 1);
    this.entries.forEach(({ resolve, reject }, index) => (index < failed ? resolve() : reject(error)));
    this.onAnswered();
  }
}
