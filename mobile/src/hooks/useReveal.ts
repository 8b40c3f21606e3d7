import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { SIZE, SPACE } from '../theme';

type Reveal = (message: View | null) => void;

/** Lets a message scroll the page that it is on. */
export const RevealScope = createContext<Reveal | null>(null);

/**
 * A phone scrolls the focused field into view, but not the error that then appears under it.
 * `reveal` does, for a message just below the fold: one further down belongs to another field.
 */
export function useReveal(page: RefObject<ScrollView | null>): {
  reveal: Reveal;
  onScroll: ScrollViewProps['onScroll'];
} {
  const offset = useRef(0);
  const reveal = useCallback<Reveal>(
    message =>
      message?.measureInWindow((_x, top, _width, height) =>
        page.current?.getNativeScrollRef()?.measureInWindow((_left, pageTop, _wide, pageHeight) => {
          const belowFold = top - (pageTop + pageHeight);
          if (belowFold + height > 0 && belowFold < SIZE.control) {
            page.current?.scrollTo({ y: offset.current + belowFold + height + SPACE.s });
          }
        }),
      ),
    [page],
  );
  return { reveal, onScroll: event => (offset.current = event.nativeEvent.contentOffset.y) };
}
