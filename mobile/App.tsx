import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from './src/context/AppProviders';
import type { Services } from './src/lib/services';
import { Root } from './src/navigation/Root';
import { layout } from './src/theme';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView style={layout.grow}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppProviders services={services}>
          <Root />
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
