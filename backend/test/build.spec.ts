import { aList } from '@mennyi/dev/samples';
import { createTestDatabase, type TestDatabase } from '@mennyi/dev/support/database';
import { untilServed } from '@mennyi/dev/support/server';
import { BACKEND_DIR, buildBackend, ServerProcess } from '@mennyi/dev/support/serverProcess';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import request from 'supertest';
import { dependencies } from '../package.json';
import { startDatabaseProxy } from './databaseProxy';

const UNSET = { DATABASE_URL: undefined, HOST: undefined, PORT: undefined };

let root: string;
let database: TestDatabase;
let server: ServerProcess;

function start(env = {}): ServerProcess {
  return new ServerProcess([path.join(root, 'backend/dist/main.js')], { ...UNSET, ...env });
}

// The build runs from a folder without source, where only the declared dependencies resolve.
beforeAll(async () => {
  buildBackend();
  root = fs.mkdtempSync(path.join(tmpdir(), 'mennyi-build-'));
  for (const folder of ['dist', 'migrations']) {
    fs.cpSync(path.join(BACKEND_DIR, folder), path.join(root, 'backend', folder), {
      recursive: true,
    });
  }
  for (const name of Object.keys(dependencies).filter(one => !one.startsWith('@mennyi/'))) {
    const places = ['.', '..'].map(up => path.join(BACKEND_DIR, up, 'node_modules', name));
    const link = path.join(root, 'node_modules', name);
    fs.mkdirSync(path.dirname(link), { recursive: true });
    fs.symlinkSync(places.find(fs.existsSync)!, link, 'junction');
  }
  database = await createTestDatabase();
  fs.writeFileSync(
    path.join(root, '.env'),
    `DATABASE_URL=${database.url}\nHOST=127.0.0.1\nPORT=0\n`,
  );
});

afterEach(() => server.stop());

afterAll(async () => {
  fs.rmSync(root, { recursive: true });
  await database.drop();
});

it("reads the root .env, and serves what the built curator's tool publishes", async () => {
  server = start();
  const url = await server.url();
  await request(url).get('/pricelist/latest').expect(404);

  fs.writeFileSync(path.join(root, 'list.json'), JSON.stringify(aList()));
  execFileSync(process.execPath, ['backend/dist/prices.js', 'publish', 'list.json', '--yes'], {
    cwd: root,
    env: { DATABASE_URL: database.url },
  });
  await untilServed(url, 1);
  await request(url)
    .get('/pricelist/latest')
    .expect(200, /City car/);
});

it('ends with status 0 on SIGTERM, although a client and the database both hang', async () => {
  const proxy = await startDatabaseProxy(database.url);
  try {
    server = start({ DATABASE_URL: proxy.url });
    const { hostname, port } = new URL(await server.url());
    proxy.hang();
    const client = connect(Number(port), hostname).on('error', () => {});
    await once(client.resume(), 'connect');
    client.write('GET /health HTTP/1.1\r\n');
    expect(await server.stop()).toBe(0);
  } finally {
    proxy.close();
  }
});

it('logs why it cannot read the database, but no password and nothing about a client', async () => {
  const wrong = Object.assign(new URL(database.url), {
    password: 'hush-hush',
    pathname: 'mennyi_absent',
  });
  server = start({ DATABASE_URL: wrong.href });
  const url = await server.url();
  const logAtStart = server.output;
  await request(url).get('/pricelist/latest').expect(503);
  await request(url).get('/nowhere').expect(404);
  await request(url).get('/%zz').expect(400);
  await request(url).post('/pricelist/latest').type('json').send('{');
  await server.stop();

  expect(server.output).toBe(logAtStart);
  expect(server.output).toMatch(/Cannot read the database: \w+/);
  expect(server.output).not.toContain('hush-hush');
});

it('refuses to start on bad settings, in one line', async () => {
  server = start({ PORT: 'eighty' });
  expect(await server.exitCode).toBe(1);
  expect(server.output).toMatch(/^The server cannot start: PORT must be a port number.*\n$/);
});
