import { planAccess, type Offer, type Row } from '@mennyi/pricing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Hint } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { usePriceList } from '../../context/PricesContext';
import { useProfile } from '../../hooks/useEstimates';
import { useShownTotal } from '../../hooks/useShownTotal';
import { useLocale } from '../../i18n';
import { activationNeeded, labelList, offerTerms, priceGap } from '../../i18n/phrases';
import { layout, SPACE } from '../../theme';

interface Props {
  offer: Offer;
  /** The price that it is compared with. */
  row: Row;
  advice?: string;
  onHold: (offer: Offer) => void;
}

/** Another way to pay for the same car. */
export function OfferCard({ offer, row, advice, onHold }: Props): ReactNode {
  const locale = useLocale();
  const { t, huf } = locale;
  const { eligibilityLabels } = usePriceList();
  const shown = useShownTotal();
  const access = planAccess(offer.tariff.plan, useProfile());
  const { monthlyFeeHuf, eligibility } = offer.tariff.plan.source;

  return (
    <Card style={styles.card}>
      <AmountRow
        label={offerTerms(locale, offer)}
        details={activationNeeded(locale, offer)}
        amount={huf(shown(offer.totalHuf))}
        note={priceGap(locale, shown(offer.totalHuf) - shown(row.totalHuf))}
      />
      {advice !== undefined && <Hint tone="saving">{advice}</Hint>}
      {access !== 'usable' && (
        <View>
          {monthlyFeeHuf > 0 && <Hint>{t('detail.feeExcluded', { fee: huf(monthlyFeeHuf) })}</Hint>}
          {eligibility.length > 0 && (
            <Hint>
              {t('common.requires', { flags: labelList(locale, eligibilityLabels, eligibility) })}
            </Hint>
          )}
          <View style={layout.wrap}>
            <Chip
              label={t(access === 'open' ? 'detail.havePlan' : 'detail.havePlanAndQualify')}
              onPress={() => onHold(offer)}
            />
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.xs, paddingVertical: SPACE.m } });
