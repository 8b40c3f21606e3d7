import { withPublishedLists } from '@mennyi/backend/src/database';
import { aList, sampleList } from '../samples';
import { createTestDatabase, type TestDatabase } from '../support/database';
import { seedSample } from './seed';

let database: TestDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.drop());

it('publishes the sample once into an empty database, however many start together', () =>
  withPublishedLists(database.url, async lists => {
    const seeded = await Promise.all([seedSample(lists), seedSample(lists), seedSample(lists)]);
    expect(seeded.sort()).toEqual([false, false, true]);
    expect(await lists.latest()).toMatchObject({ version: 1, providers: sampleList.providers });
  }));

it('leaves a published list alone', () =>
  withPublishedLists(database.url, async lists => {
    const real = await lists.publish(aList());
    expect(await seedSample(lists)).toBe(false);
    expect(await lists.latest()).toEqual(real);
  }));

it('gives way to a publication that is under way', () =>
  withPublishedLists(database.url, async lists => {
    let seeding;
    const real = await lists.publish(aList(), () => {
      seeding = seedSample(lists);
    });
    await expect(seeding).resolves.toBe(false);
    expect(await lists.latest()).toEqual(real);
  }));

it('offers no sample to phones that hold prices which a restore lost', () =>
  withPublishedLists(database.url, async lists => {
    await lists.raiseNextVersionAbove(4);
    expect(await seedSample(lists)).toBe(false);
    expect(await lists.latest()).toBeNull();
  }));
