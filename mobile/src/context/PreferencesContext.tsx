import { createContext } from 'react';
import type {
  PreferencesActions,
  PreferencesState,
  PreferencesStore,
} from '../storage/preferencesStore';
import { useProvided, useStore } from './useStore';

export const PreferencesContext = createContext<PreferencesStore | null>(null);

export function usePreferences(): PreferencesState & PreferencesActions {
  return useStore(useProvided(PreferencesContext));
}
