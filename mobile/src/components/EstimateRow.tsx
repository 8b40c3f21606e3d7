import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, SPACE, type Tone } from '../theme';
import { AppText, Hint } from './AppText';
import { Badges, type Badge } from './Badges';
import { Card } from './Card';
import { Monogram } from './Monogram';

/** One vehicle's price, already in words. */
export interface EstimateText {
  provider: string;
  model: string;
  /** "Plus · Per minute" */
  terms: string;
  total: string;
  /** "2,800 →", before the total of a longer trip. */
  before?: string;
  difference?: { text: string; tone: Tone };
  badges: readonly Badge[];
  available: boolean;
}

export function EstimateRow({ estimate }: { estimate: EstimateText }): ReactNode {
  const { provider, model, terms, before, total, difference, badges } = estimate;
  const tone = estimate.available ? 'text' : 'muted';
  return (
    <Card style={styles.card}>
      <View style={[layout.row, styles.top]}>
        <Monogram name={provider} tone={tone} />
        <View style={layout.grow}>
          <View style={layout.priced}>
            <AppText
              variant="strong"
              tone={tone}
              style={[layout.pricedWords, before !== undefined && styles.wholeName]}>
              {model}
            </AppText>
            <AppText variant="large" tone={tone} style={styles.figure}>
              {before !== undefined && <Hint>{`${before} `}</Hint>}
              {total}
            </AppText>
          </View>
          <View style={layout.priced}>
            <Hint style={layout.pricedWords}>{`${provider} · ${terms}`}</Hint>
            {difference && (
              <Hint tone={difference.tone} style={styles.figure}>
                {difference.text}
              </Hint>
            )}
          </View>
        </View>
      </View>
      <Badges quiet badges={badges} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.s, paddingVertical: SPACE.m },
  top: { alignItems: 'flex-start' },
  wholeName: { flexBasis: 'auto' },
  figure: { flexShrink: 1, textAlign: 'right' },
});
