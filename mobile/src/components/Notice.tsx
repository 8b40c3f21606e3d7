import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, SPACE, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface NoticeProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
  iconTone?: Tone;
}

/** A sentence with an icon before it. */
export function Notice({
  text,
  icon = 'alert-outline',
  tone = 'warning',
  iconTone = tone,
}: NoticeProps): ReactNode {
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={20} tone={iconTone} />
      <AppText variant="small" tone={tone} style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.s },
});
