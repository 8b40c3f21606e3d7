import { useRef, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { RevealScope, useReveal } from '../hooks/useReveal';
import { layout, SPACE, useScheme } from '../theme';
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

interface PageProps {
  ref?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** A screen's scrolling middle. */
export function Page({ ref, children }: PageProps): ReactNode {
  const own = useRef<ScrollView>(null);
  const { reveal, onScroll } = useReveal(ref ?? own);
  return (
    <ScrollView
      ref={ref ?? own}
      tabIndex={0}
      onScroll={onScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}>
      <RevealScope value={reveal}>{children}</RevealScope>
    </ScrollView>
  );
}

/** Holds the main actions under the thumb, above the tab bar or the keyboard. */
export function Dock({ children }: { children: ReactNode }): ReactNode {
  const marginBottom = useBottomClearance();
  return <View style={[layout.stack, styles.dock, { marginBottom }]}>{children}</View>;
}

/** Ends a page or list that has no dock, so that it scrolls clear of the bars. */
export function BottomSpace(): ReactNode {
  return <View style={{ height: useBottomClearance() }} />;
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    gap: SPACE.gutter,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.s,
  },
  dock: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.s, paddingBottom: SPACE.m },
});
