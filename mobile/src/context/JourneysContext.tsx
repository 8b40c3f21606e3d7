import { createContext } from 'react';
import type { JourneysActions, JourneysState, JourneysStore } from '../storage/journeysStore';
import { useProvided, useStore } from './useStore';

export const JourneysContext = createContext<JourneysStore | null>(null);

export function useJourneys(): JourneysState & JourneysActions {
  return useStore(useProvided(JourneysContext));
}
