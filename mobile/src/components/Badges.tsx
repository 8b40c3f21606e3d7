import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, RADIUS, SPACE, TYPE, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Surface } from './Surface';

export interface Badge {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

interface Props {
  badges: readonly Badge[];
  /** Without their boxes, for a list in which every row has some. */
  quiet?: boolean;
}

export function Badges({ badges, quiet }: Props): ReactNode {
  return (
    badges.length > 0 && (
      <View style={[layout.wrap, quiet ? styles.quietBadges : styles.badges]}>
        {badges.map(({ text, tone, icon }, index) => (
          <Surface
            key={index}
            ground={quiet ? undefined : 'fill'}
            style={[layout.row, layout.tight, layout.shrink, !quiet && styles.box]}>
            {icon && <Icon name={icon} size={14} tone={tone} />}
            <AppText variant="badge" tone={tone} style={[styles.text, quiet && styles.quietText]}>
              {text}
            </AppText>
          </Surface>
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badges: { rowGap: SPACE.xs, columnGap: SPACE.xs },
  quietBadges: { rowGap: 2, columnGap: SPACE.m },
  box: { paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs, borderRadius: RADIUS.badge },
  text: { flexShrink: 1, fontVariant: ['proportional-nums'] },
  quietText: { fontFamily: TYPE.small.fontFamily },
});
