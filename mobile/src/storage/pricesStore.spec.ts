import { aDraft, cutShort, inLaterFormat, listOfVersion, Phone } from '../../test/phone';

const READY = { status: 'ready', problem: null };

let phone: Phone;

beforeEach(() => {
  phone = new Phone();
});

describe('the first launch', () => {
  it('needs prices when offline, calls nobody, and downloads once on Retry', async () => {
    phone.offline = true;
    const { prices, shelf, checkLog } = await phone.launch();
    expect(prices.getState()).toEqual({ status: 'needed', problem: 'unreachable' });
    expect(phone.priceService.getLatestList).not.toHaveBeenCalled();

    phone.offline = false;
    const statuses: string[] = [];
    prices.subscribe(() => statuses.push(prices.getState().status));
    prices.actions.retry();
    await prices.open();

    expect(statuses).toEqual(['opening', 'downloading', 'ready']);
    expect(phone.priceService.getLatestList).toHaveBeenCalledTimes(1);
    expect(shelf.getState().active).toEqual(listOfVersion(1));
    expect(checkLog.getState().lastCheckedAt).toBe(phone.now.toISOString());
  });

  it('does not point to a list that Android cannot read back', async () => {
    Object.assign(phone.published, { unknownField: 'ő'.repeat(1_100_000) });
    const { prices } = await phone.launch();
    expect(prices.getState()).toEqual({ status: 'needed', problem: 'storage' });
    expect(phone.storage.items.has('prices:pointer')).toBe(false);
  });

  it('stores the fields that it does not know', async () => {
    Object.assign(phone.published, { scooters: [{ data: 'Lime' }] });
    await phone.launch();
    phone.offline = true;
    expect((await phone.launch()).shelf.getState().active).toEqual(phone.published);
  });
});

describe('a later launch, with version 2 on the server', () => {
  beforeEach(async () => {
    const app = await phone.launch();
    await app.journeys.actions.add(aDraft());
    await app.preferences.actions.update(() => ({ theme: 'dark' }));
    phone.publish(2);
    phone.priceService.getLatestList.mockClear();
  });

  it('opens the stored list without the network', async () => {
    const { shelf } = await phone.launch();
    expect(shelf.getState().active).toEqual(listOfVersion(1));
    expect(phone.priceService.getLatestList).not.toHaveBeenCalled();
  });

  it('is ready without reading the pending list', async () => {
    await (await phone.launch()).updates.actions.check();
    const getItem = jest.spyOn(phone.storage, 'getItem');
    expect((await phone.launch()).prices.getState()).toEqual(READY);
    expect(getItem).toHaveBeenCalledWith('prices:list:1');
    expect(getItem).not.toHaveBeenCalledWith('prices:list:2');
  });

  it.each([
    ['a list that is cut short', 'prices:list:1', cutShort],
    [
      'a list with one wrong digit',
      'prices:list:1',
      (text: string) => text.replace(':101,', ':107,'),
    ],
    ['a damaged pointer', 'prices:pointer', cutShort],
  ])('goes back to the loader after %s, and keeps the rest', async (_, key, damage) => {
    phone.alter(key, damage);
    phone.offline = true;
    const app = await phone.launch();
    expect(app.prices.getState()).toEqual({ status: 'needed', problem: 'unreachable' });

    phone.offline = false;
    await app.prices.open();
    const { shelf, journeys, preferences } = await phone.launch();
    expect(shelf.getState().active).toEqual(listOfVersion(2));
    expect(journeys.getState().journeys).toMatchObject([aDraft()]);
    expect(preferences.getState().preferences.theme).toBe('dark');
  });

  it.each(['prices:pointer', 'prices:list:1'])(
    'downloads nothing when %s fails to read',
    async key => {
      phone.storage.injectFaults(call => call.key === key && 'fails');
      const { prices, shelf } = await phone.launch();
      expect(prices.getState()).toEqual({ status: 'needed', problem: 'storage' });

      phone.storage.mend();
      await prices.open();
      expect(shelf.getState().active).toEqual(listOfVersion(1));
      expect(phone.priceService.getLatestList).not.toHaveBeenCalled();
    },
  );

  it('gives up on a list that still fails to read at the third Retry', async () => {
    phone.storage.injectFaults(call => call.key === 'prices:list:1' && 'fails');
    const { prices } = await phone.launch();
    await prices.open();
    await prices.open();
    expect(phone.priceService.getLatestList).not.toHaveBeenCalled();
    await prices.open();
    expect(prices.getState()).toEqual(READY);
  });

  it.each(['prices:pointer', 'prices:list:1'])('never replaces %s of a later format', async key => {
    phone.alter(key, inLaterFormat);
    const stored = new Map(phone.storage.items);
    const { prices } = await phone.launch();
    for (let retry = 0; retry < 5; retry++) {
      await prices.open();
    }
    expect(prices.getState()).toEqual({ status: 'needed', problem: 'laterFormat' });
    expect(phone.storage.items).toEqual(stored);
  });
});
