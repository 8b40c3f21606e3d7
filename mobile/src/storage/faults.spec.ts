import type { StorageFault } from '@mennyi/dev/stand-ins';
import { aDraft, Phone } from '../../test/phone';
import type { Stores } from './stores';

/** What happens to a storage call, given how many calls after the unlucky one it comes. */
type Mishap = (since: number) => StorageFault | false;

const SURVIVED: Record<string, Mishap> = {
  fails: since => since === 0 && 'fails',
  'takes effect, then fails': since => since === 0 && 'failsAfterwards',
};

const FATAL: Record<string, Mishap> = {
  'is cut off by the app being killed': since => since >= 0 && 'fails',
  'is the last to take effect': since => (since === 0 ? 'failsAfterwards' : since > 0 && 'fails'),
};

/** Brings a phone to the start. The action tells what it left on screen, and if it said "done". */
type Scenario = (phone: Phone) => Promise<() => Promise<{ app: Stores; done: boolean }>>;

function inUse(action: (app: Stores, journeyId: string) => Promise<unknown>): Scenario {
  return async phone => {
    const app = await phone.launch();
    const { id } = await app.journeys.actions.add(aDraft());
    await app.journeys.actions.add(aDraft({ name: 'Balaton' }));
    await app.preferences.actions.update(() => ({ heldPlanIds: ['plus'] }));
    phone.publish(2);
    await app.updates.actions.check();
    phone.publish(3);
    return async () => ({ app, done: (await action(app, id).catch(() => false)) !== false });
  };
}

const SCENARIOS: Record<string, Scenario> = {
  'the first download': phone =>
    Promise.resolve(async () => {
      const app = await phone.launch();
      return { app, done: app.prices.getState().status === 'ready' };
    }),
  'a check': inUse(({ updates }) =>
    updates.actions.check().then(() => updates.getState().problem === null),
  ),
  Apply: inUse(app => app.updates.actions.apply()),
  'a save': inUse(app => app.journeys.actions.add(aDraft({ name: 'IKEA' }))),
  'an edit': inUse((app, id) => app.journeys.actions.edit(id, { name: 'BUD', timesPerMonth: 2 })),
  'a deletion': inUse((app, id) => app.journeys.actions.remove(id)),
  'a change of settings': inUse(app => app.preferences.actions.update(() => ({ theme: 'dark' }))),
};

function contentsOf(app: Stores): object {
  return {
    ...app.shelf.getState(),
    preferences: app.preferences.getState().preferences,
    journeys: app.journeys.getState().journeys.map(({ id, ...journey }) => journey),
  };
}

async function afterRestart({ storage }: Phone): Promise<object> {
  const phone = new Phone(storage.items);
  phone.offline = true;
  const app = await phone.launch();
  await app.updates.catchUp();
  expect(app.journeys.getState()).toMatchObject({ status: 'ready', unreadableCount: 0 });
  expect(app.preferences.getState().status).toBe('ready');
  return contentsOf(app);
}

async function play(scenario: Scenario, mishap: Mishap, unluckyCall = 0) {
  const phone = new Phone();
  const action = await scenario(phone);
  const before = await afterRestart(phone);
  let calls = 0;
  phone.storage.injectFaults(() => mishap(calls++ - unluckyCall));
  const { app, done } = await action();
  phone.storage.mend();
  const [shown, after] = [contentsOf(app), await afterRestart(phone)];
  if (!done) {
    await action();
  }
  return { calls, done, before, shown, after, afterRetry: await afterRestart(phone) };
}

describe.each(Object.entries(SCENARIOS))('during %s', (_, scenario) => {
  let smooth: Awaited<ReturnType<typeof play>>;

  beforeAll(async () => {
    smooth = await play(scenario, () => false);
  });

  it('a restart finds the new state when nothing fails', () => {
    expect(smooth.done).toBe(true);
    expect(smooth.after).not.toEqual(smooth.before);
    expect(smooth.after).toEqual(smooth.shown);
  });

  it.each(Object.entries(SURVIVED))(
    'the app tells the truth, and a retry works, whichever storage call %s',
    async (__, mishap) => {
      for (let call = 0; call < smooth.calls; call++) {
        const { done, shown, after, afterRetry } = await play(scenario, mishap, call);
        expect(after).toEqual(done ? smooth.after : smooth.before);
        expect(shown).toEqual(after);
        expect(afterRetry).toEqual(smooth.after);
      }
    },
  );

  it.each(Object.entries(FATAL))(
    'a restart finds the old state or the new, whichever storage call %s',
    async (__, mishap) => {
      for (let call = 0; call < smooth.calls; call++) {
        const { done, after } = await play(scenario, mishap, call);
        expect(done ? [smooth.after] : [smooth.before, smooth.after]).toContainEqual(after);
      }
    },
  );
});
