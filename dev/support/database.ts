import { readEnvironment } from '@mennyi/backend/src/config/environment';
import { failureReason } from '@mennyi/backend/src/database';
import { randomUUID } from 'node:crypto';
import { Client } from 'pg';

const SERVER_URL =
  readEnvironment().TEST_DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty throw-away database, not yet migrated. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `mennyi_test_${randomUUID().replaceAll('-', '')}`;
  try {
    await runSql(SERVER_URL, `create database ${name}`);
  } catch (error) {
    throw new Error(
      `Could not create a test database: ${failureReason(error)}. ` +
        'Start PostgreSQL, or set TEST_DATABASE_URL to a server and user that may create databases.',
    );
  }
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => runSql(SERVER_URL, `drop database if exists ${name} with (force)`),
  };
}

export async function runSql(url: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
