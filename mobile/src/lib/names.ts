import type { DraftList, Trip, Vehicle } from '@mennyi/pricing';
import type { Journey } from './journey';

export type Names = Journey['names'];

export interface Place {
  name: string;
  providers: string[];
}

/** Each end zone once, by id, with the providers that serve it. */
export function placesOf(list: DraftList): Map<string, Place> {
  const places = new Map<string, Place>();
  for (const provider of list.providers.filter(({ active }) => active)) {
    for (const { id, name } of provider.zones) {
      const place = places.get(id) ?? { name, providers: [] };
      place.providers.push(provider.name);
      places.set(id, place);
    }
  }
  return places;
}

/** The names of what a trip refers to: from the list, or else as they were once `remembered`. */
export function namesOf(list: DraftList, trip: Trip, remembered: Names = {}): Names {
  const names: Names = {};
  const note = (kind: 'zone' | 'provider', id: string, listed?: { name: string }): void => {
    names[`${kind}:${id}`] = listed?.name ?? nameOf(remembered, kind, id);
  };
  if (trip.zoneId !== null) {
    note('zone', trip.zoneId, placesOf(list).get(trip.zoneId));
  }
  for (const { providerId } of trip.discounts) {
    const provider = list.providers.find(({ id }) => id === providerId);
    note('provider', providerId, provider);
  }
  return names;
}

export function nameOf(names: Names, kind: 'zone' | 'provider', id: string): string {
  return names[`${kind}:${id}`] ?? id;
}

/** "GreenGo VW e-up!" */
export function vehicleName({ provider, model }: Vehicle): string {
  return `${provider.source.name} ${model}`;
}
