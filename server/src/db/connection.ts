import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely';
import pg from 'pg';

import { DatabaseUnavailable, sqlState } from './errors';
import type { Tables } from './tables';

const { builtins } = pg.types;
const dateArray = 1182;
const textArray = 1009;

export const columnTypes = new pg.TypeOverrides();
columnTypes.setTypeParser(builtins.DATE, String);
columnTypes.setTypeParser(dateArray, pg.types.getTypeParser(textArray as number));
columnTypes.setTypeParser(builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
columnTypes.setTypeParser(builtins.INT8, Number);
columnTypes.setTypeParser(builtins.NUMERIC, Number);

// Every connection keeps a plan for each name. Statements with many parameters are bulk writes, which rarely repeat.
const preparedLimits = { statements: 600, parameters: 80 };
const statementNames = new Map<string, string>();

function statementName(text: string, parameterCount: number): string | undefined {
  let name = statementNames.get(text);
  if (!name && parameterCount > 0 && parameterCount <= preparedLimits.parameters) {
    if (statementNames.size >= preparedLimits.statements) return undefined;
    name = `s${statementNames.size}`;
    statementNames.set(text, name);
  }
  return name;
}

/**
 * Statements that are answered at once, or never: keep-alive does not notice a host that has vanished while bytes are
 * on their way to it. A time-out on the others would cut short honest work.
 */
export const promptStatements = {
  // A read sees one snapshot, so a form and its timeline always agree.
  beginRead: 'begin isolation level repeatable read read only',
  beginWrite: 'begin isolation level read committed',
  endRead: 'end',
  rollback: 'rollback',
  ping: 'select 1',
};
const promptTexts = Object.values(promptStatements);
const promptTimeoutMs = 10_000;

export type SendQuery = <Row>(text: string, values?: readonly unknown[]) => Promise<pg.QueryResult<Row & object>>;

/** A connection borrowed from the pool. Queries sent without waiting for each other share one round trip. */
export interface Connection {
  send: SendQuery;
  release(): void;
}

export async function borrow(pool: pg.Pool): Promise<Connection> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new DatabaseUnavailable(error);
  });
  let broken = false;
  const markBroken = (): void => void (broken = true);
  client.on('error', markBroken);
  const { stream } = client.connection;

  return {
    async send(text, values = []) {
      // The embedded database has no socket to cork.
      if (stream.writableCorked === 0) {
        stream.cork();
        process.nextTick(() => stream.uncork());
      }
      try {
        const query = {
          text,
          values: values as unknown[],
          name: statementName(text, values.length),
          query_timeout: promptTexts.includes(text) ? promptTimeoutMs : undefined,
        };
        return await client.query(query);
      } catch (error) {
        if (/^(08|57P)/.test(sqlState(error) ?? '')) markBroken();
        throw broken ? new DatabaseUnavailable(error) : error;
      }
    },
    release() {
      client.off('error', markBroken);
      client.release(broken);
    },
  };
}

class SendingDriver extends DummyDriver implements DatabaseConnection {
  constructor(private readonly send: SendQuery) {
    super();
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return this;
  }

  override async beginTransaction(): Promise<void> {
    throw new Error('Transactions are opened by Database. Inside one, use a savepoint.');
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const { rows, rowCount } = await this.send<Row>(sql, parameters);
    return { rows: rows ?? [], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('A pipelined connection cannot stream. Read in pages by key.');
  }
}

const adapter = new PostgresAdapter();
const compiler = new PostgresQueryCompiler();

export function queryBuilder(send: SendQuery): Kysely<Tables> {
  return new Kysely({
    dialect: {
      createAdapter: () => adapter,
      createDriver: () => new SendingDriver(send),
      createIntrospector: (db) => new PostgresIntrospector(db),
      createQueryCompiler: () => compiler,
    },
  });
}
