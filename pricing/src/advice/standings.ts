import { cheapestOffer } from '../estimate/cheapest';
import { betterOffer, type Offer } from '../estimate/option';
import type { PreparedTariff } from '../estimate/prepared';
import type { Trip } from '../schema/trip';
import { risesUntil } from './steps';

/** A tariff that costs at least `floorHuf` while the trip grows up to `untilMin`. */
interface Contender {
  tariff: PreparedTariff;
  floorHuf: number;
  untilMin: number;
}

/** Where one provider stands at one point of a growing trip. */
export interface Standing {
  /** Its cheapest offer; null when it has no car. */
  offer: Offer | null;
  /** The last winner comes first, since it is the likeliest to rule the others out. */
  contenders: Contender[];
}

export function unpriced(tariffs: readonly PreparedTariff[]): Standing {
  return { offer: null, contenders: tariffs.map(tariff => ({ tariff, floorHuf: 0, untilMin: 0 })) };
}

/** The standing for a trip no shorter than the last. What already cost more isn't priced again. */
export function advance(earlier: Standing, trip: Trip): Standing {
  const { durationMin } = trip;
  const standing: Standing = { offer: null, contenders: earlier.contenders.slice() };
  earlier.contenders.forEach(({ tariff, floorHuf, untilMin }, index) => {
    const { offer: best, contenders } = standing;
    const floorHolds = durationMin <= untilMin;
    if ((floorHolds && best && floorHuf > best.totalHuf) || durationMin > tariff.maxDurationMin) {
      return;
    }
    const offer = cheapestOffer(tariff, trip);
    const priced = {
      tariff,
      floorHuf: offer.totalHuf,
      untilMin: floorHolds ? untilMin : risesUntil(tariff, durationMin),
    };
    contenders[index] = priced;
    if (betterOffer(best, offer) === offer) {
      standing.offer = offer;
      contenders[index] = contenders[0] ?? priced;
      contenders[0] = priced;
    }
  });
  return standing;
}
