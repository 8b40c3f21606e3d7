import type { TripInput } from '../lib/journey';
import { ignore, type Documents } from './documents';
import { lastTripFormat } from './formats';
import { createObservable, type Observable } from './observable';

const KEY = 'lastTrip';

export interface LastTripState {
  status: 'loading' | 'ready';
  /** The trip that was remembered before this launch. */
  initial: TripInput | null;
}

export interface LastTripActions {
  /** Changes no state, and gives up silently if the storage fails. */
  remember: (input: TripInput) => void;
}

export interface LastTripStore extends Observable<LastTripState> {
  actions: LastTripActions;
  load: () => Promise<void>;
}

export function createLastTripStore(documents: Documents): LastTripStore {
  const [state, setState] = createObservable<LastTripState>({ status: 'loading', initial: null });
  let latest: TripInput | undefined;

  async function load(): Promise<void> {
    const stored = await documents.read(KEY, lastTripFormat).catch(ignore);
    setState({ status: 'ready', initial: stored?.value ?? null });
  }

  function remember(input: TripInput): void {
    latest = input;
    documents
      .inTurn(async () => {
        // Of a burst of trips, only the last is worth a write.
        if (input === latest) {
          await documents.write(KEY, lastTripFormat, input);
        }
      })
      .catch(ignore);
  }

  return { ...state, load, actions: { remember } };
}
