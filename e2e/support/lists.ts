import { aList, aPackage, aPlan, aProvider, aTariff } from '@mennyi/dev/samples';
import type { PriceList, Provider } from '@mennyi/pricing';

/**
 * Hatch: 100 a minute, 80 a km, at least 500, or a day for 15,000 with 200 km and then 60 a km.
 * On Plus, for 990 a month, it is 90 a minute. The vignette is included.
 */
export function alfa(perMinuteHuf = 100): Provider {
  const packages = [aPackage({ activation: 'pickAtStart' })];
  const hatch = aTariff({ id: 'hatch', vehicleModel: 'Hatch', perMinuteHuf, packages });
  return aProvider({
    id: 'alfa',
    name: 'Alfa',
    airportFeeHuf: 1_000,
    priceUrl: 'https://alfa.example/prices',
    figuresDate: '2026-01-15',
    zones: [{ id: 'erd', name: 'Érd', feeHuf: 700 }],
    plans: [
      aPlan({ id: 'alfa-basic', vehicleTariffs: [hatch] }),
      aPlan({
        id: 'alfa-plus',
        name: 'Plus',
        monthlyFeeHuf: 990,
        vehicleTariffs: [{ ...hatch, id: 'hatch-plus', perMinuteHuf: 90 }],
      }),
    ],
  });
}

/**
 * Škoda: a start fee of 1,404 and 75 a minute, with free km; for students, 50 a minute.
 * Cargo, a van: 150 a minute and 100 a km, for one hour at most. The vignette is not included.
 */
export function beta(): Provider {
  const skoda = aTariff({
    id: 'skoda',
    vehicleModel: 'Škoda',
    electric: true,
    startFeeHuf: 1_404,
    perMinuteHuf: 75,
    parkingPerMinuteHuf: 25,
    perKmHuf: 0,
    chargingCreditPerKwhHuf: 100,
  });
  const cargo = aTariff({
    id: 'cargo',
    vehicleModel: 'Cargo',
    vehicleCategory: 'van',
    perMinuteHuf: 150,
    perKmHuf: 100,
    maxDurationMin: 60,
  });
  return aProvider({
    id: 'beta',
    name: 'Beta',
    vignetteIncluded: false,
    plans: [
      aPlan({ id: 'beta-basic', vehicleTariffs: [skoda, cargo] }),
      aPlan({
        id: 'beta-campus',
        name: 'Campus',
        eligibility: ['student'],
        vehicleTariffs: [{ ...skoda, id: 'skoda-campus', perMinuteHuf: 50 }],
      }),
    ],
  });
}

/** By default, 20 minutes and 10 km cost 2,800 by Hatch, 2,904 by Škoda and 4,000 by Cargo. */
export function listOf(providers = [alfa(), beta()]): PriceList {
  return aList({ providers });
}
