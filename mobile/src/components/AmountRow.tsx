import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, type Tone } from '../theme';
import { AppText, Hint } from './AppText';

interface Props {
  label: string;
  /** Muted lines under the label. */
  details?: readonly string[];
  amount: string;
  amountTone?: Tone;
  /** Under the amount. */
  note?: { text: string; tone: Tone };
  tone?: Tone;
  prominent?: boolean;
}

export function AmountRow({
  label,
  details = [],
  amount,
  tone,
  amountTone = tone,
  note,
  prominent,
}: Props): ReactNode {
  return (
    <View style={layout.priced}>
      <View style={layout.pricedWords}>
        <AppText variant={prominent ? 'strong' : 'body'} tone={tone}>
          {label}
        </AppText>
        {details.map((detail, index) => (
          <Hint key={index}>{detail}</Hint>
        ))}
      </View>
      <View style={styles.amounts}>
        <AppText variant={prominent ? 'large' : 'strong'} tone={amountTone}>
          {amount}
        </AppText>
        {note && <Hint tone={note.tone}>{note.text}</Hint>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end', flexShrink: 1 },
});
