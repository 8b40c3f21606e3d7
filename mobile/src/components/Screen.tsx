import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, useScheme } from '../theme';
import { Surface } from './Surface';

/** The ground of every screen: clear of the status bar and of the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Surface ground="page" style={layout.grow}>
      <StatusBar barStyle={useScheme() === 'dark' ? 'light-content' : 'dark-content'} />
      {/* Also on Android: an edge-to-edge window no longer shrinks for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.grow, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {children}
      </KeyboardAvoidingView>
    </Surface>
  );
}
