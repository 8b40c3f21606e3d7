import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Inverse, layout, RADIUS, SIZE, SPACE } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Surface } from './Surface';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  selected?: boolean;
  disabled?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  selected = false,
  disabled,
  icon,
}: Props): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.touchArea}>
      <Inverse when={selected}>
        <Surface
          ground={selected ? 'page' : undefined}
          border={selected ? 'page' : disabled ? 'divider' : 'outline'}
          style={[layout.centred, styles.pill]}>
          <AppText variant="small" tone={disabled ? 'muted' : 'text'} style={layout.shrink}>
            {label}
          </AppText>
          {icon && <Icon name={icon} size={18} />}
        </Surface>
      </Inverse>
    </Touchable>
  );
}

/** One line of chips that scrolls from edge to edge, inside a parent with a gutter. */
export function ChipLine({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.lineContent}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchArea: { flexShrink: 1, paddingVertical: (SIZE.touch - SIZE.chip) / 2 },
  pill: {
    flexDirection: 'row',
    gap: SPACE.xs,
    minHeight: SIZE.chip,
    minWidth: SIZE.touch,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  line: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
  lineContent: { alignItems: 'center', gap: SPACE.s, paddingHorizontal: SPACE.gutter },
});
