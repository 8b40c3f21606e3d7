import type { Clock } from '../lib/services';
import { ignore, type Documents } from './documents';
import { checksFormat, type Checks } from './formats';
import { createObservable, type Observable } from './observable';

const KEY = 'prices:checks';
const DAY_MS = 24 * 60 * 60 * 1000;
const NEVER: Checks = { lastCheckedAt: null, lastSelfCheckAt: null };

type LastSuccess = Pick<Checks, 'lastCheckedAt'>;

export interface CheckLog extends Observable<LastSuccess> {
  /** Never rejects: the check has succeeded even if its time can't be stored. */
  noteSuccess: () => Promise<void>;
  /** True at most once a day. The attempt is stored first, so one that fails counts too. */
  claimSelfCheck: () => Promise<boolean>;
  load: () => Promise<void>;
}

export function createCheckLog(documents: Documents, clock: Clock): CheckLog {
  const [state, setState] = createObservable<LastSuccess>({ lastCheckedAt: null });

  async function read(): Promise<Checks> {
    const stored = (await documents.read(KEY, checksFormat)).value ?? NEVER;
    setState({ lastCheckedAt: state.getState().lastCheckedAt ?? stored.lastCheckedAt });
    return { ...stored, ...state.getState() };
  }

  // In either direction: a time stored while the clock was years ahead must not stop the checks.
  function isWithinADay(instant: string | null): boolean {
    return instant !== null && Math.abs(clock.now().getTime() - Date.parse(instant)) < DAY_MS;
  }

  return {
    ...state,

    load: () => read().then(ignore, ignore),

    noteSuccess() {
      setState({ lastCheckedAt: clock.now().toISOString() });
      return documents
        .inTurn(async () => documents.write(KEY, checksFormat, await read()))
        .catch(ignore);
    },

    claimSelfCheck: () =>
      documents.inTurn(async () => {
        const checks = await read();
        if (isWithinADay(checks.lastCheckedAt) || isWithinADay(checks.lastSelfCheckAt)) {
          return false;
        }
        const lastSelfCheckAt = clock.now().toISOString();
        await documents.write(KEY, checksFormat, { ...checks, lastSelfCheckAt });
        return true;
      }),
  };
}
