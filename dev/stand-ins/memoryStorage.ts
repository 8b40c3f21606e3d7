import type { KeyValueStorage } from '@mennyi/mobile/src/lib/services';

/** Android writes a larger value, but fails to read it. */
const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

export interface StorageCall {
  method: keyof KeyValueStorage;
  key?: string;
}

/** A call that `fails` has no effect; one that `failsAfterwards` takes effect and then rejects. */
export type StorageFault = 'fails' | 'failsAfterwards';

export interface MemoryStorage extends KeyValueStorage {
  /** What is stored, to inspect or damage. */
  readonly items: Map<string, string>;
  /** Asks `faultOf` before each call from now on. */
  injectFaults(faultOf: (call: StorageCall) => StorageFault | false): void;
  /** Ends the faults. */
  mend(): void;
}

/** Two storages on the same `items` are two launches of the app on one phone. */
export function createMemoryStorage(items = new Map<string, string>()): MemoryStorage {
  let faultOf: Parameters<MemoryStorage['injectFaults']>[0] | null = null;

  async function run<Result>(call: StorageCall, effect: () => Result): Promise<Result> {
    // As on a phone, nothing happens in the caller's own tick.
    await Promise.resolve();
    const fault = faultOf?.(call);
    if (!fault) {
      return effect();
    }
    if (fault === 'failsAfterwards') {
      effect();
    }
    throw new Error(`The storage failed in ${call.method}`);
  }

  function read(key: string): string | null {
    const value = items.get(key) ?? null;
    if (value !== null && new TextEncoder().encode(value).length > ANDROID_READ_LIMIT_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  return {
    items,
    getItem: key => run({ method: 'getItem', key }, () => read(key)),
    setItem: (key, value) => run({ method: 'setItem', key }, () => void items.set(key, value)),
    removeItem: key => run({ method: 'removeItem', key }, () => void items.delete(key)),
    getAllKeys: () => run({ method: 'getAllKeys' }, () => [...items.keys()]),
    injectFaults(next) {
      faultOf = next;
    },
    mend() {
      faultOf = null;
    },
  };
}
