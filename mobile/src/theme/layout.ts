import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from './tokens';

/** Arrangements that many screens and components share. */
export const layout = StyleSheet.create({
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  touchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, minHeight: SIZE.touch },
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.s },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  /** Two things at opposite ends, on two lines when large text needs it. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
  },
  /** Words, then an amount that moves to a line of its own rather than be cut. */
  priced: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.s,
  },
  pricedWords: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  tight: { gap: SPACE.xs },
  stack: { gap: SPACE.s },
  list: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.l },
  listItem: { marginTop: SPACE.m },
});
