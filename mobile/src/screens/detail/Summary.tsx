import { activationOf, billingName, labelOf } from '@mennyi/pricing';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badges } from '../../components/Badges';
import { HeroCard } from '../../components/HeroCard';
import { Section } from '../../components/Section';
import { usePriceList } from '../../context/PricesContext';
import { useLocale } from '../../i18n';
import { tripExtras } from '../../i18n/phrases';
import type { Names } from '../../lib/names';
import { layout } from '../../theme';
import { PriceCaveats } from '../shared/PriceCaveats';
import { useEstimateText } from '../shared/useEstimateText';
import type { Priced } from './priced';

/** The total, the trip that it is for, and how it is billed. */
export function Summary({ row, trip, names }: Priced & { names: Names }): ReactNode {
  const locale = useLocale();
  const { t, language } = locale;
  const list = usePriceList();
  const facts = [
    locale.duration(trip.durationMin),
    locale.km(trip.distanceKm),
    ...tripExtras(locale, trip, names),
    labelOf(list.categoryLabels, row.vehicle.category, language),
    ...(row.vehicle.electric ? [t('detail.electric')] : []),
  ];
  const billing = billingName(row.option, language);
  const sentences = [
    t('detail.billedAs', { billing, plan: row.tariff.plan.source.name }),
    t(`detail.activation.${activationOf(row.option) ?? 'unknown'}`),
  ];

  return (
    <>
      <View style={layout.stack}>
        <HeroCard title={t('detail.estimate')} estimate={useEstimateText(row, trip)} />
        <PriceCaveats />
      </View>
      <Section title={t('detail.trip')}>
        <Badges badges={facts.map(text => ({ text }))} />
      </Section>
      <Section title={t('detail.billing')}>
        <AppText>{row.available ? sentences.join(' ') : billing}</AppText>
      </Section>
    </>
  );
}
