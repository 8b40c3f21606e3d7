import { cheapestOffer } from '../estimate/cheapest';
import { betterOffer, type Offer } from '../estimate/option';
import type { PreparedProvider, PreparedTariff } from '../estimate/prepared';
import type { Trip } from '../schema/trip';
import { risesUntil } from './steps';

/** A tariff that costs at least `floorHuf` while the trip grows up to `untilMin`. */
interface Contender {
  tariff: PreparedTariff;
  floorHuf: number;
  untilMin: number;
}

interface Standing {
  /** The provider's cheapest offer; null when it has no car. */
  offer: Offer | null;
  /** The winner comes first, since it is the likeliest to rule the others out next time. */
  contenders: Contender[];
  /** None of its totals falls while the trip grows up to this duration. */
  risesUntilMin: number;
}

/** Where each provider stands at one point of a growing trip. */
export interface Sample {
  durationMin: number;
  distanceKm: number;
  standings: Standing[];
  cheapest: Offer | null;
  leader: PreparedProvider | null;
}

export function unpriced(tariffs: readonly PreparedTariff[]): Standing {
  const contenders = tariffs.map(tariff => ({ tariff, floorHuf: 0, untilMin: 0 }));
  return { offer: null, contenders, risesUntilMin: 0 };
}

/** Prices a trip that has grown since `earlier`. What already cost more isn't priced again. */
export function sampleAfter(earlier: readonly Standing[], trip: Trip): Sample {
  const standings = earlier.map(standing => advance(standing, trip));
  const cheapest = standings.reduce<Offer | null>(
    (best, { offer }) => (offer ? betterOffer(best, offer) : best),
    null,
  );
  const leader = cheapest?.tariff.plan.provider ?? null;
  return {
    durationMin: trip.durationMin,
    distanceKm: trip.distanceKm,
    standings,
    cheapest,
    leader,
  };
}

function advance(earlier: Standing, trip: Trip): Standing {
  const { durationMin } = trip;
  const contenders: Contender[] = [];
  let best: Offer | null = null;
  let risesUntilMin = Infinity;
  for (let contender of earlier.contenders) {
    const { tariff } = contender;
    if (durationMin > tariff.maxDurationMin) {
      continue;
    }
    const floorHolds = durationMin <= contender.untilMin;
    if (!best || !floorHolds || contender.floorHuf <= best.totalHuf) {
      const offer = cheapestOffer(tariff, trip);
      const untilMin = floorHolds ? contender.untilMin : risesUntil(tariff, durationMin);
      contender = { tariff, floorHuf: offer.totalHuf, untilMin };
      best = betterOffer(best, offer);
    }
    if (best.tariff === tariff) {
      contenders.unshift(contender);
    } else {
      contenders.push(contender);
    }
    risesUntilMin = Math.min(risesUntilMin, contender.untilMin);
  }
  return { offer: best, contenders, risesUntilMin };
}
