import type { KeyValueStorage } from '../lib/services';
import { checksum, seal, unseal, type Contents, type DocumentFormat } from './envelope';

/** A later release of the app wrote the document. */
export class LaterFormatError extends Error {
  constructor(key: string) {
    super(`The document "${key}" is in a later format`);
  }
}

/** Versioned JSON documents. Every method rejects when the storage fails. */
export class Documents {
  private readonly storage: KeyValueStorage;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Runs tasks one at a time. Every write belongs in one, with the checks that it depends on. */
  inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(task);
    this.lastTurn = turn.catch(ignore);
    return turn;
  }

  async keysUnder(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  async read<Value>(key: string, format: DocumentFormat<Value>): Promise<Contents<Value>> {
    return unseal(format, await this.storage.getItem(key));
  }

  /** Refuses to replace a later format, and first sets damaged text aside. */
  async write<Value>(key: string, format: DocumentFormat<Value>, value: Value): Promise<void> {
    const text = seal(format, value);
    const old = await this.storage.getItem(key);
    const { state } = unseal(format, old);
    if (state === 'laterFormat') {
      throw new LaterFormatError(key);
    }
    if (state === 'damaged' && old) {
      await this.put(`damaged:${key}:${checksum(old)}`, old);
    }
    await this.put(key, text);
  }

  /** For a large document under an unused key: Android writes values that it can't read back. */
  async writeAndReadBack<Value>(
    key: string,
    format: DocumentFormat<Value>,
    value: Value,
  ): Promise<void> {
    const text = seal(format, value);
    await this.put(key, text);
    if (!(await this.holds(key, text))) {
      throw new Error(`The document "${key}" did not read back as it was written`);
    }
  }

  remove(key: string): Promise<void> {
    return this.put(key, null);
  }

  private async put(key: string, text: string | null): Promise<void> {
    try {
      await (text === null ? this.storage.removeItem(key) : this.storage.setItem(key, text));
    } catch (error) {
      // A call can fail after it took effect. What we report must be what a restart will find.
      if (!(await this.holds(key, text).catch(() => false))) {
        throw error;
      }
    }
  }

  private async holds(key: string, text: string | null): Promise<boolean> {
    return (await this.storage.getItem(key)) === text;
  }
}

/** For failures that cost the person nothing. */
export function ignore(): undefined {
  return undefined;
}
