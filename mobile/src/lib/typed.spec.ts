import { SEED } from '@mennyi/dev/samples/arbitraries';
import { TRIP_RANGES } from '@mennyi/pricing';
import fc from 'fast-check';
import { durationText, tidyDuration, typedClock, typedMinutes, typedNumber } from './typed';

describe('a typed distance', () => {
  it.each([
    ['7,5', 7.5],
    ['7.50', 7.5],
    [' 1 200', 1200],
    ['0', 0],
    ['5000', 5000],
  ])('"%s" is %d', (text, km) => {
    expect(typedNumber(text, TRIP_RANGES.distanceKm)).toBe(km);
  });

  it.each(['', '-5', '−5', '1,200', '1e3', '7.55', '5000.1'])('"%s" is refused', text => {
    expect(typedNumber(text, TRIP_RANGES.distanceKm)).toBeNull();
  });
});

describe('a typed duration', () => {
  it.each([
    [{ minutes: '90' }, 90],
    [{ hours: '1,5' }, 90],
    [{ hours: '4.1', minutes: '' }, 246],
    [{ days: '1', hours: '2', minutes: '3' }, 1563],
    [{ minutes: '1,5' }, null],
    [{ hours: '2', minutes: '-5' }, null],
  ])('%j is %p minutes', (text, minutes) => {
    expect(typedMinutes(text)).toBe(minutes);
  });

  it('is tidied only when it is allowed', () => {
    const tooLong = { days: '30', hours: '', minutes: '90' };
    expect(tidyDuration({ ...tooLong, days: '' })).toEqual({
      days: '0',
      hours: '1',
      minutes: '30',
    });
    expect(tidyDuration(tooLong)).toBe(tooLong);
  });

  it('reads back what it wrote', () => {
    fc.assert(
      fc.property(fc.integer(TRIP_RANGES.durationMin), minutes => {
        expect(typedMinutes(durationText(minutes))).toBe(minutes);
      }),
      { seed: SEED },
    );
  });
});

it.each([
  ['17:30', 1050],
  ['17.30', 1050],
  ['17,30', 1050],
  ['1730', 1050],
  ['930', 570],
  [' 9 ', 540],
  ['24:00', 1440],
  ['24:01', null],
  ['17:5', null],
  ['1760', null],
  ['', null],
])('the time "%s" is %p minutes after midnight', (text, minutes) => {
  expect(typedClock(text)).toBe(minutes);
});
