import { useEffect } from 'react';
import { AppState } from 'react-native';
import { preparedOnce } from '../lib/preparedOnce';
import type { PriceStores } from '../storage/stores';
import { useField } from './useStore';

/** Lets the first screen appear before any work that it doesn't need. */
const LAUNCH_PAUSE_MS = 500;

/**
 * After launch, prepares the list for the first Calculate. Then, and whenever the app returns to
 * the foreground, catches up with updates.
 */
export function useBackgroundWork({ prices, shelf, updates }: PriceStores): void {
  const ready = useField(prices, 'status') === 'ready';
  useEffect(() => {
    if (!ready) {
      return;
    }
    const timer = setTimeout(() => {
      const { active } = shelf.getState();
      if (active) {
        preparedOnce(active);
      }
      void updates.catchUp();
    }, LAUNCH_PAUSE_MS);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void updates.catchUp();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [ready, shelf, updates]);
}
