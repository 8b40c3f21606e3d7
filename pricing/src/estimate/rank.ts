import type { Trip } from '../schema/trip';
import { cheapestOffer } from './cheapest';
import { betterOffer, compareOffers, type Offer } from './option';
import type { PreparedList, PreparedProvider, Vehicle } from './prepared';
import { enabledProviders, planAccess, type PlanAccess, type Profile } from './profile';

/** One vehicle's cheapest offer under the plans that a person can use. */
export interface Row extends Offer {
  vehicle: Vehicle;
  /** False when `overCap` or `zoneNotServed`. */
  available: boolean;
  overCap: boolean;
  zoneNotServed: boolean;
  /** The same vehicle for less, under a plan that the person can't use now. */
  alternative: Offer | null;
}

/** In the order of a provider's plans. */
type AccessByPlan = PlanAccess[];

/** One row for each vehicle: the available ones first, cheapest first. */
export function rankTrip(list: PreparedList, trip: Trip, profile: Profile): Row[] {
  const available: Row[] = [];
  const unavailable: Row[] = [];
  for (const provider of enabledProviders(list, profile)) {
    const access = accessByPlan(provider, profile);
    for (const vehicle of provider.vehicles) {
      const row = rowOf(vehicle, trip, access);
      if (row) {
        (row.available ? available : unavailable).push(row);
      }
    }
  }
  return available.sort(compareOffers).concat(unavailable.sort(compareOffers));
}

/** The row that `rankTrip` gives this vehicle, or null when no usable plan offers it. */
export function priceVehicle(vehicle: Vehicle, trip: Trip, profile: Profile): Row | null {
  return rowOf(vehicle, trip, accessByPlan(vehicle.provider, profile));
}

/** No categories means all of them. */
export function inCategories(vehicle: Vehicle, categories: readonly string[]): boolean {
  return categories.length === 0 || categories.includes(vehicle.category);
}

/** The cheapest of ranked rows that can really be had. */
export function cheapestRow(rows: readonly Row[], categories: readonly string[] = []): Row | null {
  return rows.find(row => row.available && inCategories(row.vehicle, categories)) ?? null;
}

export function servesEndZone(provider: PreparedProvider, trip: Trip): boolean {
  return trip.zoneId === null || provider.zones.has(trip.zoneId);
}

function accessByPlan(provider: PreparedProvider, profile: Profile): AccessByPlan {
  return provider.plans.map(plan => planAccess(plan, profile));
}

function rowOf(vehicle: Vehicle, trip: Trip, access: AccessByPlan): Row | null {
  const { durationMin } = trip;
  const withinCap = cheapestAmong(vehicle, trip, access, 'usable', durationMin);
  const offer = withinCap ?? cheapestAmong(vehicle, trip, access, 'usable', 0);
  if (!offer) {
    return null;
  }
  const { tariff, option, totalHuf } = offer;
  const overCap = withinCap === null;
  const zoneNotServed = !servesEndZone(vehicle.provider, trip);
  const available = !overCap && !zoneNotServed;
  const alternative =
    available && vehicle.tariffs.length > 1
      ? (ifBelow(cheapestAmong(vehicle, trip, access, 'open', durationMin), totalHuf) ??
        ifBelow(cheapestAmong(vehicle, trip, access, 'restricted', durationMin), totalHuf))
      : null;
  return { tariff, option, totalHuf, vehicle, available, overCap, zoneNotServed, alternative };
}

/** The cheapest offer under the plans of one standing whose cap allows `allowedMin`. */
function cheapestAmong(
  vehicle: Vehicle,
  trip: Trip,
  access: AccessByPlan,
  standing: PlanAccess,
  allowedMin: number,
): Offer | null {
  let best: Offer | null = null;
  for (const tariff of vehicle.tariffs) {
    if (allowedMin <= tariff.maxDurationMin && access[tariff.plan.order] === standing) {
      best = betterOffer(best, cheapestOffer(tariff, trip));
    }
  }
  return best;
}

function ifBelow(offer: Offer | null, totalHuf: number): Offer | null {
  return offer && offer.totalHuf < totalHuf ? offer : null;
}
