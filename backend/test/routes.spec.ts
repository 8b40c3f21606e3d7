import { aList, sampleList } from '@mennyi/dev/samples';
import {
  startPriceServer,
  startServerOn,
  untilServed,
  type PriceServer,
} from '@mennyi/dev/support/server';
import type { PriceList } from '@mennyi/pricing';
import request from 'supertest';

let server: PriceServer;

const get = (path: string) => request(server.url).get(path);

describe('with nothing published', () => {
  beforeEach(async () => {
    server = await startPriceServer();
  });
  afterEach(() => server.close());

  it('answers 404, which a page may read, and is healthy', async () => {
    for (const path of ['/pricelist/latest', '/pricelist/version']) {
      await get(path)
        .expect(404, /No price list has been published/)
        .expect('access-control-allow-origin', '*')
        .expect('x-content-type-options', 'nosniff');
    }
    await get('/health').expect(200, '{"database":"up","version":null}');
  });

  it('serves each new version from every copy, under one tag', async () => {
    const copy = await startServerOn(server.databaseUrl);
    try {
      await server.publish(aList());
      const oldTag = (await get('/pricelist/latest')).headers.etag!;
      const second = await server.publish(sampleList);
      await untilServed(copy.url, 2);

      const { headers } = await request(copy.url)
        .get('/pricelist/latest')
        .set('If-None-Match', oldTag)
        .expect(200, JSON.stringify(second));
      await get('/pricelist/latest').set('If-None-Match', headers.etag!).expect(304);
    } finally {
      await copy.close();
    }
  });
});

describe('with a published list', () => {
  let list: PriceList;

  beforeAll(async () => {
    server = await startPriceServer();
    list = await server.publish(sampleList);
  });
  afterAll(() => server.close());

  it('names the version and when it was validated', async () => {
    const answer = await get('/pricelist/version').expect(200);
    expect(answer.body).toEqual({ version: 1, validatedAt: list.validatedAt });
  });

  it.each([
    ['gzip', 'gzip'],
    ['br, GZIP;q=0.5', 'gzip'],
    ['*', 'gzip'],
    ['', undefined],
    ['br', undefined],
    ['gzip;q=0', undefined],
    ['gzip;q=0.1, identity', undefined],
  ])('sends the list as published for Accept-Encoding "%s"', async (accepted, encoding) => {
    const { headers } = await get('/pricelist/latest')
      .set('Accept-Encoding', accepted)
      .expect(200, JSON.stringify(list));
    expect(headers['content-encoding']).toBe(encoding);
  });

  describe.each(['/pricelist/latest', '/pricelist/version'])('%s', path => {
    it('carries the caching, CORS and security headers', async () => {
      expect((await get(path)).headers).toMatchObject({
        'content-type': 'application/json; charset=utf-8',
        'cache-control': 'no-cache',
        vary: 'Accept-Encoding',
        'access-control-allow-origin': '*',
        'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
        'strict-transport-security': 'max-age=31536000',
        'x-content-type-options': 'nosniff',
      });
    });

    it('answers 304 to a client that holds it', async () => {
      const tag = (await get(path)).headers.etag!;
      for (const held of [tag, tag.replace('W/', ''), `"other", ${tag}`, '*']) {
        await get(path).set('If-None-Match', held).expect(304, '').expect('etag', tag);
      }
      await get(path).set('If-None-Match', '"other"').expect(200);
    });

    it('answers alike with a query and to HEAD, which take no shortcut', async () => {
      const { text, headers } = await get(path);
      const alike = { ...headers, date: expect.any(String) as string };
      expect((await get(`${path}?t=1`).expect(200, text)).headers).toEqual(alike);
      expect(
        (await request(server.url).head(path).set('Accept-Encoding', 'gzip').expect(200)).headers,
      ).toEqual(alike);
    });

    it.each(['post', 'put', 'patch', 'delete'] as const)('has no %s', async method => {
      await request(server.url)[method](path).send(aList()).expect(404);
    });

    it('lets other sites read and nothing else', async () => {
      await request(server.url)
        .options(path)
        .set({ Origin: 'https://example.org', 'Access-Control-Request-Method': 'PUT' })
        .expect(204)
        .expect('access-control-allow-methods', 'GET, HEAD');
    });
  });
});
