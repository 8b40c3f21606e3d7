import { SEED } from '@mennyi/dev/samples/arbitraries';
import fc from 'fast-check';
import { bestDeals, type Deal } from './bestDeals';

const costsOf = (cost: fc.Arbitrary<number>) => fc.array(cost, { minLength: 8, maxLength: 8 });

const anyDeal = fc.record({
  group: fc.nat(6),
  fee: fc.integer({ min: 1, max: 12 }),
  costs: costsOf(fc.oneof(fc.nat(12), fc.constant(Infinity))),
});

describe('bestDeals', () => {
  it('costs as little as the best of all sets with one deal a group', () => {
    const anyDeals = fc.array(anyDeal, { minLength: 8, maxLength: 14 });
    fc.assert(
      fc.property(anyDeals, costsOf(fc.nat(20)), (deals, baseCosts) => {
        const totalOf = (taken: Deal[]) =>
          baseCosts
            .map((base, item) => Math.min(base, ...taken.map(deal => deal.costs[item] ?? base)))
            .concat(taken.map(deal => deal.fee))
            .reduce((sum, amount) => sum + amount);
        const sets: Deal[][] = [[]];
        for (const deal of deals) {
          const withRoom = sets.filter(set => set.every(other => other.group !== deal.group));
          sets.push(...withRoom.map(set => [...set, deal]));
        }

        const taken = bestDeals(deals, baseCosts);
        expect(new Set(taken.map(deal => deal.group)).size).toBe(taken.length);
        expect(totalOf(taken)).toBe(Math.min(...sets.map(totalOf)));
      }),
      { seed: SEED, numRuns: 150 },
    );
  });
});
