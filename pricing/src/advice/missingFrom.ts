import type { PreparedList } from '../estimate/prepared';
import type { Trip } from '../schema/trip';

export interface Missing {
  zoneId: string | null;
  /** Those at which the trip has a discount. */
  providerIds: string[];
  categories: string[];
}

/** What a saved trip names that no active provider of the list has; null when all is there. */
export function missingFrom(
  { providers }: PreparedList,
  { zoneId, discounts }: Trip,
  categories: readonly string[],
): Missing | null {
  const missing: Missing = {
    zoneId: zoneId !== null && providers.some(({ zones }) => zones.has(zoneId)) ? null : zoneId,
    providerIds: discounts
      .filter(discount => discount.percent > 0)
      .map(discount => discount.providerId)
      .filter(id => !providers.some(({ source }) => source.id === id)),
    categories: categories.filter(
      category =>
        !providers.some(({ vehicles }) => vehicles.some(car => car.category === category)),
    ),
  };
  const allThere =
    missing.zoneId === null && missing.providerIds.length === 0 && missing.categories.length === 0;
  return allThere ? null : missing;
}
