import { optionTotal } from '../estimate/billing';
import { cheapestOffer } from '../estimate/cheapest';
import type { PreparedPackage, PreparedTariff } from '../estimate/prepared';
import type { Profile } from '../estimate/profile';
import type { Row } from '../estimate/rank';
import { openRental } from '../estimate/rental';
import type { Trip } from '../schema/trip';
import { usableTariffs } from './plans';

/** A rental that has begun as a row describes it. It is too late to pick or book a package. */
export interface RentalUnderWay {
  /** Its package was picked or booked beforehand, and can't be swapped. */
  onSamePackage: boolean;
  tariffs: PreparedTariff[];
  /** The bill if it ends as this trip; infinite where it may not last that long. */
  totalHuf(trip: Trip): number;
}

export function rentalUnderWay(row: Row, profile: Profile): RentalUnderWay {
  const onSamePackage = !row.option.parts.every(part => needsNoChoice(part.pkg));
  const tariffs = onSamePackage
    ? [row.tariff]
    : usableTariffs(row.vehicle, profile).map(tariff => ({
        ...tariff,
        packages: tariff.packages.filter(needsNoChoice),
        chainable: tariff.chainable.filter(needsNoChoice),
      }));
  const totalUnder = (tariff: PreparedTariff, trip: Trip): number => {
    if (trip.durationMin > tariff.maxDurationMin) {
      return Infinity;
    }
    return onSamePackage
      ? optionTotal(openRental(tariff, trip), row.option)
      : cheapestOffer(tariff, trip).totalHuf;
  };
  return {
    onSamePackage,
    tariffs,
    totalHuf: trip => Math.min(...tariffs.map(tariff => totalUnder(tariff, trip))),
  };
}

function needsNoChoice({ source: { activation = 'automatic' } }: PreparedPackage): boolean {
  return activation === 'automatic';
}
