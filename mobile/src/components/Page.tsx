import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RevealScope, useReveal } from '../hooks/useReveal';
import { SPACE } from '../theme';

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

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    gap: SPACE.gutter,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.s,
  },
});
