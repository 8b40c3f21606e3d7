import type { Row, Trip } from '@mennyi/pricing';

/** What every section of Result detail is about. */
export interface Priced {
  row: Row;
  trip: Trip;
}
