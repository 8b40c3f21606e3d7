import { sampleList } from '@mennyi/dev/samples';
import { anyList, SEED } from '@mennyi/dev/samples/arbitraries';
import fc from 'fast-check';
import { fieldAt, formatPath, isMoney, labelOf, type Field } from '..';
import { spotsOf } from '../../test/edits';

describe('the field tables', () => {
  const spots = fc.sample(anyList, { seed: SEED, numRuns: 20 }).flatMap(list => spotsOf(list));

  it('label every place of a list', () => {
    expect(spots.filter(({ path }) => !fieldAt(path)?.label.hu)).toEqual([]);
  });

  it('know every amount as money, with the way in which it gets dearer', () => {
    const wrong = spots.filter(({ path, value }) => {
      const field = fieldAt(path) as Field;
      return (
        typeof value === 'number' &&
        formatPath(path).includes('Huf') !== (isMoney(field) && field.dearerWhen !== undefined)
      );
    });
    expect(wrong).toEqual([]);
  });

  it('have nothing for a name that every object inherits', () => {
    expect(fieldAt(['providers', 0, 'constructor'])).toBeUndefined();
  });
});

describe('labelOf', () => {
  it("uses the list's name in any letter case, or else the key", () => {
    expect(labelOf(sampleList.categoryLabels, 'VAN', 'hu')).toBe('Furgon');
    expect(labelOf(undefined, 'cabrio', 'hu')).toBe('Cabrio');
  });
});
