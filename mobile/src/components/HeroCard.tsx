import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, type Tone } from '../theme';
import { AppText, Hint } from './AppText';
import { Badges } from './Badges';
import { Card } from './Card';
import type { EstimateText } from './EstimateRow';
import { Monogram } from './Monogram';

/** More characters than this don't fit a narrow phone in the hero size. */
const LONGEST_HERO_TOTAL = 10;

export function HeroTotal({ total, tone }: { total: string; tone?: Tone }): ReactNode {
  return (
    <AppText
      variant={total.length > LONGEST_HERO_TOTAL ? 'title' : 'hero'}
      tone={tone}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={styles.total}>
      {total}
    </AppText>
  );
}

export function HeroCard({
  title,
  estimate,
}: {
  title: string;
  estimate: EstimateText;
}): ReactNode {
  const { provider, model, terms, before, total, difference, badges, available } = estimate;
  return (
    <Card inverse>
      <View style={layout.tight}>
        <AppText variant="capitals" tone="muted">
          {title}
        </AppText>
        {before !== undefined && (
          <AppText variant="large" tone="muted">
            {before}
          </AppText>
        )}
        <HeroTotal total={total} tone={available ? 'text' : 'muted'} />
        {difference && <Hint tone={difference.tone}>{difference.text}</Hint>}
      </View>
      <View style={layout.row}>
        <Monogram name={provider} />
        <View style={layout.grow}>
          <AppText variant="strong">{model}</AppText>
          <Hint>{`${provider} · ${terms}`}</Hint>
        </View>
      </View>
      <Badges badges={badges} />
    </Card>
  );
}

// iOS would shrink the text without end to fit a fixed line height.
const styles = StyleSheet.create({ total: { lineHeight: undefined } });
