import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool } from 'pg';
import { MIGRATIONS_DIR } from '../paths';
import { PublishedLists } from './publishedLists';

const TIMEOUT_MS = 5_000;

/** A connection pool. It connects on first use, and again after a failure. */
export class Database {
  readonly lists: PublishedLists;
  private readonly pool: Pool;

  constructor(url: string) {
    this.pool = new Pool({
      connectionString: url,
      // Both ends give up on a silent connection, so that it holds neither a caller nor a lock.
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
      statement_timeout: TIMEOUT_MS,
      idle_in_transaction_session_timeout: 6 * TIMEOUT_MS,
    });
    // Unheard, a lost connection ends the process. The query that it breaks reports it.
    this.pool.on('error', () => {});
    this.pool.on('connect', client => client.on('error', () => {}));
    this.lists = new PublishedLists(drizzle(this.pool));
  }

  /** Applies the pending migrations. Processes that start together take turns. */
  async migrate(): Promise<void> {
    const client = await this.pool.connect();
    try {
      await client.query(`select pg_advisory_lock(hashtext('mennyi migrations'))`);
      await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
    } finally {
      // Ending the session frees its lock, whatever went wrong.
      client.release(true);
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}

/** Opens and migrates the database for one piece of work, and closes it afterwards. */
export async function withPublishedLists<Result>(
  url: string,
  work: (lists: PublishedLists) => Promise<Result>,
): Promise<Result> {
  const database = new Database(url);
  try {
    await database.migrate();
    return await work(database.lists);
  } finally {
    await database.close();
  }
}
