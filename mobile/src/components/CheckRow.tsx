import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, SPACE } from '../theme';
import { AppText, Hint } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MARKS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const;

interface Props {
  label: string;
  hint?: string;
  role?: keyof typeof MARKS;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function CheckRow({
  label,
  hint,
  role = 'checkbox',
  checked,
  disabled,
  onPress,
}: Props): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      aria-label={hint ? `${label}, ${hint}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[layout.touchRow, styles.row]}>
      <Icon name={MARKS[role][checked ? 'on' : 'off']} tone={disabled ? 'muted' : 'text'} />
      <View style={layout.grow}>
        <AppText>{label}</AppText>
        {hint !== undefined && <Hint>{hint}</Hint>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.xs } });
