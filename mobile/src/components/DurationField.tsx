import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tidyDuration, type DurationText } from '../lib/typed';
import { layout } from '../theme';
import { Problem } from './Problem';
import { NumberField } from './TextField';

interface Props {
  value: DurationText;
  onChange: (value: DurationText) => void;
  labels: DurationText;
  problem: string | undefined;
}

export function DurationField({ value, onChange, labels, problem }: Props): ReactNode {
  return (
    <>
      <View style={layout.fields}>
        {(['days', 'hours', 'minutes'] as const).map(unit => (
          <NumberField
            key={unit}
            label={labels[unit]}
            value={value[unit]}
            placeholder="0"
            invalid={problem !== undefined}
            onChangeText={text => onChange({ ...value, [unit]: text })}
            onBlur={() => onChange(tidyDuration(value))}
          />
        ))}
      </View>
      <Problem text={problem} />
    </>
  );
}
