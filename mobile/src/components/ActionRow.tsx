import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, RADIUS, SIZE, SPACE } from '../theme';
import { AppText, Hint } from './AppText';
import { Icon, type IconName } from './Icon';
import { Surface } from './Surface';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: 'text' | 'danger';
  /** Given for a row that folds what is below it. */
  expanded?: boolean;
  onPress: () => void;
}

export function ActionRow({
  label,
  hint,
  icon,
  tone = 'text',
  expanded,
  onPress,
}: Props): ReactNode {
  const direction = expanded === undefined ? 'right' : expanded ? 'up' : 'down';
  return (
    <Touchable
      aria-label={hint ? `${label}, ${hint}` : label}
      aria-expanded={expanded}
      onPress={() => onPress()}>
      <Surface border={tone} style={[layout.row, styles.row]}>
        <View style={layout.grow}>
          <AppText variant="strong" tone={tone}>
            {label}
          </AppText>
          {hint !== undefined && <Hint>{hint}</Hint>}
        </View>
        <Icon name={icon ?? `chevron-${direction}`} tone={tone} />
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
});
