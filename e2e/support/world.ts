import { launchChromium, newPhonePage } from '@mennyi/dev/support/browser';
import { startPriceServer, type PriceServer } from '@mennyi/dev/support/server';
import type { DraftList } from '@mennyi/pricing';
import type { Browser, BrowserContextOptions } from 'playwright-core';
import { Phone } from './phone';

interface World {
  phone: Phone;
  server: PriceServer;
}

let browser: Browser | undefined;
let world: Partial<World> = {};

afterEach(async () => {
  const { phone, server } = world;
  world = {};
  await phone?.page.context().close();
  await server?.close();
  expect(phone?.errors ?? []).toEqual([]);
});

afterAll(() => browser?.close());

/** The real server with `list` as version 1, and a phone on which the app has never run. */
export async function install(
  list: DraftList,
  options: BrowserContextOptions = {},
): Promise<World> {
  browser ??= await launchChromium();
  const server = (world.server = await startPriceServer());
  await server.publish(list);
  const appDir = process.env.MENNYI_APP_DIR!;
  const page = await newPhonePage(browser, { appDir, priceServiceUrl: server.url, ...options });
  return { server, phone: (world.phone = new Phone(page)) };
}

/** The same, with the app opened. */
export async function start(list: DraftList, options?: BrowserContextOptions): Promise<World> {
  const started = await install(list, options);
  await started.phone.launch();
  await started.phone.page.getByRole('tablist').waitFor();
  return started;
}
