import { createContext } from 'react';
import type { LastTripActions, LastTripState, LastTripStore } from '../storage/lastTripStore';
import { useProvided, useStore } from './useStore';

export const LastTripContext = createContext<LastTripStore | null>(null);

export function useLastTrip(): LastTripState & LastTripActions {
  return useStore(useProvided(LastTripContext));
}
