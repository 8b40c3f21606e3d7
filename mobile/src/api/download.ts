import type { PriceList } from '@mennyi/pricing';
import type { Network, Services } from '../lib/services';
import { PriceServiceError, TIME_LIMIT_MS } from './priceService';

type Connection = Pick<Services, 'priceService' | 'network'>;

export function downloadList({ priceService, network }: Connection): Promise<PriceList> {
  return withinTimeLimit(network, signal => priceService.getLatestList(signal));
}

/** The published list if its version is higher than `version`, and otherwise null. */
export function downloadListAfter(
  { priceService, network }: Connection,
  version: number,
): Promise<PriceList | null> {
  return withinTimeLimit(network, async signal => {
    const latest = await priceService.getLatestVersion(signal);
    if (latest.version <= version) {
      return null;
    }
    const list = await priceService.getLatestList(signal);
    // A cache served an old list. "Up to date" would be untrue.
    if (list.version <= version) {
      throw new PriceServiceError('invalid');
    }
    return list;
  });
}

/** One limit for all calls together. iOS's own timeout counts only idle time. */
function withinTimeLimit<Answer>(
  network: Network,
  calls: (signal: AbortSignal) => Promise<Answer>,
): Promise<Answer> {
  const controller = new AbortController();

  async function callIfOnline(): Promise<Answer> {
    if (await network.isOffline()) {
      throw new PriceServiceError('unreachable');
    }
    return calls(controller.signal);
  }

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new PriceServiceError('unreachable'));
      controller.abort();
    }, TIME_LIMIT_MS);
    callIfOnline()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
