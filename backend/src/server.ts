import type { INestApplication, NestApplicationOptions } from '@nestjs/common';
import { ConfigService, type ConfigModuleOptions } from '@nestjs/config';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module';
import type { ServerSettings } from './config/settings';
import { createAdapter } from './httpAdapter';
import { PricelistShortcut } from './pricelist/pricelist.shortcut';

/** Resolves once it listens. Where the settings come from is the entry point's choice. */
export async function startServer(
  config: ConfigModuleOptions,
  logger: NestApplicationOptions['logger'],
): Promise<INestApplication> {
  const app = await NestFactory.create<NestFastifyApplication>(
    await AppModule.forRoot(config),
    createAdapter((request, response) => shortcut.tryAnswer(request, response)),
    { logger, bodyParser: false, abortOnError: false },
  );
  const shortcut: PricelistShortcut = app.get(PricelistShortcut);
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
