import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const serverUrl =
  process.env.DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;
const ALREADY_EXISTS = '42P04';

export interface OwnDatabase {
  url: string;
  drop(): Promise<void>;
}

async function onServer(sql: string): Promise<void> {
  const client = new pg.Client({ connectionString: serverUrl, connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
    await client.query(sql);
  } catch (cause) {
    const { code, message } = cause as pg.DatabaseError;
    if (code === ALREADY_EXISTS) return;
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${message || code}): start it, or set DATABASE_URL to a login that may create databases.`,
    );
  } finally {
    await client.end();
  }
}

/** A database of our own on the server at DATABASE_URL, else on the local one. Without a name it is a new one. */
export async function ownDatabase(
  name = `ziwu_test_${randomBytes(6).toString('hex')}`,
): Promise<OwnDatabase> {
  await onServer(`create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return { url: url.href, drop: () => onServer(`drop database if exists ${name} with (force)`) };
}
