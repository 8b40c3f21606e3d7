import { MAX_COMBINING_PACKAGES, type PriceList, type Tariff } from '@mennyi/pricing';
import { aList, aPackage, aPlan, aProvider, aTariff } from './builders';

/**
 * A legal list with as many chains as can be. Each package is about twice as long as the next, so
 * nearly every subset makes a chain, and all cost about the same a minute, so few can be ruled out.
 */
export function hardestList(tariffs: number): PriceList {
  const vehicleTariffs = Array.from({ length: tariffs }, (_, at) => hardTariff(at));
  return aList({ providers: [aProvider({ plans: [aPlan({ vehicleTariffs })] })] });
}

function hardTariff(at: number): Tariff {
  const packages = Array.from({ length: MAX_COMBINING_PACKAGES }, (_, rank) => {
    const jitter = (at * (rank * rank + 3)) % 7;
    const durationMin = 15 * 2 ** rank + jitter;
    return aPackage({
      id: `package-${rank}`,
      combines: true,
      durationMin,
      priceHuf: durationMin * 20 + ((at * (rank + 5)) % 11),
      includedKm: Math.floor((durationMin * (at % 3)) / 30),
      overtimePerMinuteHuf: 20 + (at % 4),
    });
  });
  return aTariff({ id: `tariff-${at}`, vehicleModel: `Car ${at}`, packages });
}
