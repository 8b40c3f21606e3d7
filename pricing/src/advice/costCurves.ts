import type { PreparedList, PreparedProvider, Vehicle } from '../estimate/prepared';
import { enabledProviders, type Profile } from '../estimate/profile';
import { servesEndZone } from '../estimate/rank';
import type { Extension, Trip } from '../schema/trip';
import { usableTariffs } from './plans';
import { sampleGrowth } from './sampleGrowth';

export interface CostCurves {
  /** The same ascending durations in each. A null total means that the provider has no car. */
  series: {
    provider: PreparedProvider;
    points: { durationMin: number; totalHuf: number | null }[];
  }[];
  /** Who heads Results from which minute and distance, having not done so a minute before. */
  leaders: {
    fromMin: number;
    fromKm: number;
    provider: PreparedProvider | null;
    totalHuf: number | null;
  }[];
}

/**
 * Each provider's cheapest total as the trip grows, its distance in step with its time. Without
 * extra minutes there is nothing to draw, and each series holds this trip alone.
 */
export function costCurves(
  list: PreparedList,
  trip: Trip,
  extension: Extension,
  profile: Profile,
  includes: (vehicle: Vehicle) => boolean = () => true,
): CostCurves {
  const providers = enabledProviders(list, profile).filter(one => servesEndZone(one, trip));
  const tariffsByProvider = providers.map(({ vehicles }) =>
    vehicles.flatMap(vehicle => (includes(vehicle) ? usableTariffs(vehicle, profile) : [])),
  );
  const samples = sampleGrowth(tariffsByProvider, trip, extension);

  return {
    series: providers
      .map((provider, index) => ({
        provider,
        points: samples.map(({ durationMin, standings }) => ({
          durationMin,
          totalHuf: standings[index]?.offer?.totalHuf ?? null,
        })),
      }))
      .filter(({ points }) => points.some(point => point.totalHuf !== null)),
    leaders: samples
      .map(sample => ({
        fromMin: sample.durationMin,
        fromKm: sample.distanceKm,
        provider: sample.leader,
        totalHuf: sample.cheapest?.totalHuf ?? null,
      }))
      .filter((leader, index, all) => leader.provider !== all[index - 1]?.provider),
  };
}
