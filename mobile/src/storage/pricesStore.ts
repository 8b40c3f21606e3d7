import { downloadList } from '../api/download';
import type { Services } from '../lib/services';
import type { CheckLog } from './checkLog';
import type { ListShelf } from './listShelf';
import { createObservable, type Observable } from './observable';
import { problemOf, type PriceProblem } from './priceProblem';

export interface PricesState {
  status: 'opening' | 'downloading' | 'needed' | 'ready';
  /** Why prices are `needed`. */
  problem: PriceProblem | null;
}

export interface PricesActions {
  retry: () => void;
}

/** Gets the app its first list: the stored one, or else a downloaded one. */
export interface PricesStore extends Observable<PricesState> {
  actions: PricesActions;
  open: () => Promise<void>;
}

export function createPricesStore(
  services: Services,
  shelf: ListShelf,
  checkLog: CheckLog,
): PricesStore {
  const [state, setState] = createObservable<PricesState>({ status: 'opening', problem: null });
  let attempt: Promise<void> | null = null;

  async function openOrDownload(): Promise<void> {
    setState({ status: 'opening', problem: null });
    try {
      // A failed read rejects, so a download never brings in new prices without Apply.
      if (!(await shelf.openActive())) {
        setState({ status: 'downloading' });
        await shelf.activate(await downloadList(services));
        await checkLog.noteSuccess();
      }
      setState({ status: 'ready' });
    } catch (error) {
      attempt = null;
      setState({ status: 'needed', problem: problemOf(error) });
    }
  }

  function open(): Promise<void> {
    return (attempt ??= openOrDownload());
  }

  return { ...state, open, actions: { retry: () => void open() } };
}
