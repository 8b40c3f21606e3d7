import { useContext, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RevealScope } from '../hooks/useReveal';
import { layout, SPACE, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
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
}: Props): ReactNode {
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={20} tone={iconTone} />
      <AppText variant="small" tone={tone} style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

/** Something that went wrong, which screen readers announce. Without a text it is nothing. */
export function Problem({ text, tone = 'danger', icon }: Partial<Props>): ReactNode {
  const view = useRef<View>(null);
  const reveal = useContext(RevealScope);
  useAnnouncement(text);
  return (
    text !== undefined && (
      <View ref={view} role="alert" onLayout={() => reveal?.(view.current)}>
        <Notice text={text} tone={tone} icon={icon ?? 'alert-circle-outline'} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.s },
});
