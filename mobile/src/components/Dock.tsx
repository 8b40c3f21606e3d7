import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { layout, SPACE } from '../theme';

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
  dock: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.s, paddingBottom: SPACE.m },
});
