import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, SIZE, SPACE } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** It leaves the app. */
  external?: boolean;
}

export function TextLink({ label, onPress, external }: Props): ReactNode {
  return (
    <Touchable
      role={external ? 'link' : 'button'}
      onPress={() => onPress()}
      style={[layout.touchRow, styles.link]}>
      <AppText variant="small" style={[layout.shrink, styles.label]}>
        {label}
      </AppText>
      {external && <Icon name="open-in-new" size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', gap: SPACE.xs, minWidth: SIZE.touch, maxWidth: '100%' },
  label: { textDecorationLine: 'underline' },
});
