import { billingName, priceEdges, type PriceEdges } from '@mennyi/pricing';
import { useMemo, type ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useProfile } from '../../hooks/useEstimates';
import { useLocale, type Locale } from '../../i18n';
import { activationNeeded } from '../../i18n/phrases';
import type { Priced } from './priced';

/** More minutes than this are easier to grasp as hours. */
const MOST_PLAIN_MINUTES = 120;

function delaySentence({ t, huf }: Locale, delay: PriceEdges['delay']): string {
  const values = { minutes: delay.minutes, amount: huf(Math.abs(delay.extraHuf)) };
  if (delay.overCap) {
    return t('advice.delayOverCap', values);
  }
  if (delay.extraHuf > 0) {
    const onPackage = delay.buysAgain ? 'advice.delayBuysAgain' : 'advice.delayAddsOnPackage';
    return t(delay.onSamePackage ? onPackage : 'advice.delayAdds', values);
  }
  return t(delay.extraHuf === 0 ? 'advice.delayFree' : 'advice.delaySaves', values);
}

function paidTimeSentence({ t, duration }: Locale, count: number): string {
  return count > MOST_PLAIN_MINUTES
    ? t('advice.paidTime', { duration: duration(count) })
    : t('advice.paidMin', { count });
}

/** What a little more or less of the trip would do to its price. */
export function Edges({ row, trip }: Priced): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const profile = useProfile();
  const edges = useMemo(() => priceEdges(row, trip, profile), [row, trip, profile]);
  if (!edges) {
    return null;
  }
  const { paidMin, paidKm, sooner, delay } = edges;
  const delaySaves = delay.extraHuf < 0 && !delay.overCap;
  return (
    <Section title={t('advice.edges')}>
      {paidMin !== null && (
        <Notice icon="clock-check-outline" tone="text" text={paidTimeSentence(locale, paidMin)} />
      )}
      {paidKm !== null && (
        <Notice
          icon="road-variant"
          tone="text"
          text={t('advice.paidKm', { count: paidKm, km: locale.number(paidKm) })}
        />
      )}
      {sooner && (
        <Notice
          icon="arrow-down"
          tone="saving"
          text={t('advice.sooner', {
            duration: locale.duration(sooner.minutes),
            amount: locale.huf(sooner.savingHuf),
            billing: [
              billingName(sooner.offer.option, locale.language),
              ...activationNeeded(locale, sooner.offer),
            ].join(' · '),
          })}
        />
      )}
      <Notice
        icon="clock-alert-outline"
        tone={delaySaves ? 'saving' : 'text'}
        text={delaySentence(locale, delay)}
      />
    </Section>
  );
}
