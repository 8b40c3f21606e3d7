import { downloadListAfter } from '../api/download';
import type { Services } from '../lib/services';
import type { CheckLog } from './checkLog';
import { ignore, LaterFormatError } from './documents';
import type { ListShelf } from './listShelf';
import { createObservable, type Observable } from './observable';
import { problemOf, type PriceProblem } from './priceProblem';

export interface UpdatesState {
  /** Only for a check that the person asked for. */
  checking: boolean;
  applying: boolean;
  /** Of the last manual check or Apply. */
  problem: PriceProblem | 'applyFailed' | null;
}

/** Neither rejects. */
export interface UpdatesActions {
  check: () => Promise<void>;
  /** Installs the list that is pending at the moment of the call, and says whether it did. */
  apply: () => Promise<boolean>;
}

export interface UpdatesStore extends Observable<UpdatesState> {
  actions: UpdatesActions;
  /** Silently opens a stored update and, if a day has passed, looks for a new one. */
  catchUp: () => Promise<void>;
}

export function createUpdatesStore(
  services: Services,
  shelf: ListShelf,
  checkLog: CheckLog,
): UpdatesStore {
  const [state, setState] = createObservable<UpdatesState>({
    checking: false,
    applying: false,
    problem: null,
  });

  const lookForUpdate = shareWhileRunning(async () => {
    // A pending list that can't be read is simply downloaded again.
    await shelf.openPending().catch((error: unknown) => {
      if (error instanceof LaterFormatError) {
        throw error;
      }
    });
    const { active, pending } = shelf.getState();
    const newest = pending ?? active;
    if (newest) {
      const list = await downloadListAfter(services, newest.version);
      if (list) {
        await shelf.offer(list);
      }
      await checkLog.noteSuccess();
    }
  });

  async function check(): Promise<void> {
    setState({ checking: true, problem: null });
    try {
      await lookForUpdate();
      setState({ checking: false });
    } catch (error) {
      setState({ checking: false, problem: problemOf(error) });
    }
  }

  async function checkIfDue(): Promise<void> {
    // Being offline doesn't use up the day's attempt.
    if (!(await services.network.isOffline()) && (await checkLog.claimSelfCheck())) {
      await lookForUpdate();
      if (state.getState().problem !== 'applyFailed') {
        setState({ problem: null });
      }
    }
  }

  async function catchUp(): Promise<void> {
    await shelf.openPending().catch(ignore);
    await checkIfDue().catch(ignore);
  }

  const apply = shareWhileRunning(async () => {
    const reviewed = shelf.getState().pending;
    if (!reviewed) {
      return false;
    }
    setState({ applying: true, problem: null });
    try {
      await shelf.activate(reviewed);
      setState({ applying: false });
      return true;
    } catch {
      setState({ applying: false, problem: 'applyFailed' });
      return false;
    }
  });

  return { ...state, catchUp, actions: { check, apply } };
}

/** A call made while the task runs joins that run. */
function shareWhileRunning<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<Result> | null = null;
  return () =>
    (running ??= task().finally(() => {
      running = null;
    }));
}
