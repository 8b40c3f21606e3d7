import { readEnvironment } from '@mennyi/backend/src/config/environment';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';

/** The app's own files come from a folder, as on a phone, so it also starts while offline. */
export const APP_URL = 'http://mennyi.localhost';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = readEnvironment();
  const onPath = PATH.split(path.delimiter).flatMap(dir => NAMES.map(name => path.join(dir, name)));
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(file => existsSync(file));
  if (!found) {
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program.');
  }
  return found;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: ['--disable-quic'] });
}

export interface PhoneOptions extends BrowserContextOptions {
  /** From `buildApp`. */
  appDir: string;
  priceServiceUrl: string;
}

/** A phone-sized page with empty storage. Go to APP_URL to start the app. */
export async function newPhonePage(
  browser: Browser,
  { appDir, priceServiceUrl, ...options }: PhoneOptions,
): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // The price server is on this machine.
    permissions: ['local-network-access'],
    locale: 'en-GB',
    timezoneId: 'Europe/Budapest',
    ...options,
  });
  await context.addInitScript(`PRICE_SERVICE_URL = ${JSON.stringify(priceServiceUrl)}`);
  await context.route(`${APP_URL}/**`, route => {
    const { pathname } = new URL(route.request().url());
    const file = pathname.startsWith('/assets/') ? pathname : 'index.html';
    return route.fulfill({ path: path.join(appDir, file) });
  });
  return context.newPage();
}
