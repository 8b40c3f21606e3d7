import type { Offer } from '../estimate/option';
import type { Profile } from '../estimate/profile';
import { priceVehicle, type Row } from '../estimate/rank';
import { MINUTES_PER_HOUR } from '../numbers/format';
import { extendTrip, type Trip } from '../schema/trip';
import { paidKilometres, paidMinutes } from './paidFor';
import { usableTariffs } from './plans';
import { coveredMin, nextStep } from './steps';
import { rentalUnderWay } from './underWay';

const DELAY_MIN = 15;

/** "A little sooner" is up to a fifth of the trip, and two hours at most. */
const SOONER_PARTS = 5;
const SOONER_MAX_MIN = 2 * MINUTES_PER_HOUR;

/** A field is null when there is nothing true and worth saying. */
export interface PriceEdges {
  /** This many more minutes leave the total as it is; one more changes it or passes the cap. */
  paidMin: number | null;
  /** The same for distance, in steps of 0.1 km. */
  paidKm: number | null;
  /** Ending a little sooner fits a cheaper package, or keeps per-minute billing. */
  sooner: { minutes: number; savingHuf: number; offer: Offer } | null;
  delay: {
    minutes: number;
    /** Negative where a new day's included km outweigh the time; 0 when `overCap`. */
    extraHuf: number;
    overCap: boolean;
    /** The package was picked or booked beforehand, so the delay is priced on it. */
    onSamePackage: boolean;
    /** That package has no overtime: the delay pays for a whole further one. */
    buysAgain: boolean;
  };
}

/** What happens to an available row's total if the trip turns out a little different. */
export function priceEdges(row: Row, trip: Trip, profile: Profile): PriceEdges | null {
  if (!row.available) {
    return null;
  }
  const rental = rentalUnderWay(row, profile);
  const late = extendTrip(trip, DELAY_MIN, 0);
  const lateHuf = rental.totalHuf(late);
  const overCap = lateHuf === Infinity;
  return {
    paidMin: paidMinutes(rental, trip),
    paidKm: paidKilometres(rental, trip),
    sooner: soonerPackage(row, trip, profile),
    delay: {
      minutes: DELAY_MIN,
      extraHuf: overCap ? 0 : lateHuf - row.totalHuf,
      overCap,
      onSamePackage: rental.onSamePackage,
      buysAgain: rental.onSamePackage && !overCap && repeatsFor(row, late),
    },
  };
}

function repeatsFor({ option }: Row, late: Trip): boolean {
  const repeats = option.kind === 'package' && option.parts.some(({ pkg }) => pkg.repeats);
  return repeats && late.durationMin > coveredMin(option);
}

function runsOutAt({ option, tariff }: Offer): number {
  return option.kind === 'perMinute' ? tariff.perMinuteUpToMin : coveredMin(option);
}

/** The nearest end of another billing that costs less. Saving the row's own overtime is no news. */
function soonerPackage(row: Row, trip: Trip, profile: Profile): PriceEdges['sooner'] {
  const { durationMin } = trip;
  const tariffs = usableTariffs(row.vehicle, profile);
  const stepFrom = (fromMin: number): number =>
    Math.min(...tariffs.map(tariff => nextStep(tariff, fromMin)));
  const slackMin = Math.min(Math.floor(durationMin / SOONER_PARTS), SOONER_MAX_MIN);

  let nearest: PriceEdges['sooner'] = null;
  for (let end = stepFrom(durationMin - slackMin); end < durationMin; end = stepFrom(end + 1)) {
    const minutes = durationMin - end;
    const offer = priceVehicle(row.vehicle, extendTrip(trip, -minutes, 0), profile);
    const fitsOthers = offer && runsOutAt(offer) === end && runsOutAt(row) !== end;
    if (fitsOthers && offer.totalHuf < row.totalHuf) {
      nearest = { minutes, savingHuf: row.totalHuf - offer.totalHuf, offer };
    }
  }
  return nearest;
}
