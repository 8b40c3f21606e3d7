import { simpleTrip } from '@mennyi/pricing';
import { aDraft, cutShort, inLaterFormat, Phone } from '../../test/phone';
import { JourneyNameError } from '../lib/journey';
import type { JourneysStore } from './journeysStore';

let phone: Phone;
let store: JourneysStore;

async function restart(): Promise<void> {
  store = (await phone.launch()).journeys;
}

const add = (name: string) => store.actions.add(aDraft({ name }));
const names = () => store.getState().journeys.map(journey => journey.name);

beforeEach(async () => {
  phone = new Phone();
  await restart();
});

it('keeps quick saves, newest first, also when the clock is set back', async () => {
  await Promise.all([add('First'), add('Second'), add('Third')]);
  phone.passHours(-5);
  await add('  <b>Őrség</b> 🚗 ');
  const expected = ['<b>Őrség</b> 🚗', 'Third', 'Second', 'First'];
  expect(names()).toEqual(expected);
  await restart();
  expect(names()).toEqual(expected);
});

it('saves once when Save is tapped twice', async () => {
  const [, second] = await Promise.allSettled([add('Gym'), add(' GYM')]);
  expect(second).toEqual({ status: 'rejected', reason: new JourneyNameError('taken') });
  await restart();
  expect(names()).toEqual(['Gym']);
});

it('lets a journey change the case of its name, but not take the name of another', async () => {
  const [{ id }] = await Promise.all([add('gym'), add('Work')]);
  await expect(store.actions.edit(id, { name: 'work' })).rejects.toBeInstanceOf(JourneyNameError);
  await store.actions.edit(id, { name: 'Gym ' });
  expect(names()).toEqual(['Work', 'Gym']);
});

it('keeps both of two quick edits, and what neither names', async () => {
  const journey = await store.actions.add(aDraft({ categories: ['van'] }));
  phone.passHours(1);
  await Promise.all([
    store.actions.edit(journey.id, { timesPerMonth: 4, categories: undefined }),
    store.actions.edit(journey.id, { lastCheapestHuf: null }),
  ]);
  await restart();
  expect(store.getState().journeys).toEqual([
    { ...journey, timesPerMonth: 4, lastCheapestHuf: null, updatedAt: phone.now.toISOString() },
  ]);
});

it('does not bring a deleted journey back with a late edit', async () => {
  const { id } = await add('Gym');
  void store.actions.remove(id);
  await expect(store.actions.edit(id, { lastCheapestHuf: 900 })).rejects.toThrow('no journey');
  await restart();
  expect(store.getState()).toEqual({ status: 'ready', journeys: [], unreadableCount: 0 });
});

it('refuses a journey that it could not read again', async () => {
  await expect(store.actions.add(aDraft({ trip: simpleTrip(20, NaN) }))).rejects.toThrow();
  await restart();
  expect(store.getState()).toEqual({ status: 'ready', journeys: [], unreadableCount: 0 });
});

it('lets only simple mode remember a parked time that is longer than the trip', async () => {
  const trip = { ...simpleTrip(15, 5), parkedMin: 60 };
  await expect(store.actions.add(aDraft({ mode: 'detailed', trip }))).rejects.toThrow();
  await store.actions.add(aDraft({ mode: 'simple', trip }));
  await restart();
  expect(store.getState().journeys).toMatchObject([{ trip }]);
});

it.each([
  ['is cut short', cutShort],
  ['has a wrong digit', (text: string) => text.replace('22.5', '92.5')],
  ['is of a later format', inLaterFormat],
])('counts a journey that %s, keeps it, and opens the others', async (_, damage) => {
  const [{ id }] = await Promise.all([add('Gym'), add('Work')]);
  const text = phone.alter(`journey:${id}`, damage);
  await restart();
  await add('IKEA');
  expect(store.getState()).toMatchObject({ status: 'ready', unreadableCount: 1 });
  expect(names()).toEqual(['IKEA', 'Work']);
  expect(phone.storage.items.get(`journey:${id}`)).toBe(text);
});

describe.each(['getAllKeys', 'getItem'])('when %s failed at launch', method => {
  beforeEach(async () => {
    await add('Gym');
    phone.storage.injectFaults(call => call.method === method && 'fails');
    await restart();
    phone.storage.mend();
  });

  it('is unreadable, not empty, until a reload', async () => {
    expect(store.getState().status).toBe('unreadable');
    await store.actions.reload();
    expect(store.getState()).toMatchObject({ status: 'ready', journeys: [{ name: 'Gym' }] });
  });

  it('still knows which names are taken', async () => {
    await expect(add('gym')).rejects.toMatchObject({ problem: 'taken' });
  });
});
