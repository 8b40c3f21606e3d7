import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inverse, layout, RADIUS, SCALE_LIMIT, SIZE, SPACE } from '../theme';
import { AppText } from './AppText';
import { SlidingChip } from './SlidingChip';
import { Surface } from './Surface';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <Surface ground="fill" border="divider" style={styles.track}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        <SlidingChip index={options.indexOf(value)} count={options.length} />
        {options.map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[layout.grow, layout.centred, styles.option]}>
            <Inverse when={option === value}>
              <AppText variant="small" centred maxFontSizeMultiplier={SCALE_LIMIT}>
                {labelOf(option)}
              </AppText>
            </Inverse>
          </Touchable>
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: RADIUS.pill, borderWidth: 1, overflow: 'hidden' },
  options: { flexDirection: 'row' },
  option: { minHeight: SIZE.touch, paddingHorizontal: SPACE.xs },
});
