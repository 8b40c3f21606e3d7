import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { PriceStores } from '../storage/stores';
import { useField } from './useStore';

/** Lets the first screen appear before a second list is parsed. */
const LAUNCH_PAUSE_MS = 500;

/** Catches up with updates after launch, and whenever the app returns to the foreground. */
export function useSelfCheck({ prices, updates }: PriceStores): void {
  const ready = useField(prices, 'status') === 'ready';
  useEffect(() => {
    if (!ready) {
      return;
    }
    const timer = setTimeout(() => void updates.catchUp(), LAUNCH_PAUSE_MS);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void updates.catchUp();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [ready, updates]);
}
