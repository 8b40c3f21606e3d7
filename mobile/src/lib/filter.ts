import { inCategories, type Vehicle } from '@mennyi/pricing';

/** Narrows Results. An empty list means no restriction. */
export type Filter = Record<'providerIds' | 'categories' | 'vehicleIds', string[]>;

export const NO_FILTER: Filter = { providerIds: [], categories: [], vehicleIds: [] };

export function isNarrowed(filter: Filter): boolean {
  return Object.values(filter).some(chosen => chosen.length > 0);
}

export function passes({ providerIds, categories, vehicleIds }: Filter, vehicle: Vehicle): boolean {
  return (
    (providerIds.length === 0 || providerIds.includes(vehicle.provider.source.id)) &&
    (vehicleIds.length === 0 || vehicleIds.includes(vehicle.id)) &&
    inCategories(vehicle, categories)
  );
}
