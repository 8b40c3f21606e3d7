import { simpleTrip } from '@mennyi/pricing';
import { inLaterFormat, Phone } from '../../test/phone';
import type { TripInput } from '../lib/journey';

const lasting = (minutes: number): TripInput => ({ mode: 'simple', trip: simpleTrip(minutes, 5) });

let phone: Phone;

async function remember(...inputs: TripInput[]): Promise<void> {
  inputs.forEach((await phone.launch()).lastTrip.actions.remember);
  await new Promise<void>(done => setTimeout(done, 0));
}

async function initial(): Promise<TripInput | null> {
  return (await phone.launch()).lastTrip.getState().initial;
}

beforeEach(async () => {
  phone = new Phone();
  await remember(lasting(10));
});

it('writes only the last of a burst of trips', async () => {
  const setItem = jest.spyOn(phone.storage, 'setItem');
  await remember(lasting(1), lasting(12), lasting(120));
  expect(setItem).toHaveBeenCalledTimes(1);
  expect(await initial()).toEqual(lasting(120));
});

it('starts without a trip while the storage fails, and keeps the stored one', async () => {
  phone.storage.injectFaults(() => 'fails');
  expect((await phone.launch()).lastTrip.getState()).toEqual({ status: 'ready', initial: null });
  await remember(lasting(20));
  phone.storage.mend();
  expect(await initial()).toEqual(lasting(10));
});

it('never overwrites a later format', async () => {
  const text = phone.alter('lastTrip', inLaterFormat);
  await remember(lasting(20));
  expect(phone.storage.items.get('lastTrip')).toBe(text);
});
