import { cheapestRow, rankTrip, type Profile, type Row, type Trip } from '@mennyi/pricing';
import { useMemo } from 'react';
import { usePreferences } from '../context/PreferencesContext';
import { usePreparedList } from '../context/PricesContext';
import { tripOf, type Journey } from '../lib/journey';

/** The preferences that prices depend on. It stays the same object while they do. */
export function useProfile(): Profile {
  const { heldPlanIds, eligibility, disabledProviderIds } = usePreferences().preferences;
  return useMemo(
    () => ({ heldPlanIds, eligibility, disabledProviderIds }),
    [heldPlanIds, eligibility, disabledProviderIds],
  );
}

/** A trip's ranked rows, which follow every change of settings or prices. No trip has none. */
export function useEstimates(trip: Trip | null): Row[] {
  const list = usePreparedList();
  const profile = useProfile();
  return useMemo(() => (trip ? rankTrip(list, trip, profile) : []), [list, trip, profile]);
}

/** A saved journey's cheapest row today, within its categories. */
export function useCheapest({ mode, trip, categories }: Journey): Row | null {
  const priced = useMemo(() => tripOf({ mode, trip }), [mode, trip]);
  return cheapestRow(useEstimates(priced), categories);
}
