import { readEnvironment } from '@mennyi/backend/src/config/environment';
import { parseSettings } from '@mennyi/backend/src/config/settings';
import { serveApp } from '../web/host';
import { startPriceSource } from './priceSource';
import { devSettingsSchema } from './settings';

// Everything runs in this one process, so whatever ends it leaves nothing behind.
async function main(): Promise<void> {
  const settings = parseSettings(devSettingsSchema, readEnvironment());
  const prices = await startPriceSource(settings);
  const app = await serveApp({ port: settings.WEB_PORT, priceServiceUrl: prices.url });
  process.stdout.write(
    `Mennyi is running at ${app.url}\nPrices come from ${prices.description}\nCtrl-C stops it.\n`,
  );
}

main().catch((error: Error) => {
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
});
