import { toTenths } from '../estimate/money';
import { TRIP_RANGES } from '../schema/limits';
import { extendTrip, type Trip } from '../schema/trip';
import { risesUntil } from './steps';
import type { RentalUnderWay } from './underWay';

const LONGEST_MIN = TRIP_RANGES.durationMin.max + TRIP_RANGES.extraMin.max;
const FARTHEST_KM = TRIP_RANGES.distanceKm.max + TRIP_RANGES.extraKm.max;
/** A total that outlasts this many packages is taken never to change. */
const MAX_STRETCHES = 300;

export function paidMinutes(rental: RentalUnderWay, trip: Trip): number | null {
  const { durationMin } = trip;
  return paidUnits(
    extraMin => rental.totalHuf(extendTrip(trip, extraMin, 0)),
    LONGEST_MIN - durationMin,
    extraMin =>
      Math.min(...rental.tariffs.map(tariff => risesUntil(tariff, durationMin + extraMin))) -
      durationMin,
  );
}

export function paidKilometres(rental: RentalUnderWay, trip: Trip): number | null {
  const tenths = paidUnits(
    extraTenths => rental.totalHuf(extendTrip(trip, 0, extraTenths / 10)),
    toTenths(FARTHEST_KM - trip.distanceKm),
    () => Infinity,
  );
  return tenths === null ? null : tenths / 10;
}

/**
 * How many more units leave the total as it is. The total never falls between `from` and
 * `risingEnd(from)`, so where both ends of such a stretch match it, all of the stretch does.
 */
function paidUnits(
  totalAt: (extra: number) => number,
  most: number,
  risingEnd: (from: number) => number,
): number | null {
  const totalHuf = totalAt(0);
  const isPaid = (extra: number): boolean => totalAt(extra) === totalHuf;
  let paid = 0;
  for (let stretches = 1; isPaid(paid + 1); stretches++) {
    paid = lastWhere(isPaid, paid + 1, Math.min(most, risingEnd(paid + 1)));
    if (paid >= most || stretches > MAX_STRETCHES) {
      return null;
    }
  }
  // If as much again costs a forint at most, it was only rounding that made it free.
  return paid > 0 && Math.abs(totalAt(2 * paid) - totalHuf) > 1 ? paid : null;
}

/** `holds` is true at `from`, and once false it stays so. */
function lastWhere(holds: (value: number) => boolean, from: number, to: number): number {
  let low = holds(to) ? to : from;
  let high = to;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (holds(middle)) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return low;
}
