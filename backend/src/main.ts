import { ConsoleLogger } from '@nestjs/common';
import { parseSettings, serverSettingsSchema } from './config/settings';
import { ENV_FILE } from './paths';
import { startServer } from './server';

async function main(): Promise<void> {
  const logger = new ConsoleLogger('Server', { colors: process.stdout.isTTY === true });
  const app = await startServer(
    { envFilePath: ENV_FILE, validate: given => parseSettings(serverSettingsSchema, given) },
    logger,
  );
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  logger.log(`Listening on ${await app.getUrl()}`);
}

main().catch((error: Error) => {
  process.stderr.write(`The server cannot start: ${error.message}\n`);
  process.exitCode = 1;
});
