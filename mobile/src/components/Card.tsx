import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Inverse, RADIUS, SPACE } from '../theme';
import { Surface } from './Surface';

interface Props extends ViewProps {
  inverse?: boolean;
}

export function Card({ inverse = false, style, ...rest }: Props): ReactNode {
  return (
    <Inverse when={inverse}>
      <Surface
        ground={inverse ? 'page' : 'card'}
        border={inverse ? 'page' : 'divider'}
        style={[styles.card, style]}
        {...rest}
      />
    </Inverse>
  );
}

export function Divider({ strong }: { strong?: boolean }): ReactNode {
  return <Surface ground={strong ? 'text' : 'divider'} style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.m,
    padding: SPACE.l,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  divider: { height: 1 },
});
