import { aList, aPackage, aPlan, aProvider, aTariff } from '@mennyi/dev/samples';

/** Has a row on every sheet. libreoffice.xlsx is its workbook: see that file's test. */
export const smallList = aList({
  taxi: { baseFeeHuf: 1300, airportBaseFeeHuf: 2100, perKmHuf: 520 },
  categoryLabels: [{ id: 'van', en: 'Van', hu: 'Furgon' }],
  eligibilityLabels: [{ id: 'student', en: 'Student', hu: 'Diák' }],
  providers: [
    aProvider({
      id: 'alpha',
      name: 'Alpha',
      figuresDate: '2027-01-31',
      note: { en: 'Park inside\nthe zone.', hu: ' Őrzött  parkoló. ' },
      zones: [{ id: 'erd', name: 'Érd', feeHuf: 900 }],
      plans: [
        aPlan({
          vehicleTariffs: [
            aTariff({ perMinuteHuf: 32.3, parkingPerMinuteHuf: 20, packages: [aPackage()] }),
            aTariff({ id: 'sum', vehicleModel: '=1+1', electric: true }),
          ],
        }),
        aPlan({
          id: 'plus',
          name: 'Plus',
          monthlyFeeHuf: 1690,
          eligibility: ['student'],
          zoneFeesHuf: { erd: 450 },
          vehicleTariffs: [
            aTariff({
              id: 'five',
              vehicleModel: '500',
              vehicleCategory: 'van',
              vignettes: [{ days: 1, priceHuf: 500 }],
            }),
          ],
        }),
      ],
    }),
  ],
});
