import { sampleList } from '@mennyi/dev/samples';
import { anyList, anyProfile, anyTrip, SEED } from '@mennyi/dev/samples/arbitraries';
import { runInHermes } from '@mennyi/dev/support/hermes';
import { main, type Question } from '@mennyi/dev/support/hermesQuotes';
import fc from 'fast-check';

it('prices, explains, validates and diffs in the Hermes VM as it does in Node', async () => {
  const lists = [sampleList, ...fc.sample(anyList, { seed: SEED, numRuns: 100 })];
  const questions = lists.flatMap((list, at): Question[] => {
    const trips = fc.array(anyTrip(list), { minLength: 30, maxLength: 30 });
    const question = fc.record({ list: fc.constant(list), trips, profile: anyProfile(list) });
    return fc.sample(question, { seed: SEED + at, numRuns: 1 });
  });

  const entry = require.resolve('@mennyi/dev/support/hermesQuotes');

  expect(await runInHermes<typeof main>(entry, questions)).toEqual(main(questions));
});
