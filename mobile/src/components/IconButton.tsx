import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout, SIZE } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[layout.centred, styles.button]}>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { width: SIZE.touch, height: SIZE.touch } });
