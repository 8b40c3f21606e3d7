import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createDeviceServices } from './deviceServices';

const netInfo = jest.mocked(NetInfo);

it("turns netinfo's own probe off, and sets nothing else", () => {
  createDeviceServices();
  const { reachabilityShouldRun, ...others } = netInfo.configure.mock.lastCall?.[0] ?? {};
  expect(reachabilityShouldRun?.()).toBe(false);
  expect(others).toEqual({});
});

it.each([
  [false, true],
  [true, false],
  [null, false],
])('takes isConnected %s for offline: %s', async (isConnected, offline) => {
  const state = { isConnected, isInternetReachable: false } as NetInfoState;
  const { network } = createDeviceServices();
  netInfo.refresh.mockResolvedValueOnce(state);
  expect(await network.isOffline()).toBe(offline);

  const listener = jest.fn();
  network.subscribe(listener);
  netInfo.addEventListener.mock.lastCall?.[0](state);
  expect(listener).toHaveBeenCalledWith(offline);
});

it('tries the network when its state cannot be read', async () => {
  netInfo.refresh.mockRejectedValueOnce(new Error('No state'));
  expect(await createDeviceServices().network.isOffline()).toBe(false);
});
