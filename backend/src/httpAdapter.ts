import { FastifyAdapter } from '@nestjs/platform-fastify';
import { createServer, type RequestListener } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { PricelistShortcut } from './pricelist/pricelist.shortcut';
import { SECURITY_HEADERS } from './securityHeaders';

// Idle connections outlast a proxy's, so that it never sends a request into one that is closing.
const TIMEOUTS_MS = { requestTimeout: 30_000, keepAliveTimeout: 130_000 };
const SHUTDOWN_GRACE_MS = 3_000;

export function createAdapter(tryAnswer: PricelistShortcut['tryAnswer']): FastifyAdapter {
  const serverFactory = (route: RequestListener) => {
    const server = createServer(TIMEOUTS_MS, (request, response) => {
      // During a shutdown Fastify answers, because it also tells the client to hang up.
      if (!server.listening || !tryAnswer(request, response)) {
        route(request, response);
      }
    });
    return server;
  };
  const adapter = new FastifyAdapter({
    serverFactory,
    skipMiddie: true,
    return503OnClosing: false,
  });
  const fastify = adapter.getInstance();
  fastify.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  // A client that never finishes its request must not hold up a shutdown.
  fastify.addHook('preClose', done => {
    void sleep(SHUTDOWN_GRACE_MS, null, { ref: false }).then(() =>
      fastify.server.closeAllConnections(),
    );
    done();
  });
  return adapter;
}
