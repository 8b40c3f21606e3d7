/** @jest-environment node */
import { MAX_LIST_BYTES } from '@mennyi/pricing';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import { listOfVersion, Phone } from '../../test/phone';
import { createStores, openStores, type Stores } from '../storage/stores';
import { createHttpPriceService } from './httpPriceService';

type Reply = (response: ServerResponse) => unknown;

const VERSION = '/api/pricelist/version';
const LATEST = '/api/pricelist/latest';
const newer = listOfVersion(2);

function json(body: unknown): Reply {
  return response => response.end(JSON.stringify(body));
}

function listOfBytes(bytes: number): object {
  const bare = JSON.stringify({ ...newer, padding: '' }).length;
  return { ...newer, padding: 'x'.repeat(bytes - bare) };
}

function flood(response: ServerResponse): void {
  response.write(' '.repeat(100_000), error => error ?? flood(response));
}

const wait15Seconds = () => jest.advanceTimersByTime(15_000);

const BAD_REPLIES: [string, string, Reply][] = [
  ['a sign-in page with status 200', 'invalid', response => response.end('<html>Sign in</html>')],
  ['an empty body', 'invalid', response => response.end()],
  ['null', 'invalid', json(null)],
  ['half a document', 'invalid', response => response.end('{"version":2,"valid')],
  ['no validatedAt', 'invalid', json({ ...newer, validatedAt: undefined })],
  ['a null validatedAt', 'invalid', json({ ...newer, validatedAt: null })],
  ['one byte too many', 'invalid', json(listOfBytes(MAX_LIST_BYTES + 1))],
  ['too many bytes in few letters', 'invalid', json({ ...newer, padding: 'ő'.repeat(950_000) })],
  ['a body without end', 'invalid', flood],
  ['status 503', 'unreachable', response => json(newer)(response.writeHead(503))],
  ['status 404', 'unreachable', response => response.writeHead(404).end()],
  ['a cut-off body', 'unreachable', response => response.write('{', () => response.destroy())],
  ['a body that drips', 'unreachable', response => response.write('{', wait15Seconds)],
  ['silence', 'unreachable', wait15Seconds],
];

let replies: Record<string, Reply>;
let requests: IncomingMessage[];
let hangUps: Promise<unknown>[];
let app: Stores;

const server = createServer((request, response) => {
  requests.push(request);
  hangUps.push(once(response, 'close'));
  replies[request.url ?? '']?.(response);
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  requests = [];
  hangUps = [];
  replies = {
    [VERSION]: json({ version: 2, validatedAt: newer.validatedAt }),
    [LATEST]: json(newer),
  };
  const phone = new Phone();
  await phone.launch();
  const { port } = server.address() as AddressInfo;
  const priceService = createHttpPriceService(`http://127.0.0.1:${port}/api/`);
  app = createStores({ ...phone.services, priceService });
  await openStores(app);
});

afterEach(() => jest.useRealTimers());

async function expectCheckToFail(problem: string): Promise<void> {
  await app.updates.actions.check();
  expect(app.updates.getState()).toMatchObject({ checking: false, problem });
  expect(app.shelf.getState()).toEqual({ active: listOfVersion(1), pending: null });
  // No download goes on in the background.
  await Promise.all(hangUps);
}

it('makes two GET calls, with no header of its own and so no preflight', async () => {
  await app.updates.actions.check();
  expect(app.shelf.getState().pending).toEqual(newer);
  expect(requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
    `GET ${VERSION}`,
    `GET ${LATEST}`,
  ]);
  expect(new Set(requests.flatMap(request => Object.keys(request.headers)))).toEqual(
    new Set(['accept', 'accept-encoding', 'connection', 'host', 'user-agent']),
  );
});

it('downloads and stores the largest list that can be published', async () => {
  const body = gzipSync(JSON.stringify(listOfBytes(MAX_LIST_BYTES)));
  replies[LATEST] = response => response.setHeader('Content-Encoding', 'gzip').end(body);
  await app.updates.actions.check();
  expect(app.shelf.getState().pending?.version).toBe(2);
});

describe.each([VERSION, LATEST])('the old list stays in use when %s answers with', path => {
  it.each(BAD_REPLIES)('%s: %s', async (_, problem, reply) => {
    replies[path] = reply;
    await expectCheckToFail(problem);
  });
});

it('refuses a list with a missing price', async () => {
  replies[LATEST] = response => response.end(JSON.stringify(newer).replace(':102,', ':null,'));
  await expectCheckToFail('invalid');
});

it('asks for an app update when the list is in a later format', async () => {
  replies[LATEST] = json({ format: 2, version: 2, offers: [] });
  await expectCheckToFail('laterFormat');
});
