import {
  BASIC_PROFILE,
  checkDraft,
  checkPublished,
  prepareList,
  rankTrip,
  simpleTrip,
  tripSchema,
} from '@mennyi/pricing';
import fc from 'fast-check';
import { aList, sampleList, scaledList } from '.';
import { anyList, anyTrip, SEED } from './arbitraries';

describe('sample lists', () => {
  it.each([
    ['the sample', sampleList],
    ['ten times the sample', scaledList(sampleList, 10)],
    ["the builders' list", aList()],
  ])('%s is valid for the curator and the app', (_, list) => {
    expect(checkDraft(list)).toEqual({ ok: true, list });
    expect(checkPublished(list)).toEqual({ ok: true, list });
  });

  it('multiplies the vehicles', () => {
    expect(prepareList(sampleList).vehicles.size).toBe(25);
    expect(prepareList(scaledList(sampleList, 10)).vehicles.size).toBe(250);
  });

  it('lets each provider win an everyday trip', () => {
    const list = prepareList(sampleList);
    const winners = [simpleTrip(15, 5), simpleTrip(240, 40), simpleTrip(1440, 150)].map(
      trip => rankTrip(list, trip, BASIC_PROFILE)[0]?.vehicle.provider.source.name,
    );
    expect(winners).toEqual(['MOL Limo', 'wigo', 'GreenGo']);
  });

  it('draws only valid lists and trips', () => {
    fc.assert(
      fc.property(anyList, fc.gen(), (list, draw) => {
        expect(checkDraft(list)).toEqual({ ok: true, list });
        expect(tripSchema.safeParse(draw(anyTrip, list)).error).toBeUndefined();
      }),
      { seed: SEED },
    );
  });
});
