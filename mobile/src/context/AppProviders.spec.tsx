import { simpleTrip } from '@mennyi/pricing';
import { act, render, renderHook } from '@testing-library/react-native';
import { StrictMode, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';
import { aDraft, Phone } from '../../test/phone';
import type { Services } from '../lib/services';
import { AppProviders } from './AppProviders';
import { useJourneys } from './JourneysContext';
import { useLastTrip } from './LastTripContext';
import { usePreferences } from './PreferencesContext';
import { usePreparedList, usePrices, useUpdates } from './PricesContext';
import { useOffline } from './ServicesContext';

let phone: Phone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new Phone();
});

afterEach(() => jest.useRealTimers());

const settle = () => act(() => jest.advanceTimersByTimeAsync(1_000));

function useEverything() {
  return {
    prices: usePrices(),
    updates: useUpdates(),
    journeys: useJourneys(),
    preferences: usePreferences(),
    lastTrip: useLastTrip(),
  };
}

function WhenReady({ children }: { children: ReactNode }): ReactNode {
  return usePrices().status === 'ready' && children;
}

function mount<Result>(hook: () => Result, services: Services, screens?: ReactNode) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders services={services}>
      {children}
      <WhenReady>{screens}</WhenReady>
    </AppProviders>
  );
  return renderHook(hook, { wrapper }).result;
}

it('renders at once, and keeps every function as the data arrives and changes', async () => {
  const app = mount(useEverything, phone.services);
  const values = () =>
    Object.values(app.current).flatMap(hook => Object.values<unknown>({ ...hook }));
  const functions = () => values().filter(value => typeof value === 'function');
  const atStart = functions();
  expect(app.current).toMatchObject({
    prices: { status: 'opening' },
    journeys: { status: 'loading' },
    preferences: { status: 'loading' },
    lastTrip: { status: 'loading' },
  });

  await settle();
  await act(() => app.current.journeys.add(aDraft()));
  await act(() => app.current.preferences.update(() => ({ theme: 'dark' })));
  expect(app.current).toMatchObject({
    prices: { status: 'ready' },
    updates: { lastCheckedAt: phone.now.toISOString() },
    journeys: { status: 'ready', journeys: [aDraft()] },
    preferences: { status: 'ready', preferences: { theme: 'dark' } },
    lastTrip: { status: 'ready', initial: null },
  });
  expect(functions()).toEqual(atStart);
});

it('renders screens with prices again only on Apply, and prepares each list once', async () => {
  const onRender = jest.fn<void, [ReturnType<typeof usePreparedList>]>();
  function Screen(): null {
    useLastTrip();
    onRender(usePreparedList());
    return null;
  }
  const app = mount(useEverything, phone.services, [<Screen key="a" />, <Screen key="b" />]);
  await settle();

  phone.publish(2);
  app.current.lastTrip.remember({ mode: 'simple', trip: simpleTrip(20, 10) });
  await act(() => app.current.updates.check());
  await act(() => app.current.updates.apply());

  const lists = onRender.mock.calls.flat();
  expect(lists.map(list => list.source.version)).toEqual([1, 1, 2, 2]);
  expect(new Set(lists).size).toBe(2);
});

it('checks by itself after launch and on returning to the foreground', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  await phone.launch();
  phone.publish(2);
  phone.passHours(24);
  const updates = mount(useUpdates, phone.services);
  await settle();
  await settle();
  expect(updates.current.pending?.version).toBe(2);

  phone.publish(3);
  phone.passHours(24);
  addEventListener.mock.lastCall?.[1]('active');
  await settle();
  expect(updates.current.pending?.version).toBe(3);
});

it('knows that it starts offline, and hears of the connection', async () => {
  const subscribe = jest.fn<() => void, [(offline: boolean) => void]>(() => () => {});
  const network = { isOffline: () => Promise.resolve(true), subscribe };
  const offline = mount(useOffline, { ...phone.services, network });
  await settle();
  expect(offline.current).toBe(true);
  act(() => subscribe.mock.lastCall?.[0](false));
  expect(offline.current).toBe(false);
});

it('downloads once in strict mode, and compiles no validator', async () => {
  render(<AppProviders services={phone.services}>{null}</AppProviders>, { wrapper: StrictMode });
  await settle();
  expect(phone.priceService.getLatestList).toHaveBeenCalledTimes(1);
  expect(z.core.util.allowsEval.value).toBe(false);
});
