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

/** Words on the left and an amount on the right, which moves below them rather than be cut. */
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
    <View style={[layout.spread, styles.row]}>
      <View style={styles.words}>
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
  row: { alignItems: 'flex-start', justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  amounts: { alignItems: 'flex-end', flexShrink: 1 },
});
