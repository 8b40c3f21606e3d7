import { aPackage } from '@mennyi/dev/samples';
import { diffLists, type DraftList, type Tariff } from '@mennyi/pricing';
import { Book } from '../../../test/curator/book';
import { smallList } from '../../../test/curator/smallList';

let book: Book;

beforeEach(async () => {
  book = await Book.of(smallList);
});

function tariffOf(list: DraftList, model: string): Tariff | undefined {
  const tariffs = list.providers.flatMap(one => one.plans).flatMap(plan => plan.vehicleTariffs);
  return tariffs.find(tariff => tariff.vehicleModel === model);
}

function addCar(model: string): Book {
  return book.add('Tariffs', { Vehicle: model, 'Tariff id': null }, {});
}

describe('editing a workbook', () => {
  it('fills the empty template without a single id', async () => {
    const [Provider, Plan, Vehicle] = ['Új Autó', 'Alap', 'Mini'];
    const prices = { 'Start fee': 0, 'Per minute': 100, 'Per km': 80, 'Minimum charge': 500 };
    const list = await (
      await Book.of({ currency: 'HUF', providers: [] })
    )
      .add('Providers', {
        Provider,
        'In service': 'yes',
        'Vignette included': 'yes',
        'Airport fee': 0,
      })
      .add('Plans', { Provider, Plan, 'Monthly fee': 0 })
      .add('Tariffs', { Provider, Plan, Vehicle, Category: 'small', Electric: 'no', ...prices })
      .read();
    // Users' settings hold these ids, so the way that they are made must never change.
    expect(list.providers).toMatchObject([
      {
        id: 'uj-auto-1c3122',
        plans: [
          {
            id: 'alap-27d4fe',
            providerId: 'uj-auto-1c3122',
            vehicleTariffs: [{ id: 'mini-a9fd1d' }],
          },
        ],
      },
    ]);
  });

  it('gives a new row the same id whatever is added, moved or removed around it', async () => {
    const id = tariffOf(await addCar('Mini+').read(), 'Mini+')?.id;
    const [header = [], ...rows] = addCar('Mini').rows('Tariffs').splice(0);
    book.rows('Tariffs').push(header, ...rows.reverse());
    const list = await book.read();
    expect(tariffOf(list, 'Mini+')?.id).toBe(id);
    expect(tariffOf(list, 'Mini')?.id).toMatch(/^mini-/);
  });

  it('leaves an id with the renamed row that has it', async () => {
    const published = await addCar('Mini').read();
    book = (await Book.of(published)).set('Tariffs', { Vehicle: 'Mini' }, { Vehicle: 'Old Mini' });
    const list = await addCar('Mini').read();
    expect(tariffOf(list, 'Old Mini')?.id).toBe(tariffOf(published, 'Mini')?.id);
    book.add('Tariffs', { Vehicle: 'Other', 'Tariff id': 'other' }, {});
    expect(tariffOf(await book.read(), 'Mini')).toEqual(tariffOf(list, 'Mini'));
  });

  it('gives a new zone the id of the same place at another provider', async () => {
    book.add('Providers', { Provider: 'Beta', 'Provider id': null }, {});
    for (const [Provider, Zone] of [
      ['Beta', 'érd'],
      ['Beta', 'Vác'],
      ['Alpha', 'Vác'],
    ] as const) {
      book.add('Zones', { Provider, Zone, 'Zone fee': 1 });
    }
    const [alpha, beta] = (await book.read()).providers.map(one => one.zones.map(({ id }) => id));
    expect(beta).toEqual(['erd', expect.stringMatching(/^vac-/)]);
    expect(alpha).toEqual(beta);
  });

  it('moves a copied package to the vehicle that it names, although it keeps the old ids', async () => {
    const list = await addCar('Mini').add('Packages', { Vehicle: 'mini' }, {}).read();
    expect(tariffOf(list, 'Mini')?.packages).toEqual([aPackage()]);
    expect(tariffOf(list, 'City car')?.packages).toEqual([aPackage()]);
  });

  it('refuses a copied package whose vehicle is misspelt', async () => {
    expect(await addCar('Mini').add('Packages', { Vehicle: 'Mnii' }, {}).faults()).toEqual([
      expect.stringMatching(/cell C3.* "Tariffs" has no row for "Alpha", "Basic", "Mnii"/),
    ]);
  });

  it('names both rows when a copy keeps its id, since the copy may be the upper one', async () => {
    book.add('Tariffs', {}, {}).set('Tariffs', {}, { Vehicle: 'Mini' });
    book.add('Packages', { 'Package length': '2 days' }, {});
    expect(await book.faults()).toEqual([
      expect.stringMatching(
        /row 5, column "Tariff id".* Row 2 has the same id\. Empty it in whichever/,
      ),
      expect.stringMatching(/row 3, column "Package id".* Row 2 has the same id/),
    ]);
  });

  it("does not hand a renamed vehicle's packages to the one that has its old name", async () => {
    addCar('City car').set('Tariffs', {}, { Vehicle: 'Old city car' });
    expect(await book.faults()).toEqual([
      expect.stringMatching(/"Packages", row 2.* names in row 5, but this "Tariff id" in row 2/),
    ]);
    const list = await book.set('Packages', {}, { 'Tariff id': null }).read();
    expect(tariffOf(list, 'City car')?.packages).toEqual([aPackage()]);
  });

  it("does not leave a copied package with the old vehicle after its plan's rename", async () => {
    addCar('Mini').add('Packages', { Vehicle: 'Mini', 'Package id': null }, {});
    expect(await book.set('Plans', {}, { Plan: 'Free' }).faults()).toContainEqual(
      expect.stringMatching(/cell C3.* no row for "Alpha", "Basic", "Mini"/),
    );
  });

  it('renames a provider, a plan, a zone and a vehicle in one cell each', async () => {
    book
      .set('Providers', {}, { Provider: 'Omega' })
      .set('Plans', {}, { Plan: 'Free' })
      .set('Zones', {}, { Zone: 'Érd centre' })
      .set('Tariffs', {}, { Vehicle: 'Town car' });
    const changes = diffLists(smallList, await book.read());
    expect(changes.map(change => change.new)).toEqual(['Omega', 'Érd centre', 'Free', 'Town car']);
  });

  it('renames a zone at one of two providers that share it', async () => {
    const beta = { Provider: 'Beta', 'Provider id': null };
    book.add('Providers', beta, {}).add('Zones', beta, {});
    book.add('Plans', { ...beta, 'Plan id': null }, { Plan: 'Plus' });
    book.add('Plan zone fees', { Provider: 'Beta', 'Plan id': null, 'Zone fee': 1 }, {});
    const { providers } = await book.set('Zones', {}, { Zone: 'Érd centre' }).read();
    expect(providers.map(({ plans }) => plans.at(-1)?.zoneFeesHuf)).toEqual([
      { erd: 450 },
      { erd: 1 },
    ]);
  });

  it('names the packages that a removed vehicle leaves behind', async () => {
    book.rows('Tariffs').splice(1, 1);
    expect(await book.faults()).toEqual([expect.stringMatching(/"Packages", row 2.* "City car"/)]);
  });
});
