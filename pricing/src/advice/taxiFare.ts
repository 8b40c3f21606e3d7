import { MICRO_PER_MILLI, roundToHuf, toHundredths, toMicro, toTenths } from '../estimate/money';
import type { PreparedList } from '../estimate/prepared';
import { MINUTES_PER_HOUR } from '../numbers/format';
import type { Trip } from '../schema/trip';

const LONGEST_RIDE_MIN = 2 * MINUTES_PER_HOUR;

/** The least that a taxi charges: one base fee and the distance, without any waiting. */
export function taxiFareHuf({ source: { taxi } }: PreparedList, trip: Trip): number | null {
  if (!taxi || trip.durationMin > LONGEST_RIDE_MIN) {
    return null;
  }
  const baseFee = toMicro(trip.airport === 'none' ? taxi.baseFeeHuf : taxi.airportBaseFeeHuf);
  const distanceFee = toTenths(trip.distanceKm) * toHundredths(taxi.perKmHuf) * MICRO_PER_MILLI;
  return roundToHuf(baseFee + distanceFee);
}
