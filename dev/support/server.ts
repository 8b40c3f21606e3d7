import type { ServerSettings } from '@mennyi/backend/src/config/settings';
import { withPublishedLists } from '@mennyi/backend/src/database';
import { startServer } from '@mennyi/backend/src/server';
import type { DraftList, ListVersion, PriceList } from '@mennyi/pricing';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTestDatabase } from './database';

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

export interface PriceServer extends RunningServer {
  databaseUrl: string;
  /** Resolves once the new version is served. */
  publish(draft: DraftList): Promise<PriceList>;
}

/** The real server on a free port and a throw-away database, with nothing published. */
export async function startPriceServer(): Promise<PriceServer> {
  const database = await createTestDatabase();
  const server = await startServerOn(database.url);
  return {
    url: server.url,
    databaseUrl: database.url,
    async publish(draft) {
      const list = await withPublishedLists(database.url, lists => lists.publish(draft));
      await untilServed(server.url, list.version);
      return list;
    },
    async close() {
      await server.close();
      await database.drop();
    },
  };
}

/** The real server in this process, blind to the environment and .env. It logs only errors. */
export async function startServerOn(
  databaseUrl: string,
  { HOST, PORT } = { HOST: '127.0.0.1', PORT: 0 },
): Promise<RunningServer> {
  const settings: ServerSettings = { DATABASE_URL: databaseUrl, HOST, PORT };
  const app = await startServer({ ignoreEnvFile: true, load: [() => settings] }, false);
  app.useLogger(['error']);
  return { url: await app.getUrl(), close: () => app.close() };
}

export function untilServed(url: string, version: number): Promise<void> {
  return until(`${url} serves version ${version}`, async () => {
    const served = (await (await fetch(`${url}/pricelist/version`)).json()) as ListVersion;
    return served.version >= version;
  });
}

export async function until(what: string, holds: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = AbortSignal.timeout(60_000);
  while (!(await holds())) {
    if (deadline.aborted) {
      throw new Error(`Gave up waiting until ${what}.`);
    }
    await sleep(50);
  }
}
