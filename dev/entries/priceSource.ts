import { failureReason, withPublishedLists } from '@mennyi/backend/src/database';
import { startServerOn } from '../support/server';
import { seedSample } from './seed';
import type { DevSettings } from './settings';

export interface PriceSource {
  /** Absent for the fake price service, which lives in the page. */
  url?: string;
  description: string;
}

export async function startPriceSource(settings: DevSettings): Promise<PriceSource> {
  const { DATABASE_URL, PRICE_SERVICE_URL } = settings;
  if (DATABASE_URL) {
    const seeded = await withPublishedLists(DATABASE_URL, seedSample).catch(error => {
      throw new Error(
        `Cannot use the database at DATABASE_URL: ${failureReason(error)}. ` +
          'Fix that, or unset DATABASE_URL to run without a database.',
      );
    });
    const { url } = await startServerOn(DATABASE_URL, settings);
    const state = seeded ? 'was empty, so the sample list was published' : 'keeps its own prices';
    return { url, description: `our server at ${url}. The database at DATABASE_URL ${state}.` };
  }
  if (PRICE_SERVICE_URL) {
    return { url: PRICE_SERVICE_URL, description: `the price service at ${PRICE_SERVICE_URL}` };
  }
  return {
    description:
      'the fake price service, with the sample list. ' +
      'To steer it, add ?prices=newer, ?prices=error or ?prices=slow to the address.',
  };
}
