import { DEFAULT_PREFERENCES, type Preferences } from '../lib/preferences';
import { ignore, type Documents } from './documents';
import { preferencesFormat } from './formats';
import { createObservable, type Observable } from './observable';

const KEY = 'preferences';

export interface PreferencesState {
  status: 'loading' | 'ready' | 'unreadable';
  /** The defaults until the stored ones are read. */
  preferences: Preferences;
}

/** Must be pure: it is run again whenever an earlier change is saved or fails. */
type Change = (current: Preferences) => Partial<Preferences>;

export interface PreferencesActions {
  /** Shows at once. If it can't be saved, it is taken back and the promise rejects. */
  update: (change: Change) => Promise<void>;
  reload: () => Promise<void>;
}

export type PreferencesStore = Observable<PreferencesState> & { actions: PreferencesActions };

export function createPreferencesStore(documents: Documents): PreferencesStore {
  let status: PreferencesState['status'] = 'loading';
  let saved = DEFAULT_PREFERENCES;
  const unsaved: Change[] = [];
  const [state, setState] = createObservable<PreferencesState>({ status, preferences: saved });

  function show(): void {
    const next = unsaved.reduce(withChange, saved);
    setState({ status, preferences: keepUnchanged(state.getState().preferences, next) });
  }

  async function readUnlessKnown(): Promise<void> {
    if (status === 'ready') {
      return;
    }
    try {
      const stored = await documents.read(KEY, preferencesFormat);
      saved = stored.value ?? DEFAULT_PREFERENCES;
      status = stored.state === 'whole' || stored.state === 'missing' ? 'ready' : 'unreadable';
    } catch (error) {
      status = 'unreadable';
      throw error;
    }
  }

  function reload(): Promise<void> {
    return documents.inTurn(() => readUnlessKnown().catch(ignore).then(show));
  }

  function update(change: Change): Promise<void> {
    unsaved.push(change);
    show();
    return documents.inTurn(async () => {
      try {
        // After a failed read, the defaults must not replace what is stored.
        await readUnlessKnown();
        const next = withChange(saved, change);
        await documents.write(KEY, preferencesFormat, next);
        saved = next;
        status = 'ready';
      } finally {
        unsaved.shift();
        show();
      }
    });
  }

  return { ...state, actions: { update, reload } };
}

function withChange(current: Preferences, change: Change): Preferences {
  return { ...current, ...change(current) };
}

/** Equal values keep their identity, so that changing the theme doesn't price trips again. */
function keepUnchanged(shown: Preferences, next: Preferences): Preferences {
  const changed = Object.entries(next).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(shown[key as keyof Preferences]),
  );
  return changed.length === 0 ? shown : { ...shown, ...Object.fromEntries(changed) };
}
