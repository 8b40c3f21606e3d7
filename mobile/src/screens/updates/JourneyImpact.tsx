import { updateImpact, type PreparedList } from '@mennyi/pricing';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Hint } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { usePreparedList } from '../../context/PricesContext';
import { useProfile } from '../../hooks/useEstimates';
import { useShownTotal } from '../../hooks/useShownTotal';
import { useLocale } from '../../i18n';
import { priceGap, totalChange } from '../../i18n/phrases';
import { tripOf, type Journey } from '../../lib/journey';
import { vehicleName } from '../../lib/names';
import { layout } from '../../theme';

interface Props {
  journey: Journey;
  next: PreparedList;
}

export const JourneyImpact = memo(({ journey, next }: Props): ReactNode => {
  const locale = useLocale();
  const shown = useShownTotal();
  const { before, after, newWinner } = updateImpact(
    usePreparedList(),
    next,
    tripOf(journey),
    journey.categories,
    useProfile(),
  );
  const gap = before && after && priceGap(locale, shown(after.totalHuf) - shown(before.totalHuf));
  return (
    <Card style={layout.tight}>
      <AppText>{journey.name}</AppText>
      <View style={layout.spread}>
        <AppText variant="strong" style={layout.shrink}>
          {before || after ? totalChange(locale, shown, before, after) : locale.t('common.noCar')}
        </AppText>
        {gap && <Hint tone={gap.tone}>{gap.text}</Hint>}
      </View>
      {newWinner && after && (
        <Notice
          icon="swap-vertical"
          tone="text"
          text={locale.t('updates.newWinner', { vehicle: vehicleName(after.vehicle) })}
        />
      )}
    </Card>
  );
});
