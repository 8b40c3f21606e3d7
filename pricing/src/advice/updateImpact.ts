import type { PreparedList } from '../estimate/prepared';
import type { Profile } from '../estimate/profile';
import { cheapestRow, rankTrip, type Row } from '../estimate/rank';
import type { Trip } from '../schema/trip';

export interface UpdateImpact {
  before: Row | null;
  after: Row | null;
  /** False while the old winner still matches the lowest price. */
  newWinner: boolean;
}

/** A journey's cheapest row under the list in use and under its update. */
export function updateImpact(
  before: PreparedList,
  after: PreparedList,
  trip: Trip,
  categories: readonly string[],
  profile: Profile,
): UpdateImpact {
  const oldBest = cheapestRow(rankTrip(before, trip, profile), categories);
  const rows = rankTrip(after, trip, profile);
  const newBest = cheapestRow(rows, categories);
  const oldBestNow = cheapestRow(
    rows.filter(row => row.vehicle.id === oldBest?.vehicle.id),
    categories,
  );
  return { before: oldBest, after: newBest, newWinner: newBest?.totalHuf !== oldBestNow?.totalHuf };
}
