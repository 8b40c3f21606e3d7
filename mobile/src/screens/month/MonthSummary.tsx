import { foldName, type MonthAdvice, type MonthCost, type PreparedPlan } from '@mennyi/pricing';
import type { ReactNode } from 'react';
import { AmountRow } from '../../components/AmountRow';
import { AppText, Hint } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { HeroTotal } from '../../components/HeroCard';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useLocale } from '../../i18n';
import { monthlyFee } from '../../i18n/phrases';
import { layout } from '../../theme';

const STEPS = [
  { step: 'take', icon: 'plus-circle-outline' },
  { step: 'drop', icon: 'minus-circle-outline' },
] as const;

/** "GreenGo Plus", but not "wigo wigo extra". */
function planName({ source: plan, provider: { source: provider } }: PreparedPlan): string {
  const namesProvider = foldName(plan.name).startsWith(foldName(provider.name));
  return namesProvider ? plan.name : `${provider.name} ${plan.name}`;
}

/** Sums are exact here, as in a breakdown, so that they can be checked by hand. */
export function MonthSummary({ advice }: { advice: MonthAdvice }): ReactNode {
  const locale = useLocale();
  const { t, huf } = locale;
  const { today, best, savingHuf } = advice;
  const parts = ({ tripsHuf, feesHuf }: MonthCost): string =>
    t('month.parts', { trips: huf(tripsHuf), fees: huf(feesHuf) });

  const steps = STEPS.flatMap(({ step, icon }) =>
    advice[step].map(plan => {
      const fee = monthlyFee(locale, plan.source.monthlyFeeHuf);
      const text = t(`month.${step}`, { plan: planName(plan), fee });
      return <Notice key={plan.source.id} icon={icon} tone="text" text={text} />;
    }),
  );

  return (
    <>
      <Card inverse style={layout.tight}>
        <AppText variant="capitals" tone="muted">
          {t('month.today')}
        </AppText>
        <HeroTotal total={huf(today.totalHuf)} />
        <Hint>{parts(today)}</Hint>
      </Card>
      <Section title={t('month.best')}>
        {savingHuf > 0 ? (
          <Card>
            <AppText variant="large" tone="saving">
              {t('month.saves', { amount: huf(savingHuf) })}
            </AppText>
            {steps}
            <Divider />
            <AmountRow prominent label={t('month.bestTotal')} amount={huf(best.totalHuf)} />
            <Hint>{parts(best)}</Hint>
          </Card>
        ) : (
          <Card>
            <Notice icon="check-circle-outline" tone="saving" text={t('month.keep')} />
          </Card>
        )}
      </Section>
    </>
  );
}
