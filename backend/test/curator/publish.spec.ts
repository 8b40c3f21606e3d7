import { aList, aPlan, aProvider, aTariff, sampleList } from '@mennyi/dev/samples';
import { createTestDatabase, type TestDatabase } from '@mennyi/dev/support/database';
import type { DraftList } from '@mennyi/pricing';
import { readFileSync } from 'node:fs';
import { withPublishedLists } from '../../src/database';
import { Book } from './book';
import { Desk, type Setting } from './prices';

const desk = new Desk();
let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.drop());
afterAll(() => desk.clear());

const at = (perMinuteHuf: number): DraftList =>
  aList({
    providers: [aProvider({ plans: [aPlan({ vehicleTariffs: [aTariff({ perMinuteHuf })] })] })],
  });
const fileAt = (rate: number): string => desk.save(`${rate}.json`, at(rate));

const prices = (args: string, answer?: Setting['answer']) =>
  desk.prices(args, { databaseUrl: database.url, answer });
const makeLive = (rate: number) =>
  withPublishedLists(database.url, lists => lists.publish(at(rate)));

async function expectLive(version: number, rate: number): Promise<void> {
  const live = await withPublishedLists(database.url, lists => lists.latest());
  expect(live).toMatchObject({ version, providers: at(rate).providers });
}

async function expectRefusal(
  args: string,
  words: string,
  answer?: Setting['answer'],
): Promise<void> {
  const { status, stderr } = await prices(args, answer);
  expect([status, stderr]).toEqual([1, expect.stringContaining(words)]);
}

describe('prices publish', () => {
  it('takes a changed cell of the exported workbook live, after showing the change', async () => {
    await makeLive(100);
    await prices('export live.xlsx');
    const book = await Book.open(readFileSync(desk.path('live.xlsx')));
    desk.save('live.xlsx', await book.set('Tariffs', {}, { 'Per minute': '109 Ft' }).bytes());

    const { status, stdout } = await prices('publish live.xlsx', () => 'yes\n');
    expect(status).toBe(0);
    expect(stdout).toMatch(/dearer +City car · Basic: Per minute 100 → 109\sHUF/);
    expect(stdout).toMatch(/15\smin, 5\skm.* 1,900\sHUF.* 2,035\sHUF.* \+135\sHUF/);
    await expectLive(2, 109);
  });

  it('goes back by publishing an old version again', async () => {
    await makeLive(100);
    await makeLive(109);
    await expectRefusal('export old.json --version 7', 'no version 7');
    await prices('export old.json --version 1');
    expect((await prices('publish old.json --yes')).stdout).toContain('began as version 1');
    await expectLive(3, 100);
    expect((await prices('history')).stdout).toMatch(/3 │ \d{4}-.* live .*\n.* 2 │.*\n.* 1 │/);
  });

  it('shows all as added while nothing is published', async () => {
    expect((await prices(`diff ${fileAt(100)}`)).stdout).toMatch(/added .*City car/);
    await expectRefusal('export none.xlsx', 'Nothing is published yet');
  });

  it.each([
    ['no', () => 'no\n'],
    ['the end of the input', () => ''],
    ['silence', undefined],
  ])('publishes nothing when the answer is %s', async (_, answer) => {
    await makeLive(100);
    await expectRefusal(`publish ${fileAt(109)}`, 'Nothing was published', answer);
    await expectLive(1, 100);
  });

  it('needs more than --yes for a large change', async () => {
    await makeLive(100);
    await expectRefusal(`publish ${fileAt(1090)} --yes`, 'Per minute: 100 → 1,090');
    await prices('publish 1090.json --yes --accept-large-changes');
    await expectLive(2, 1090);
  });

  it('publishes a sample only when allowed, and its invented figures never as real', async () => {
    desk.save('real.json', { ...sampleList, sample: false });
    await expectRefusal('publish real.json --yes --allow-sample --accept-large-changes', 'made up');
    await expectRefusal(`publish ${desk.save('sample.json', sampleList)} --yes`, '--allow-sample');
    expect((await prices('publish sample.json --yes --allow-sample')).stdout).toContain(
      'Published version 1.',
    );
  });

  it('refuses an unchanged list, except to number it above the versions lost in a restore', async () => {
    await makeLive(100);
    await expectRefusal(`publish ${fileAt(100)} --yes`, 'no change');
    await prices('publish 100.json --yes --above-version 57');
    await expectLive(58, 100);
  });

  it('publishes what it showed, although the file changed while it asked', async () => {
    await prices(`publish ${fileAt(109)}`, () => desk.save('109.json', at(9)) && 'igen\n');
    await expectLive(1, 109);
  });

  it('guards against the list that went live while it asked', async () => {
    await makeLive(100);
    await expectRefusal(`publish ${fileAt(150)}`, '60 → 150', () =>
      makeLive(60).then(() => 'yes\n'),
    );
    await expectLive(2, 60);
  });

  it('takes no yes for changes that it had not shown', async () => {
    await makeLive(100);
    await expectRefusal(`publish ${fileAt(109)}`, 'then publish again', () =>
      makeLive(105).then(() => 'yes\n'),
    );
    await expectLive(2, 105);
  });

  it('gives two publications at once different versions', async () => {
    const both = await Promise.all([101, 102].map(rate => prices(`publish ${fileAt(rate)} --yes`)));
    expect(both.map(({ stdout }) => /Published version (\d)/.exec(stdout)?.[1]).sort()).toEqual([
      '1',
      '2',
    ]);
  });

  it('says in one line that the database is not set, or not there', async () => {
    await database.drop();
    for (const { status, stderr } of [await desk.prices('history'), await prices('history')]) {
      expect([status, stderr]).toEqual([1, expect.stringMatching(/^.*DATABASE_URL.*\n$/)]);
    }
  });
});
