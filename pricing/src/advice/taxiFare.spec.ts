import { aList } from '@mennyi/dev/samples';
import { prepareList } from '../estimate';
import { simpleTrip } from '../schema';
import { taxiFareHuf } from '.';

describe('taxiFareHuf', () => {
  const taxi = { baseFeeHuf: 1_300, airportBaseFeeHuf: 2_100, perKmHuf: 520 };
  const list = prepareList(aList({ taxi }));

  it('is the base fee and the distance, for up to two hours', () => {
    expect(taxiFareHuf(list, simpleTrip(120, 4))).toBe(3_380);
    expect(taxiFareHuf(list, simpleTrip(121, 4))).toBeNull();
  });

  it.each(['to', 'from', 'both'] as const)('starts from one airport base fee (%s)', airport => {
    expect(taxiFareHuf(list, { ...simpleTrip(40, 20), airport })).toBe(2_100 + 10_400);
  });

  it('rounds half up where binary fractions would round down', () => {
    const byKm = prepareList(aList({ taxi: { ...taxi, baseFeeHuf: 0, perKmHuf: 85 } }));
    expect(taxiFareHuf(byKm, simpleTrip(10, 8.7))).toBe(740);
  });

  it('is null for a list without a fare', () => {
    expect(taxiFareHuf(prepareList(aList()), simpleTrip(10, 4))).toBeNull();
  });
});
