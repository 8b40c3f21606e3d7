import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, RADIUS, SIZE, type Tone } from '../theme';
import { AppText } from './AppText';
import { Surface } from './Surface';

/** "ML" for MOL Limo, "GG" for GreenGo, "WI" for wigo. */
function initialsOf(name: string): string {
  const [first = '', second] = name.trim().split(/\s+/);
  const [initial = '', ...rest] = first;
  const [next = ''] = second ?? rest.find(letter => letter !== letter.toLowerCase()) ?? rest;
  return (initial + next).toUpperCase();
}

export function Monogram({ name, tone }: { name: string; tone?: Tone }): ReactNode {
  return (
    <Surface aria-hidden ground="fill" border="divider" style={[layout.centred, styles.circle]}>
      <AppText variant="badge" tone={tone} allowFontScaling={false}>
        {initialsOf(name)}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE.monogram,
    height: SIZE.monogram,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
