import { aList, aPlan, aProvider, aTariff } from '@mennyi/dev/samples';
import { BASIC_PROFILE, prepareList } from '../estimate';
import { simpleTrip } from '../schema';
import { updateImpact } from '.';

type Rates = Record<string, number>;

function listOf(rates: Rates) {
  const vehicleTariffs = Object.entries(rates).map(([id, perMinuteHuf]) =>
    aTariff({ id, vehicleModel: id, vehicleCategory: id === 'van' ? id : 'small', perMinuteHuf }),
  );
  return prepareList(aList({ providers: [aProvider({ plans: [aPlan({ vehicleTariffs })] })] }));
}

describe('updateImpact on ten minutes in a small car', () => {
  it.each<[string, Rates, Rates, (number | undefined)[], boolean]>([
    ['a dearer winner', { a: 80, b: 100 }, { a: 90, b: 100 }, [800, 900], false],
    ['an overtaken winner', { a: 80, b: 100 }, { a: 110, b: 100 }, [800, 1_000], true],
    ['a rival that only draws level', { a: 80, b: 100 }, { b: 80, a: 80 }, [800, 800], false],
    ['a withdrawn winner', { a: 80, b: 80 }, { b: 80 }, [800, 800], true],
    ['a cheaper car of another category', { a: 80 }, { a: 80, van: 60 }, [800, 800], false],
    ['a first car', { van: 60 }, { a: 80 }, [undefined, 800], true],
    ['the last car going', { a: 80 }, { van: 60 }, [800, undefined], false],
  ])('reports %s', (_, was, now, totals, newWinner) => {
    const trip = simpleTrip(10, 0);
    const impact = updateImpact(listOf(was), listOf(now), trip, ['small'], BASIC_PROFILE);
    expect([impact.before?.totalHuf, impact.after?.totalHuf]).toEqual(totals);
    expect(impact.newWinner).toBe(newWinner);
  });
});
