import { usePreferences } from '../context/PreferencesContext';

export type ShownTotal = (totalHuf: number) => number;

const exact: ShownTotal = totalHuf => totalHuf;
const toNearestTen: ShownTotal = totalHuf => Math.round(totalHuf / 10) * 10;

/** Turns a total into the one to display. Take differences after it, so that they add up. */
export function useShownTotal(): ShownTotal {
  return usePreferences().preferences.roundTotals ? toNearestTen : exact;
}
