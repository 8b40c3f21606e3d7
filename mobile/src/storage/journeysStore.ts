import uuid from 'react-native-uuid';
import {
  JourneyNameError,
  nameProblem,
  tidyName,
  type Journey,
  type JourneyDraft,
} from '../lib/journey';
import type { Clock } from '../lib/services';
import { ignore, type Documents } from './documents';
import { journeyFormat } from './formats';
import { createObservable, type Observable } from './observable';

const PREFIX = 'journey:';

export interface JourneysState {
  /** `unreadable` when there may be journeys but none could be read. */
  status: 'loading' | 'ready' | 'unreadable';
  /** Newest first. */
  journeys: Journey[];
  /** Journeys that exist but couldn't be read. They are left untouched. */
  unreadableCount: number;
}

/** The state changes only after the write. A refused name rejects with a JourneyNameError. */
export interface JourneysActions {
  add: (draft: JourneyDraft) => Promise<Journey>;
  edit: (id: string, change: Partial<JourneyDraft>) => Promise<void>;
  remove: (id: string) => Promise<void>;
  reload: () => Promise<void>;
}

export type JourneysStore = Observable<JourneysState> & { actions: JourneysActions };

export function createJourneysStore(documents: Documents, clock: Clock): JourneysStore {
  const [state, setState] = createObservable<JourneysState>({
    status: 'loading',
    journeys: [],
    unreadableCount: 0,
  });

  function show(journeys: Journey[], unreadableCount = state.getState().unreadableCount): void {
    const status = journeys.length === 0 && unreadableCount > 0 ? 'unreadable' : 'ready';
    setState({ status, journeys, unreadableCount });
  }

  async function readOne(key: string): Promise<Journey[]> {
    const journey = (await documents.read(key, journeyFormat).catch(ignore))?.value;
    return journey && key === PREFIX + journey.id ? [journey] : [];
  }

  async function readAll(): Promise<void> {
    const keys = await documents.keysUnder(PREFIX);
    const journeys = (await Promise.all(keys.map(readOne))).flat();
    journeys.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
    show(journeys, keys.length - journeys.length);
  }

  function withJourneys<Result>(task: (journeys: Journey[]) => Promise<Result>): Promise<Result> {
    return documents.inTurn(async () => {
      if (state.getState().status !== 'ready') {
        await readAll();
      }
      return task(state.getState().journeys);
    });
  }

  const actions: JourneysActions = {
    add: draft =>
      withJourneys(async journeys => {
        const name = acceptName(draft.name, journeys);
        const createdAt = momentAfter(journeys[0], clock);
        const journey = { ...draft, id: uuid.v4(), name, createdAt, updatedAt: createdAt };
        await documents.write(PREFIX + journey.id, journeyFormat, journey);
        show([journey, ...journeys]);
        return journey;
      }),

    edit: (id, change) =>
      withJourneys(async journeys => {
        const old = journeys.find(journey => journey.id === id);
        if (!old) {
          throw new Error(`There is no journey "${id}"`);
        }
        const given = Object.entries(change).filter(([, value]) => value !== undefined);
        const updatedAt = clock.now().toISOString();
        const edited = { ...old, ...Object.fromEntries(given), id, updatedAt };
        if (edited.name !== old.name) {
          edited.name = acceptName(edited.name, journeys, id);
        }
        await documents.write(PREFIX + id, journeyFormat, edited);
        show(journeys.map(journey => (journey === old ? edited : journey)));
      }),

    remove: id =>
      withJourneys(async journeys => {
        await documents.remove(PREFIX + id);
        show(journeys.filter(journey => journey.id !== id));
      }),

    reload: () =>
      documents.inTurn(readAll).catch(() => {
        if (state.getState().status === 'loading') {
          setState({ status: 'unreadable' });
        }
      }),
  };

  return { ...state, actions };
}

function acceptName(name: string, journeys: Journey[], ownId?: string): string {
  const problem = nameProblem(name, journeys, ownId);
  if (problem) {
    throw new JourneyNameError(problem);
  }
  return tidyName(name);
}

/** Now, unless the clock was set back: a new journey must stay on top after a restart. */
function momentAfter(newest: Journey | undefined, clock: Clock): string {
  const earliest = newest ? Date.parse(newest.createdAt) + 1 : 0;
  return new Date(Math.max(clock.now().getTime(), earliest)).toISOString();
}
