import { conditionsOf, type Condition } from '@mennyi/pricing';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useLocale, type Locale } from '../../i18n';
import type { Priced } from './priced';

function sentenceOf({ t, duration, language }: Locale, condition: Condition): string {
  switch (condition.key) {
    case 'note':
      return condition.text[language];
    case 'zoneNotServed':
      return t('results.zoneNotServed');
    case 'madeUp':
      return t('detail.madeUp');
    default:
      return t(`detail.${condition.key}`, { duration: duration(condition.durationMin) });
  }
}

export function Conditions({ row, trip }: Priced): ReactNode {
  const locale = useLocale();
  const conditions = conditionsOf(row, trip);
  return (
    conditions.length > 0 && (
      <Section title={locale.t('detail.conditions')}>
        {conditions.map((condition, at) => (
          <Notice key={at} tone="text" iconTone="warning" text={sentenceOf(locale, condition)} />
        ))}
      </Section>
    )
  );
}
