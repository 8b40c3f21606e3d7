import type { Row } from '@mennyi/pricing';
import type { Preferences } from '../../lib/preferences';

export interface ListItem {
  row: Row;
  /** Set on the first row of a section. */
  heading?: string;
}

/** Ranked rows in the chosen order. Unavailable ones come last in both. */
export function listItems(
  rows: readonly Row[],
  sortBy: Preferences['sortBy'],
  unavailableHeading: string,
): ListItem[] {
  if (sortBy === 'total') {
    return rows.map(row => ({ row }));
  }
  const section = (heading: string, belongs: (row: Row) => boolean): ListItem[] =>
    rows.filter(belongs).map((row, at) => (at === 0 ? { row, heading } : { row }));
  return [...new Set(rows.map(row => row.vehicle.provider))]
    .sort((a, b) => a.source.name.localeCompare(b.source.name, 'hu'))
    .flatMap(one => section(one.source.name, row => row.available && row.vehicle.provider === one))
    .concat(section(unavailableHeading, row => !row.available));
}
