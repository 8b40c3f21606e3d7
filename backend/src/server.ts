import type { INestApplication, NestApplicationOptions } from '@nestjs/common';
import { ConfigService, type ConfigModuleOptions } from '@nestjs/config';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { setTimeout } from 'node:timers';
import { AppModule } from './app.module';
import type { ServerSettings } from './config/settings';
import { SECURITY_HEADERS } from './securityHeaders';

const REQUEST_TIMEOUT_MS = 30_000;
const SHUTDOWN_GRACE_MS = 3_000;

/** Resolves once it listens. Where the settings come from is the entry point's choice. */
export async function startServer(
  config: ConfigModuleOptions,
  logger: NestApplicationOptions['logger'],
): Promise<INestApplication> {
  const app = await NestFactory.create<NestFastifyApplication>(
    await AppModule.forRoot(config),
    createAdapter(),
    { logger, bodyParser: false, abortOnError: false },
  );
  app.enableCors({ origin: '*', methods: ['GET', 'HEAD'] });
  await app.init();
  const settings = app.get<ConfigService<ServerSettings, true>>(ConfigService);
  try {
    await app.listen(settings.get<number>('PORT'), settings.get<string>('HOST'));
  } catch (error) {
    await app.close();
    throw new Error(`${(error as Error).message}. Check PORT and HOST.`);
  }
  return app;
}

function createAdapter(): FastifyAdapter {
  const adapter = new FastifyAdapter({
    skipMiddie: true,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
  });
  const fastify = adapter.getInstance();
  fastify.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  // A client that never finishes its request must not hold up a shutdown.
  fastify.addHook('preClose', done => {
    setTimeout(() => fastify.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    done();
  });
  return adapter;
}
