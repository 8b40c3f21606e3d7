import { aList, aProvider, sampleList } from '@mennyi/dev/samples';
import { createTestDatabase, runSql, type TestDatabase } from '@mennyi/dev/support/database';
import { withPublishedLists, type PublishedLists } from '.';

let database: TestDatabase;

const open = <Result>(work: (lists: PublishedLists) => Promise<Result>) =>
  withPublishedLists(database.url, work);

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.drop());

it("stamps each list with the next version and the time, whatever the draft's own stamps say", () =>
  open(async lists => {
    expect(await lists.latest()).toBeNull();
    const draft = aList({ version: 40, publishedAt: '2001-01-01T00:00:00Z' });
    const first = await lists.publish(draft);
    const second = await lists.publish(draft);

    expect(first).toMatchObject({ version: 1, validatedAt: first.publishedAt });
    expect(first.publishedAt).not.toBe(draft.publishedAt);
    expect(await lists.latest()).toEqual(second);
    expect(await lists.byVersion(1)).toEqual(first);
    expect(await lists.byVersion(3)).toBeNull();
    expect(await lists.history()).toEqual([
      { version: 2, publishedAt: new Date(second.publishedAt) },
      { version: 1, publishedAt: new Date(first.publishedAt) },
    ]);
  }));

it.each([
  ['the sample', sampleList],
  ['odd text', aList({ providers: [aProvider({ name: `ő'); --\\ "\u0000 🚗 \ud83d` })] })],
])('gives back %s byte for byte, key order included', (_name, draft) =>
  open(async lists => {
    const published = await lists.publish(draft);
    expect(JSON.stringify(await lists.latest())).toBe(JSON.stringify(published));
  }),
);

it('lets several processes migrate and publish at once, each seeing the one before', async () => {
  const steps: string[] = [];
  await Promise.all(
    Array.from({ length: 4 }, () =>
      open(lists =>
        lists.publish(aList(), (live, next) => steps.push(`${live?.version ?? 0}→${next.version}`)),
      ),
    ),
  );
  expect(steps).toEqual(['0→1', '1→2', '2→3', '3→4']);
});

it('stores nothing and uses up no version for a refused or invalid list', () =>
  open(async lists => {
    const refuse = () => {
      throw new Error('Refused.');
    };
    await expect(lists.publish(aList(), refuse)).rejects.toThrow('Refused.');
    await expect(lists.publish(aList({ providers: [] }))).rejects.toThrow('not valid');
    expect((await lists.publish(aList())).version).toBe(1);
  }));

it.each(['update price_lists set version = 9', 'delete from price_lists', 'truncate price_lists'])(
  'refuses "%s"',
  async statement => {
    await open(lists => lists.publish(aList()));
    await expect(runSql(database.url, statement)).rejects.toThrow('never changes');
  },
);

it('numbers past the versions that a restore lost, and never back', () =>
  open(async lists => {
    const restored = await lists.publish(aList());
    expect(await lists.raiseNextVersionAbove(7)).toBe(8);
    expect(await lists.raiseNextVersionAbove(7)).toBe(8);
    expect(await lists.raiseNextVersionAbove(3)).toBe(8);
    expect(await lists.latest()).toEqual(restored);

    expect((await lists.publish(aList())).version).toBe(8);
    expect((await lists.publish(aList())).version).toBe(9);
    expect(await lists.raiseNextVersionAbove(2)).toBe(10);
  }));
