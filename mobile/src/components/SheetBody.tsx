import type { ReactNode } from 'react';
import { StyleSheet, type FlatListProps } from 'react-native';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyFlatList, LegacyScrollView } from 'react-native-gesture-handler';
import { layout, SPACE } from '../theme';

// The sheet's drag is a legacy gesture, and only legacy scroll views can share a touch with it.
// With the sheet library's own, the drag would cancel every scroll on a phone.

const SCROLLING = { bounces: false, keyboardShouldPersistTaps: 'handled' } as const;

/** A sheet's scrolling middle. */
export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <LegacyScrollView
      {...useScrollHandlers<LegacyScrollView>()}
      {...SCROLLING}
      tabIndex={0}
      contentContainerStyle={[layout.list, styles.body]}>
      {children}
    </LegacyScrollView>
  );
}

export function SheetList<Item>(props: FlatListProps<Item>): ReactNode {
  return (
    <LegacyFlatList
      {...useScrollHandlers<LegacyFlatList<Item>>()}
      {...SCROLLING}
      contentContainerStyle={layout.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ body: { gap: SPACE.m } });
