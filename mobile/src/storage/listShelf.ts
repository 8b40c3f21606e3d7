import type { PriceList } from '@mennyi/pricing';
import { ignore, LaterFormatError, type Documents } from './documents';
import type { DocumentFormat } from './envelope';
import { listFormat, pointerFormat } from './formats';
import { createObservable, type Observable } from './observable';

const POINTER_KEY = 'prices:pointer';
const LIST_PREFIX = 'prices:list:';

/** A list that fails to read this often in a row, while its pointer reads, counts as damaged. */
const MAX_FAILED_READS = 4;

interface Lists {
  active: PriceList | null;
  pending: PriceList | null;
}

/** The stored lists and their pointer. A method that rejects has changed neither list. */
export interface ListShelf extends Observable<Lists> {
  /** Resolves to false when there is no whole list, and one must be downloaded. */
  openActive: () => Promise<boolean>;
  /** Apart from the active list, so that it never delays the first screen. */
  openPending: () => Promise<void>;
  offer: (list: PriceList) => Promise<void>;
  activate: (list: PriceList) => Promise<void>;
}

export function createListShelf(documents: Documents): ListShelf {
  const [state, setState] = createObservable<Lists>({ active: null, pending: null });
  let unopenedPending: number | null = null;
  let failedReads = 0;

  async function read<Value>(key: string, format: DocumentFormat<Value>): Promise<Value | null> {
    const stored = await documents.read(key, format);
    if (stored.state === 'laterFormat') {
      throw new LaterFormatError(key);
    }
    return stored.value ?? null;
  }

  async function readList(version: number): Promise<PriceList | null> {
    const list = await read(keyOf(version), listFormat);
    return list?.version === version ? list : null;
  }

  function writeList(list: PriceList): Promise<void> {
    return documents.writeAndReadBack(keyOf(list.version), listFormat, list);
  }

  async function pointTo(active: PriceList, pending: PriceList | null): Promise<void> {
    const pointer = { active: active.version, pending: pending?.version ?? null };
    await documents.write(POINTER_KEY, pointerFormat, pointer);
    setState({ active, pending });
    // What is left behind goes with the next update.
    await removeAllBut(pending ? [active, pending] : [active]).catch(ignore);
  }

  async function removeAllBut(lists: PriceList[]): Promise<void> {
    for (const key of await documents.keysUnder(LIST_PREFIX)) {
      if (!lists.some(list => keyOf(list.version) === key)) {
        await documents.remove(key);
      }
    }
  }

  return {
    ...state,

    async openActive() {
      const pointer = await read(POINTER_KEY, pointerFormat);
      if (!pointer) {
        return false;
      }
      const active = await readList(pointer.active).catch((error: unknown) => {
        if (error instanceof LaterFormatError || ++failedReads < MAX_FAILED_READS) {
          throw error;
        }
        return null;
      });
      unopenedPending = active && pointer.pending;
      setState({ active });
      return active !== null;
    },

    openPending: () =>
      documents.inTurn(async () => {
        if (unopenedPending !== null) {
          setState({ pending: await readList(unopenedPending) });
          unopenedPending = null;
        }
      }),

    offer: list =>
      documents.inTurn(async () => {
        const { active } = state.getState();
        if (active && list.version > active.version) {
          await writeList(list);
          await pointTo(active, list);
          unopenedPending = null;
        }
      }),

    activate: list =>
      documents.inTurn(async () => {
        const { pending } = state.getState();
        // Either the first list, or a reviewed one that a check has just replaced with a newer.
        if (list !== pending) {
          await writeList(list);
        }
        await pointTo(list, pending && pending.version > list.version ? pending : null);
      }),
  };
}

function keyOf(version: number): string {
  return `${LIST_PREFIX}${version}`;
}
