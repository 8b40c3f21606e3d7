import { cutShort, inLaterFormat, listOfVersion, Phone } from '../../test/phone';
import { PriceServiceError } from '../api/priceService';
import type { Stores } from './stores';

let phone: Phone;
let app: Stores;

beforeEach(async () => {
  phone = new Phone();
  app = await phone.launch();
  phone.publish(2);
  await app.updates.actions.check();
});

afterEach(() => jest.useRealTimers());

function expectLists(active: number, pending: number | null): void {
  expect(app.shelf.getState()).toEqual({
    active: listOfVersion(active),
    pending: pending && listOfVersion(pending),
  });
  const stored = [...phone.storage.items.keys()].filter(key => key.startsWith('prices:list:'));
  expect(stored.sort()).toEqual([active, pending].filter(Boolean).map(n => `prices:list:${n}`));
}

describe('Check now', () => {
  it('offers a higher version, and leaves the old one in use', () => {
    expectLists(1, 2);
  });

  it('replaces an offer with a newer one', async () => {
    phone.publish(3);
    await app.updates.actions.check();
    expectLists(1, 3);
  });

  it.each([1, 2])('downloads no list when the server is at version %i', async version => {
    phone.publish(version);
    phone.passHours(1);
    phone.priceService.getLatestList.mockClear();
    app = await phone.launch();
    await app.updates.actions.check();
    expect(phone.priceService.getLatestList).not.toHaveBeenCalled();
    expect(app.checkLog.getState().lastCheckedAt).toBe(phone.now.toISOString());
    expectLists(1, 2);
  });

  it('refuses a list that is older than the version announced', async () => {
    phone.publish(3);
    phone.priceService.getLatestList.mockResolvedValue(listOfVersion(1));
    await app.updates.actions.check();
    expect(app.updates.getState().problem).toBe('invalid');
    expectLists(1, 2);
  });

  it.each(['unreachable', 'invalid', 'laterFormat'] as const)(
    'reports "%s", and keeps the lists and the time of the last check',
    async failure => {
      const lastCheckedAt = phone.now.toISOString();
      phone.publish(3);
      phone.passHours(1);
      phone.priceService.getLatestList.mockRejectedValue(new PriceServiceError(failure));
      app = await phone.launch();
      await app.updates.actions.check();
      expect(app.updates.getState()).toMatchObject({ checking: false, problem: failure });
      expect(app.checkLog.getState()).toEqual({ lastCheckedAt });
      expectLists(1, 2);
    },
  );

  it('gives both calls 15 seconds together, and ignores a late answer', async () => {
    jest.useFakeTimers();
    const list = phone.publish(3);
    const slowly = () => new Promise<typeof list>(done => setTimeout(() => done(list), 10_000));
    phone.priceService.getLatestVersion.mockImplementation(slowly);
    phone.priceService.getLatestList.mockImplementation(slowly);

    void app.updates.actions.check();
    await jest.advanceTimersByTimeAsync(14_000);
    expect(app.updates.getState().checking).toBe(true);
    await jest.advanceTimersByTimeAsync(1_000);
    expect(app.updates.getState()).toMatchObject({ checking: false, problem: 'unreachable' });
    expect(phone.priceService.getLatestList.mock.lastCall?.[0]?.aborted).toBe(true);
    await jest.advanceTimersByTimeAsync(10_000);
    expectLists(1, 2);
  });

  it('downloads a damaged offer again', async () => {
    phone.alter('prices:list:2', cutShort);
    app = await phone.launch();
    await app.updates.catchUp();
    expect(app.shelf.getState().pending).toBeNull();
    await app.updates.actions.check();
    expectLists(1, 2);
  });

  it('leaves an offer of a later format alone', async () => {
    const text = phone.alter('prices:list:2', inLaterFormat);
    app = await phone.launch();
    await app.updates.actions.check();
    expect(app.updates.getState().problem).toBe('laterFormat');
    expect(phone.storage.items.get('prices:list:2')).toBe(text);
  });
});

describe('Apply', () => {
  it('installs the reviewed list after a restart, offline, whatever is published', async () => {
    phone.publish(3);
    phone.offline = true;
    app = await phone.launch();
    await app.updates.catchUp();
    expect(await app.updates.actions.apply()).toBe(true);
    expectLists(2, null);
  });

  it('installs the reviewed list while a check is storing a newer one', async () => {
    let applied: Promise<boolean> | undefined;
    phone.storage.injectFaults(call => {
      if (call.key === 'prices:list:3') {
        applied ??= app.updates.actions.apply();
      }
      return false;
    });
    phone.publish(3);
    await app.updates.actions.check();
    expect(await applied).toBe(true);
    app = await phone.launch();
    await app.updates.catchUp();
    expectLists(2, 3);
  });

  it('is not undone by a check that started before it', async () => {
    const list = phone.publish(3);
    phone.priceService.getLatestList.mockImplementation(() =>
      app.updates.actions.apply().then(() => list),
    );
    await app.updates.actions.check();
    expectLists(2, 3);
  });

  it('is one write, however often it is tapped', async () => {
    const { apply } = app.updates.actions;
    const setItem = jest.spyOn(phone.storage, 'setItem');
    expect(await Promise.all([apply(), apply()])).toEqual([true, true]);
    expect(await apply()).toBe(false);
    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('says that it failed, and keeps both lists', async () => {
    phone.storage.injectFaults(call => call.method === 'setItem' && 'fails');
    expect(await app.updates.actions.apply()).toBe(false);
    expect(app.updates.getState()).toMatchObject({ applying: false, problem: 'applyFailed' });
    expectLists(1, 2);
  });
});
