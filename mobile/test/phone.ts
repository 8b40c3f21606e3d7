import { aList, aPlan, aProvider, aTariff } from '@mennyi/dev/samples';
import { createMemoryStorage, type MemoryStorage } from '@mennyi/dev/stand-ins';
import { simpleTrip, type ListVersion, type PriceList } from '@mennyi/pricing';
import type { JourneyDraft } from '../src/lib/journey';
import type { Services } from '../src/lib/services';
import { createStores, openStores, type Stores } from '../src/storage/stores';

/** A phone and the server that it talks to. What is stored outlasts each launch. */
export class Phone {
  readonly storage: MemoryStorage;
  published = listOfVersion(1);
  offline = false;
  now = new Date('2027-01-07T10:00:00.000Z');

  readonly priceService = {
    getLatestVersion: jest.fn<Promise<ListVersion>, [AbortSignal?]>(() =>
      Promise.resolve(this.published),
    ),
    getLatestList: jest.fn<Promise<PriceList>, [AbortSignal?]>(() =>
      Promise.resolve(this.published),
    ),
  };

  constructor(stored: Iterable<[string, string]> = []) {
    this.storage = createMemoryStorage(new Map(stored));
  }

  get services(): Services {
    return {
      priceService: this.priceService,
      storage: this.storage,
      network: { isOffline: () => Promise.resolve(this.offline), subscribe: () => () => {} },
      clock: { now: () => this.now },
    };
  }

  publish(version: number): PriceList {
    return (this.published = listOfVersion(version));
  }

  passHours(hours: number): void {
    this.now = new Date(this.now.getTime() + hours * 60 * 60 * 1000);
  }

  /** Changes a stored text behind the app's back, and returns the result. */
  alter(key: string, change: (text: string) => string): string {
    const text = this.storage.items.get(key);
    if (text === undefined || change(text) === text) {
      throw new Error(`There is nothing to alter under "${key}"`);
    }
    this.storage.items.set(key, change(text));
    return change(text);
  }

  async launch(): Promise<Stores> {
    const stores = createStores(this.services);
    await openStores(stores);
    return stores;
  }
}

export const cutShort = (text: string): string => text.slice(0, -9);
export const inLaterFormat = (): string => '{"format":2,"anything":"else"}';

/** Version 1 costs 101 HUF a minute, version 2 costs 102, and so on. */
export function listOfVersion(version: number): PriceList {
  const plan = aPlan({ vehicleTariffs: [aTariff({ perMinuteHuf: 100 + version })] });
  return aList({ version, providers: [aProvider({ plans: [plan] })] });
}

export function aDraft(fields: Partial<JourneyDraft> = {}): JourneyDraft {
  return {
    name: 'Airport run',
    mode: 'simple',
    trip: simpleTrip(40, 22.5),
    categories: [],
    timesPerMonth: 0,
    lastCheapestHuf: 5_840,
    lastCalcVersion: 1,
    names: {},
    ...fields,
  };
}
