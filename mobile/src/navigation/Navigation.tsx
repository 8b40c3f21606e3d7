import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CalculatorScreen } from '../screens/calculator/CalculatorScreen';
import { DetailScreen } from '../screens/detail/DetailScreen';
import { EditJourneyScreen } from '../screens/edit/EditJourneyScreen';
import { TripFailure } from '../screens/failure/FailureScreens';
import { MyMonthScreen } from '../screens/month/MyMonthScreen';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { UpdatesScreen } from '../screens/updates/UpdatesScreen';
import { SIZE, useColors } from '../theme';
import { linking } from './linking';
import type { StackRoutes, TabRoutes } from './routes';
import { TAB_BAR_GAP, TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

const guardTrip = ({ children }: { children: ReactNode }): ReactElement => (
  <ErrorBoundary FallbackComponent={TripFailure}>{children}</ErrorBoundary>
);

function Tabs(): ReactNode {
  // Screens keep this much room for the bar until it has been measured.
  const height = SIZE.tabBar + TAB_BAR_GAP + useSafeAreaInsets().bottom;
  return (
    <Tab.Navigator tabBar={tabBar} screenOptions={{ headerShown: false, tabBarStyle: { height } }}>
      <Tab.Screen name="Calculator" component={CalculatorScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Updates" component={UpdatesScreen} />
    </Tab.Navigator>
  );
}

export function Navigation({ earlyLink }: { earlyLink?: string }): ReactNode {
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <NavigationContainer
      theme={theme}
      linking={earlyLink ? { ...linking, getInitialURL: () => earlyLink } : linking}
      documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Group screenLayout={guardTrip}>
          <Stack.Screen name="Results" component={ResultsScreen} />
          <Stack.Screen name="Detail" component={DetailScreen} />
        </Stack.Group>
        <Stack.Screen name="EditJourney" component={EditJourneyScreen} />
        <Stack.Screen name="MyMonth" component={MyMonthScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
