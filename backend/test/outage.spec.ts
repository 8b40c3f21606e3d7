import { aList } from '@mennyi/dev/samples';
import { createTestDatabase, runSql, type TestDatabase } from '@mennyi/dev/support/database';
import { startServerOn, until, untilServed, type RunningServer } from '@mennyi/dev/support/server';
import type { PriceList } from '@mennyi/pricing';
import request from 'supertest';
import { withPublishedLists } from '../src/database';
import type { Health } from '../src/pricelist/pricelist.service';
import { startDatabaseProxy, type DatabaseProxy } from './databaseProxy';

let database: TestDatabase;
let proxy: DatabaseProxy;
let server: RunningServer;

const get = (path: string) => request(server.url).get(path);
const publish = (list = aList()) => withPublishedLists(database.url, lists => lists.publish(list));

/** Keeps asking every route until the server is in the given state. Any refusal fails the test. */
function expectAnswersUntil(wanted: Health): Promise<void> {
  return until(`the health is ${JSON.stringify(wanted)}`, async () => {
    await get('/pricelist/latest').expect(200);
    await get('/pricelist/version').expect(200);
    const health = (await get('/health').expect(200)).body as Health;
    return health.database === wanted.database && health.version === wanted.version;
  });
}

beforeEach(async () => {
  database = await createTestDatabase();
  proxy = await startDatabaseProxy(database.url);
});

afterEach(async () => {
  await server.close();
  proxy.close();
  await database.drop();
});

describe.each(['cut', 'hang'] as const)('when connections to the database %s', failure => {
  it('fails no request, and afterwards serves what was published meanwhile', async () => {
    const first = await publish();
    server = await startServerOn(proxy.url);

    proxy[failure]();
    const second = await publish();
    await expectAnswersUntil({ database: 'down', version: 1 });
    await get('/pricelist/latest').expect(200, JSON.stringify(first));

    proxy.mend();
    await expectAnswersUntil({ database: 'up', version: 2 });
    await get('/pricelist/latest').expect(200, JSON.stringify(second));
  });

  it('starts all the same, answers 503, and migrates once it gets through', async () => {
    proxy[failure]();
    server = await startServerOn(proxy.url);
    for (const path of ['/pricelist/latest', '/pricelist/version', '/health']) {
      await get(path).expect(503);
    }

    proxy.mend();
    await until('it has read the database', async () => (await get('/health')).ok);
    await get('/pricelist/latest').expect(404);
    await publish();
    await untilServed(server.url, 1);
  });
});

it('keeps its list while the database is rebuilt, then takes another of the same version', async () => {
  await publish();
  server = await startServerOn(database.url);
  const { etag } = (await get('/pricelist/latest')).headers;

  await runSql(database.url, 'drop schema public, drizzle cascade; create schema public');
  await expectAnswersUntil({ database: 'down', version: 1 });
  await withPublishedLists(database.url, lists => lists.latest());
  await expectAnswersUntil({ database: 'up', version: 1 });

  await publish(aList({ sample: true }));
  await until('the other list is served', async () => {
    const { sample } = (await get('/pricelist/latest').set('If-None-Match', etag!))
      .body as PriceList;
    return sample === true;
  });
});
