import type { Trip } from '../schema/trip';
import { packageTotal } from './billing';
import { cheapestOffer, packageOption, perMinuteOffer } from './cheapest';
import { compareOffers, type Offer } from './option';
import type { PreparedPackage, PreparedTariff } from './prepared';
import { planAccess, type Profile } from './profile';
import type { Row } from './rank';
import { openRental } from './rental';

/** The other ways to be billed under the row's own plan, cheapest first. */
export function otherBillings(row: Row, trip: Trip): Offer[] {
  const { tariff } = row;
  const rental = openRental(tariff, trip);
  const perMinute = perMinuteOffer(rental);
  const offers = [perMinute];
  for (const pkg of tariff.packages) {
    const totalHuf = packageTotal(rental, pkg);
    const halfUsed = trip.durationMin * 2 >= pkg.durationMin;
    if (pkg.repeats || halfUsed || (isOffered(perMinute) && totalHuf < perMinute.totalHuf)) {
      offers.push({ tariff, option: packageOption(rental, pkg), totalHuf });
    }
  }
  // Chains are too many to list. The cheapest stands for them, unless it is one unfilled package.
  const chain = cheapestWith(tariff, trip, { packages: [], perMinuteUpToMin: 0 });
  if (chain.option.parts.some(({ pkg }) => pkg.durationMin < trip.durationMin)) {
    offers.push(chain);
  }

  const distinct = new Map<string, Offer>();
  for (const offer of [row, ...offers.filter(isOffered).sort(compareOffers)]) {
    const bought = offer.option.parts.map(({ pkg, count }) => `${count}×${pkg.order}`).join();
    distinct.set(bought, distinct.get(bought) ?? offer);
  }
  return [...distinct.values()].slice(1);
}

/** The vehicle's cheapest offer under each other plan that allows the trip, cheapest first. */
export function otherPlanOffers(row: Row, trip: Trip): Offer[] {
  return tariffsAllowing(row, trip)
    .filter(tariff => tariff !== row.tariff)
    .map(tariff => cheapestOffer(tariff, trip))
    .sort(compareOffers);
}

/** The vehicle's cheapest offer that needs no booking, where it has one. */
export function walkUpOffer(row: Row, trip: Trip, profile: Profile): Offer | null {
  const unbooked = (pkg: PreparedPackage): boolean => pkg.source.activation !== 'bookAhead';
  const offers = tariffsAllowing(row, trip)
    .filter(tariff => planAccess(tariff.plan, profile) === 'usable')
    .map(tariff =>
      cheapestWith(tariff, trip, {
        packages: tariff.packages.filter(unbooked),
        chainable: tariff.chainable.filter(unbooked),
      }),
    );
  return offers.filter(isOffered).sort(compareOffers)[0] ?? null;
}

function tariffsAllowing(row: Row, trip: Trip): PreparedTariff[] {
  return row.vehicle.tariffs.filter(tariff => trip.durationMin <= tariff.maxDurationMin);
}

function cheapestWith(tariff: PreparedTariff, trip: Trip, only: Partial<PreparedTariff>): Offer {
  return { ...cheapestOffer({ ...tariff, ...only }, trip), tariff };
}

function isOffered(offer: Offer): boolean {
  return offer.totalHuf !== Infinity;
}
