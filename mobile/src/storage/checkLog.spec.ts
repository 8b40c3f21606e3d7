import { listOfVersion, Phone } from '../../test/phone';
import { PriceServiceError } from '../api/priceService';

let phone: Phone;

beforeEach(async () => {
  phone = new Phone();
  await phone.launch();
});

async function checksOnLaunchAfter(hours: number): Promise<boolean> {
  phone.passHours(hours);
  phone.priceService.getLatestVersion.mockClear();
  await (await phone.launch()).updates.catchUp();
  return phone.priceService.getLatestVersion.mock.calls.length > 0;
}

describe('the self-check', () => {
  it('runs once a day', async () => {
    expect(await checksOnLaunchAfter(23)).toBe(false);
    expect(await checksOnLaunchAfter(1)).toBe(true);
    expect(await checksOnLaunchAfter(23)).toBe(false);
  });

  it('counts an attempt that failed', async () => {
    phone.priceService.getLatestVersion.mockRejectedValue(new PriceServiceError('unreachable'));
    expect(await checksOnLaunchAfter(24)).toBe(true);
    expect(await checksOnLaunchAfter(1)).toBe(false);
    expect(await checksOnLaunchAfter(23)).toBe(true);
  });

  it('does not count being offline', async () => {
    phone.offline = true;
    expect(await checksOnLaunchAfter(24)).toBe(false);
    phone.offline = false;
    expect(await checksOnLaunchAfter(0)).toBe(true);
  });

  it('goes on daily after the clock is set back', async () => {
    expect(await checksOnLaunchAfter(-1)).toBe(false);
    expect(await checksOnLaunchAfter(-365 * 24)).toBe(true);
    expect(await checksOnLaunchAfter(1)).toBe(false);
    expect(await checksOnLaunchAfter(23)).toBe(true);
  });

  it('does not run when its attempt cannot be stored', async () => {
    phone.storage.injectFaults(call => call.method === 'setItem' && 'fails');
    expect(await checksOnLaunchAfter(24)).toBe(false);
  });

  it('only offers an update: no spinner, no complaint, no new prices', async () => {
    const { updates, shelf } = await phone.launch();
    const onChange = jest.fn();
    updates.subscribe(onChange);
    phone.publish(2);
    phone.priceService.getLatestList.mockRejectedValueOnce(new PriceServiceError('invalid'));
    for (const pending of [null, listOfVersion(2)]) {
      phone.passHours(24);
      await updates.catchUp();
      expect(shelf.getState()).toEqual({ active: listOfVersion(1), pending });
    }
    expect(onChange).not.toHaveBeenCalled();
  });

  it('clears the complaint of an earlier check when it succeeds', async () => {
    const { updates } = await phone.launch();
    phone.offline = true;
    await updates.actions.check();
    expect(updates.getState().problem).toBe('unreachable');
    phone.offline = false;
    phone.passHours(24);
    await updates.catchUp();
    expect(updates.getState().problem).toBeNull();
  });
});
