import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Services } from './services';

// Null means unknown, and without the probe `isInternetReachable` stays false on iOS.
const isOffline = (state: NetInfoState): boolean => state.isConnected === false;

export function createDeviceServices(): Pick<Services, 'storage' | 'network' | 'clock'> {
  // The probe would call a Google server every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    storage: createAsyncStorage('mennyi'),
    network: {
      isOffline: () => NetInfo.refresh().then(isOffline, () => false),
      subscribe: listener => NetInfo.addEventListener(state => listener(isOffline(state))),
    },
    clock: { now: () => new Date() },
  };
}
