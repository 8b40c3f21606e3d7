import { MINUTES_PER_DAY } from '../numbers/format';
import type { Trip } from '../schema/trip';
import { airportFee, vignetteFee, zoneFee } from './fees';
import type { Ledger } from './ledger';
import {
  MICRO_PER_MILLI,
  roundToHuf,
  toHundredths,
  toTenths,
  type Hectometres,
  type Micro,
  type Milli,
} from './money';
import type { PreparedTariff } from './prepared';

/** A trip under one tariff: everything that is the same for each of its billing options. */
export interface Rental {
  tariff: PreparedTariff;
  durationMin: number;
  drivingMin: number;
  distance: Hectometres;
  /** The tariff's free distance for all started days. */
  dailyAllowance: Hectometres;
  /** Tenths of a percent. */
  discount: number;
  fees: Micro;
  credit: Micro;
  trip: Trip;
  ledger: Ledger | undefined;
}

export function openRental(tariff: PreparedTariff, trip: Trip, ledger?: Ledger): Rental {
  const { plan } = tariff;
  const { durationMin } = trip;
  return {
    tariff,
    durationMin,
    drivingMin: durationMin - trip.parkedMin,
    distance: toTenths(trip.distanceKm),
    dailyAllowance: Math.ceil(durationMin / MINUTES_PER_DAY) * tariff.includedPerDay,
    discount: trip.discounts.length > 0 ? discountAt(plan.source.providerId, trip) : 0,
    fees:
      (trip.airport === 'none' ? 0 : airportFee(plan, trip.airport, ledger)) +
      (trip.zoneId === null ? 0 : zoneFee(plan, trip.zoneId, ledger)) +
      (trip.vignette ? vignetteFee(tariff.vignettes, durationMin, ledger) : 0),
    // Hundredths of a kWh at hundredths of a forint, brought to millionths.
    credit: toHundredths(trip.chargedKwh) * tariff.chargingCredit * 100,
    trip,
    ledger,
  };
}

function discountAt(providerId: string, trip: Trip): number {
  return toTenths(trip.discounts.find(entry => entry.providerId === providerId)?.percent ?? 0);
}

/** From usage to the total in forints: discount, start fee, minimum, fees, credit, rounding. */
export function settle(rental: Rental, usage: Milli, startFee: Micro, minimum: Micro): number {
  const discount = usage * rental.discount;
  const fare = usage * MICRO_PER_MILLI - discount + startFee;
  const topUp = fare < minimum ? minimum - fare : 0;
  const owed = fare + topUp + rental.fees;
  const credit = rental.credit < owed ? rental.credit : owed;
  rental.ledger?.push(
    { key: 'discount', quantity: rental.discount / 10, amount: -discount },
    { key: 'startFee', amount: startFee },
    { key: 'minimum', rateHuf: rental.tariff.source.minChargeHuf, amount: topUp },
    {
      key: 'charging',
      quantity: rental.trip.chargedKwh,
      rateHuf: rental.tariff.chargingCredit / 100,
      amount: -credit,
    },
  );
  return roundToHuf(owed - credit);
}
