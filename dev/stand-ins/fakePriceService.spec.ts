import {
  BASIC_PROFILE,
  checkPublished,
  diffLists,
  prepareList,
  rankTrip,
  simpleTrip,
  type PriceList,
} from '@mennyi/pricing';
import { sampleList } from '../samples';
import { createFakePriceService } from './fakePriceService';

function quickHopHuf(list: PriceList): number {
  return rankTrip(prepareList(list), simpleTrip(15, 5), BASIC_PROFILE)[0]?.totalHuf ?? 0;
}

it('serves the sample, then a valid newer list whose one change shows on a short trip', async () => {
  const service = createFakePriceService();
  expect(await service.getLatestList()).toEqual(sampleList);

  service.setMode('newer');
  const newer = await service.getLatestList();
  expect(checkPublished(newer).ok).toBe(true);
  expect(await service.getLatestVersion()).toEqual({ version: 2, validatedAt: newer.validatedAt });
  expect(diffLists(sampleList, newer).map(change => change.path)).toEqual([
    expect.stringMatching(/perMinuteHuf$/),
  ]);
  expect(quickHopHuf(newer)).toBe(quickHopHuf(sampleList) - 15);
});

it.each(['error', 'slow'] as const)(
  'is unreachable to a caller who gives up on "%s"',
  async mode => {
    const service = createFakePriceService();
    service.setMode(mode);
    const caller = new AbortController();
    const answer = service.getLatestVersion(caller.signal);
    caller.abort();
    await expect(answer).rejects.toMatchObject({ failure: 'unreachable' });
  },
);
