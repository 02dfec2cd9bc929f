import pg from 'pg';

/** The pool, or one connection inside a transaction. */
export type Db = pg.Pool | pg.PoolClient;
export type Transaction = pg.PoolClient;

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseInstant = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

/** Columns arrive as the contract spells them: days as year-month-day, instants as ISO text, bigints as numbers. */
export function createPool(connectionString: string): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, String);
  types.setTypeParser(INT8, Number);
  types.setTypeParser(TIMESTAMPTZ, (text: string) => parseInstant(text).toISOString());

  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 15_000 });
  // A lost connection fails its own query and the pool replaces it. Unheard, these events would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export async function transaction<Result>(
  pool: pg.Pool,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const tx = await pool.connect();
  let broken = false;
  try {
    await tx.query('begin');
    const result = await work(tx);
    await tx.query('commit');
    return result;
  } catch (error) {
    await tx.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    tx.release(broken);
  }
}

export async function queryAll<Row extends pg.QueryResultRow>(
  db: Db,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  return (await db.query<Row>(sql, values)).rows;
}

export async function queryFirst<Row extends pg.QueryResultRow>(
  db: Db,
  sql: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  return (await queryAll<Row>(db, sql, values))[0];
}

/** For statements that always return a row, such as a count or `insert … returning`. */
export async function queryOne<Row extends pg.QueryResultRow>(
  db: Db,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryFirst<Row>(db, sql, values);
  if (!row) throw new Error(`No row from: ${sql}`);
  return row;
}

/** For statements that select one column, named `id`. */
export async function queryIds(db: Db, sql: string, values: unknown[] = []): Promise<string[]> {
  return (await queryAll<{ id: string }>(db, sql, values)).map(({ id }) => id);
}

/** Makes the transactions that name the same thing take turns, across processes. */
export async function lockName(tx: Transaction, name: string): Promise<void> {
  await tx.query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
}
