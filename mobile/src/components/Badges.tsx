import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, RADIUS, SPACE, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Surface } from './Surface';

export interface Badge {
  text: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badges({ badges }: { badges: readonly Badge[] }): ReactNode {
  return (
    badges.length > 0 && (
      <View style={[layout.wrap, styles.badges]}>
        {badges.map(({ text, tone, icon }, index) => (
          <Surface key={index} ground="fill" style={[layout.row, layout.shrink, styles.badge]}>
            {icon && <Icon name={icon} size={14} tone={tone} />}
            <AppText variant="badge" tone={tone} style={layout.shrink}>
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
  badge: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.badge,
  },
});
