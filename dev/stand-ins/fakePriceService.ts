import { PriceServiceError, type PriceService } from '@mennyi/mobile/src/api/priceService';
import { BASIC_PROFILE, prepareList, rankTrip, simpleTrip, type PriceList } from '@mennyi/pricing';
import { sampleList } from '../samples';

export type FakePriceMode = 'fixture' | 'newer' | 'error' | 'slow';

export interface FakePriceService extends PriceService {
  setMode(mode: FakePriceMode): void;
}

/** Longer than the app waits. */
const SLOW_MS = 20_000;

/** The next version of a list: the winner of 15 minutes and 5 km costs 1 HUF a minute less. */
export function nextList(list: PriceList): PriceList {
  const next = JSON.parse(JSON.stringify(list)) as PriceList;
  const rows = rankTrip(prepareList(next), simpleTrip(15, 5), BASIC_PROFILE);
  // Cheaper, so that it stays the winner and the top row shows the change.
  for (const winner of rows.slice(0, 1)) {
    winner.tariff.source.perMinuteHuf = Math.ceil(winner.tariff.source.perMinuteHuf) - 1;
  }
  const nextDay = new Date(Date.parse(list.publishedAt) + 24 * 60 * 60 * 1000).toISOString();
  return { ...next, version: list.version + 1, publishedAt: nextDay, validatedAt: nextDay };
}

export function createFakePriceService(): FakePriceService {
  let mode: FakePriceMode = 'fixture';

  async function getLatestList(signal?: AbortSignal): Promise<PriceList> {
    if (mode === 'slow') {
      await stall(signal);
    }
    if (mode === 'error') {
      throw new PriceServiceError('unreachable');
    }
    return mode === 'newer' ? nextList(sampleList) : sampleList;
  }

  return {
    getLatestList,
    async getLatestVersion(signal) {
      const { version, validatedAt } = await getLatestList(signal);
      return { version, validatedAt };
    },
    setMode(next) {
      mode = next;
    },
  };
}

function stall(signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, SLOW_MS);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new PriceServiceError('unreachable'));
    });
  });
}
