import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Inverse, layout, RADIUS, SIZE, SPACE, useColors } from '../theme';
import { AppText } from './AppText';
import { Surface } from './Surface';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ground: 'page', border: 'page', tone: 'text' },
  outlined: { ground: undefined, border: 'text', tone: 'text' },
  danger: { ground: undefined, border: 'danger', tone: 'danger' },
  off: { ground: 'fill', border: 'divider', tone: 'muted' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'outlined' | 'danger';
  disabled?: boolean;
  busy?: boolean;
}

/** Belongs in a ButtonRow, where a primary button gets the most room. */
export function Button({ label, onPress, variant = 'primary', disabled, busy }: Props): ReactNode {
  const { muted } = useColors();
  const look = disabled || busy ? 'off' : variant;
  const { ground, border, tone } = LOOKS[look];
  return (
    <Touchable
      disabled={look === 'off'}
      aria-busy={busy}
      onPress={() => onPress()}
      style={[styles.button, variant === 'primary' && styles.wide]}>
      <Inverse when={look === 'primary'}>
        <Surface ground={ground} border={border} style={[layout.centred, styles.face]}>
          {busy && <ActivityIndicator aria-hidden color={muted} />}
          <AppText variant="large" tone={tone} centred style={layout.shrink}>
            {label}
          </AppText>
        </Surface>
      </Inverse>
    </Touchable>
  );
}

interface RowProps {
  /** Lets no touch through, without looking disabled. */
  inert?: boolean;
  children: ReactNode;
}

/** Buttons side by side, or one above the other when their labels don't fit. */
export function ButtonRow({ inert, children }: RowProps): ReactNode {
  return <View style={[styles.row, inert && styles.inert]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  inert: { pointerEvents: 'none' },
  button: { flexGrow: 1, flexShrink: 1 },
  wide: { flexGrow: 4 },
  face: {
    flexDirection: 'row',
    gap: SPACE.s,
    minHeight: SIZE.control,
    padding: SPACE.s,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
});
