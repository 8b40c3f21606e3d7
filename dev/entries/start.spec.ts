import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import path from 'node:path';
import { createTestDatabase, type TestDatabase } from '../support/database';
import { ServerProcess } from '../support/serverProcess';

let database: TestDatabase;
let dev: ServerProcess;
/** Holds a port, and hangs up on whoever calls. */
let squatter: Server;
let takenPort: string;

function start(env: Record<string, string>): ServerProcess {
  return new ServerProcess([require.resolve('tsx/cli'), path.join(__dirname, 'start.ts')], {
    TSX_TSCONFIG_PATH: path.join(__dirname, '../../tsconfig.json'),
    DATABASE_URL: '',
    PRICE_SERVICE_URL: '',
    HOST: '127.0.0.1',
    PORT: '0',
    WEB_PORT: '0',
    ...env,
  });
}

beforeAll(async () => {
  database = await createTestDatabase();
  squatter = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
  await once(squatter, 'listening');
  takenPort = String((squatter.address() as AddressInfo).port);
});

afterEach(() => dev.stop('SIGINT'));

afterAll(() => {
  squatter.close();
  return database.drop();
});

it('uses the fake price service when nothing is set, and says how to steer it', async () => {
  dev = start({});
  expect((await fetch(await dev.url())).status).toBe(200);
  expect(dev.output).toMatch(/fake price service.*prices=newer.*prices=error.*prices=slow/);
});

it('uses PRICE_SERVICE_URL when there is no database', async () => {
  dev = start({ PRICE_SERVICE_URL: `http://127.0.0.1:${takenPort}` });
  await dev.url();
  expect(dev.output).toContain(`the price service at http://127.0.0.1:${takenPort}`);
});

it('prefers DATABASE_URL, serves the sample from it, and stops on Ctrl-C', async () => {
  dev = start({ DATABASE_URL: database.url, PRICE_SERVICE_URL: `http://127.0.0.1:${takenPort}` });
  await dev.url();
  const latest = `${/our server at (\S+)\./.exec(dev.output)?.[1]}/pricelist/latest`;
  expect(await (await fetch(latest)).json()).toMatchObject({ version: 1, sample: true });

  await dev.stop('SIGINT');
  await expect(fetch(latest)).rejects.toThrow('fetch failed');
});

it('fails in one line when the database cannot be reached', async () => {
  dev = start({ DATABASE_URL: `postgres://mennyi:hush-hush@127.0.0.1:${takenPort}/mennyi` });
  expect(await dev.exitCode).toBe(1);
  expect(dev.output).toMatch(/^Cannot use the database at DATABASE_URL: .+\n$/);
  expect(dev.output).not.toContain('hush-hush');
});

it('fails in one line when a port is taken', async () => {
  dev = start({ DATABASE_URL: database.url, PORT: takenPort });
  expect(await dev.exitCode).toBe(1);
  expect(dev.output).toMatch(/^.*already in use.*PORT.*\n$/);
});
