import type { Trip } from '@mennyi/pricing';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { TripInput } from '../lib/journey';
import type { Names } from '../lib/names';

export type TabRoutes = {
  /** A link's parameters, unchecked. */
  Calculator: Record<string, unknown> | undefined;
  Saved: undefined;
  Updates: undefined;
};

/** Routes carry a trip and ids, never estimates, so that no screen can show a stale price. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Results: { input: TripInput; journeyId?: string };
  Detail: { trip: Trip; vehicleId: string; names: Names };
  EditJourney: { journeyId: string };
  MyMonth: undefined;
  Settings: undefined;
};

export type StackProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

export type TabProps<Route extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Route>,
  StackProps<'Tabs'>
>;

export const useStack = useNavigation<NativeStackNavigationProp<StackRoutes>>;
