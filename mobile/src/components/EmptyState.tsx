import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, RADIUS, SPACE } from '../theme';
import { AppText } from './AppText';
import { ButtonRow } from './Button';
import { Icon, type IconName } from './Icon';
import { Surface } from './Surface';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <Surface ground="fill" style={[layout.centred, styles.circle]}>
        <Icon name={icon} size={32} />
      </Surface>
      <View style={layout.tight}>
        <AppText role="heading" variant="large" centred>
          {title}
        </AppText>
        {text !== undefined && (
          <AppText tone="muted" centred>
            {text}
          </AppText>
        )}
      </View>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: SPACE.l, paddingVertical: SPACE.xxl },
  circle: { alignSelf: 'center', width: 72, height: 72, borderRadius: RADIUS.pill },
});
