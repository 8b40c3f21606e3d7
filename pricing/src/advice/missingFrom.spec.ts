import { aList, aPlan, aProvider, aTariff } from '@mennyi/dev/samples';
import { prepareList } from '../estimate';
import { simpleTrip } from '../schema';
import { missingFrom } from '.';

function listWithMover(active: boolean) {
  const mover = aProvider({
    id: 'mover',
    active,
    zones: [{ id: 'erd', name: 'Érd', feeHuf: 500 }],
    plans: [aPlan({ id: 'vans', vehicleTariffs: [aTariff({ id: 'v', vehicleCategory: 'Van' })] })],
  });
  return prepareList(aList({ providers: [aProvider(), mover] }));
}

describe('missingFrom', () => {
  const discounts = [{ providerId: 'mover', percent: 10 }];
  const move = { ...simpleTrip(60, 20), zoneId: 'erd', discounts };

  it('is null while some provider has each thing', () => {
    expect(missingFrom(listWithMover(true), move, ['small', 'van'])).toBeNull();
  });

  it('names what left with an inactive provider', () => {
    expect(missingFrom(listWithMover(false), move, ['small', 'van'])).toEqual({
      zoneId: 'erd',
      providerIds: ['mover'],
      categories: ['van'],
    });
  });

  it("doesn't miss a discount of nothing", () => {
    const trip = { ...simpleTrip(60, 20), discounts: [{ providerId: 'mover', percent: 0 }] };
    expect(missingFrom(listWithMover(false), trip, [])).toBeNull();
  });
});
