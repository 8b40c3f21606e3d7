import { cutShort, inLaterFormat, Phone } from '../../test/phone';
import { DEFAULT_PREFERENCES } from '../lib/preferences';
import type { PreferencesStore } from './preferencesStore';
import { createStores } from './stores';

let phone: Phone;
let store: PreferencesStore;

async function restart(): Promise<void> {
  store = (await phone.launch()).preferences;
}

const held = () => store.getState().preferences.heldPlanIds;
const hold = (planId: string) =>
  store.actions.update(current => ({ heldPlanIds: [...current.heldPlanIds, planId] }));

beforeEach(async () => {
  phone = new Phone();
  await restart();
  await hold('a');
});

it('shows quick changes at once, never flickers, and keeps them all', async () => {
  const saving = Promise.all([hold('b'), hold('c')]);
  const shown = store.getState();
  expect(held()).toEqual(['a', 'b', 'c']);
  await saving;
  expect(store.getState()).toBe(shown);
  await restart();
  expect(held()).toEqual(['a', 'b', 'c']);
});

it('takes back only the change that could not be saved', async () => {
  let writes = 0;
  phone.storage.injectFaults(call => call.method === 'setItem' && writes++ === 0 && 'fails');
  const outcomes = await Promise.allSettled([hold('b'), hold('c')]);
  expect(outcomes.map(outcome => outcome.status)).toEqual(['rejected', 'fulfilled']);
  expect(held()).toEqual(['a', 'c']);
  await restart();
  expect(held()).toEqual(['a', 'c']);
});

it('keeps the identity of a list that has not changed', async () => {
  const before = held();
  await store.actions.update(() => ({ theme: 'dark', heldPlanIds: ['a'] }));
  expect(held()).toBe(before);
});

it('adds a change made before the first read to what is stored', async () => {
  store = createStores(phone.services).preferences;
  await hold('b');
  expect(held()).toEqual(['a', 'b']);
});

it('never writes the defaults over preferences that failed to read', async () => {
  phone.storage.injectFaults(call => call.method === 'getItem' && 'fails');
  await restart();
  await expect(hold('b')).rejects.toThrow('storage failed');
  expect(store.getState()).toEqual({ status: 'unreadable', preferences: DEFAULT_PREFERENCES });

  phone.storage.mend();
  await hold('c');
  expect(store.getState().status).toBe('ready');
  expect(held()).toEqual(['a', 'c']);
});

it('replaces damaged preferences only once their text is set aside', async () => {
  const text = phone.alter('preferences', cutShort);
  await restart();
  expect(store.getState()).toEqual({ status: 'unreadable', preferences: DEFAULT_PREFERENCES });

  phone.storage.injectFaults(call => call.key !== 'preferences' && 'fails');
  await expect(hold('b')).rejects.toThrow('storage failed');
  expect(phone.storage.items.get('preferences')).toBe(text);

  phone.storage.mend();
  await hold('c');
  await restart();
  expect(held()).toEqual(['c']);
  expect([...phone.storage.items]).toContainEqual([
    expect.stringMatching(/^damaged:preferences:/),
    text,
  ]);
});

it('never overwrites a later format', async () => {
  const text = phone.alter('preferences', inLaterFormat);
  await restart();
  await expect(hold('b')).rejects.toThrow('later format');
  expect(store.getState()).toEqual({ status: 'unreadable', preferences: DEFAULT_PREFERENCES });
  expect(phone.storage.items.get('preferences')).toBe(text);
});
