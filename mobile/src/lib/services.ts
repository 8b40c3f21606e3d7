import type { PriceService } from '../api/priceService';
import type { Entitlements } from './entitlements';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Network {
  /** True only when the device knows that it has no connection. Never rejects. */
  isOffline(): Promise<boolean>;
  /** Returns the function that ends the subscription. */
  subscribe(listener: (offline: boolean) => void): () => void;
}

export interface Clock {
  now(): Date;
}

/** Everything outside the app. An entry point hands these in. */
export interface Services {
  priceService: PriceService;
  storage: KeyValueStorage;
  network: Network;
  clock: Clock;
  entitlements?: Entitlements;
}
