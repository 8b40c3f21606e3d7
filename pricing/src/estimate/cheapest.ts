import type { Trip } from '../schema/trip';
import { packageTotal, perMinuteTotal, timesBought } from './billing';
import { improveByChains } from './chains';
import { betterOffer, PER_MINUTE, type BillingOption, type Offer } from './option';
import type { PreparedPackage, PreparedTariff } from './prepared';
import { openRental, type Rental } from './rental';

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
  return tariff.chainable.length > 0
    ? improveByChains(rental, best, [], 0, 0, rental.durationMin)
    : best;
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
