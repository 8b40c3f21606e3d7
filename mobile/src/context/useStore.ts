import { useContext, useMemo, useSyncExternalStore, type Context } from 'react';
import type { Observable } from '../storage/observable';

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error('This hook needs <AppProviders> above it');
  }
  return value;
}

/** A store's state and actions as one object, which changes only when the state does. */
export function useStore<State, Actions>(
  store: Observable<State> & { actions: Actions },
): State & Actions {
  const state = useSyncExternalStore(store.subscribe, store.getState);
  return useMemo(() => ({ ...state, ...store.actions }), [state, store]);
}

/** Renders again only when this one field changes. */
export function useField<State, Key extends keyof State>(
  store: Observable<State>,
  key: Key,
): State[Key] {
  return useSyncExternalStore(store.subscribe, () => store.getState()[key]);
}
