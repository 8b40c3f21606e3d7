/** What React's useSyncExternalStore needs of a store. */
export interface Observable<State> {
  getState: () => State;
  subscribe: (listener: () => void) => () => void;
}

/** The state keeps its identity, and nobody is told, when a change changes nothing. */
export function createObservable<State extends object>(
  initial: State,
): [Observable<State>, (change: Partial<State>) => void] {
  let state = initial;
  const listeners = new Set<() => void>();

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function setState(change: Partial<State>): void {
    if (Object.entries(change).some(([key, value]) => state[key as keyof State] !== value)) {
      state = { ...state, ...change };
      listeners.forEach(listener => listener());
    }
  }

  return [{ getState: () => state, subscribe }, setState];
}
