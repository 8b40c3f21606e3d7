import type { Trip } from '../schema/trip';
import { chainTotal, packageTotal, perMinuteTotal, timesBought } from './billing';
import type { Milli } from './money';
import { betterOffer, PER_MINUTE, type BillingOption, type Offer, type Part } from './option';
import type { PreparedPackage, PreparedTariff } from './prepared';
import { openRental, settle, type Rental } from './rental';

/** The cheapest way to be billed for a trip under one tariff, whatever its cap. */
export function cheapestOffer(tariff: PreparedTariff, trip: Trip): Offer {
  const rental = openRental(tariff, trip);
  let best = perMinuteOffer(rental);
  for (const pkg of tariff.packages) {
    const totalHuf = packageTotal(rental, pkg);
    if (totalHuf <= best.totalHuf) {
      best = betterOffer(best, { tariff, option: packageOption(rental, pkg), totalHuf });
    }
  }
  return improveByChains(rental, best, [], rental.durationMin, 0);
}

/** Where per-minute billing isn't offered, its total is infinite, so that any package beats it. */
export function perMinuteOffer(rental: Rental): Offer {
  const { tariff } = rental;
  const offered = rental.durationMin <= tariff.perMinuteUpToMin;
  return { tariff, option: PER_MINUTE, totalHuf: offered ? perMinuteTotal(rental) : Infinity };
}

export function packageOption(rental: Rental, pkg: PreparedPackage): BillingOption {
  return { kind: 'package', parts: [{ pkg, count: timesBought(rental, pkg) }] };
}

/** Tries every way to continue `chain`, whose packages cost `spent` and leave `leftMin` uncovered. */
function improveByChains(
  rental: Rental,
  bestSoFar: Offer,
  chain: Part[],
  leftMin: number,
  spent: Milli,
  shorterThanMin = Infinity,
): Offer {
  const { tariff } = rental;
  let best = bestSoFar;
  for (const pkg of tariff.chainable) {
    if (pkg.durationMin >= shorterThanMin) {
      continue;
    }
    const first = chain[0]?.pkg ?? pkg;
    const fits = leftMin / pkg.durationMin;
    // At most two rounds: the floor, if that is at least 1, and the ceiling.
    for (let count = Math.floor(fits) || 1; count < fits + 1; count++) {
      const price = spent + count * pkg.price;
      if (settle(rental, price, first.startFee, 0) > best.totalHuf) {
        break;
      }
      chain.push({ pkg, count });
      const totalHuf = chainTotal(rental, first, chain);
      if (totalHuf <= best.totalHuf) {
        const option: BillingOption = { kind: 'chain', parts: chain.slice() };
        best = betterOffer(best, { tariff, option, totalHuf });
      }
      if (count < fits) {
        const stillLeftMin = leftMin - count * pkg.durationMin;
        best = improveByChains(rental, best, chain, stillLeftMin, price, pkg.durationMin);
      }
      chain.pop();
    }
  }
  return best;
}
