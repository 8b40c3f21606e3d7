import {
  activationOf,
  unmetFlags,
  usesMadeUpFigures,
  walkUpOffer,
  type PriceList,
  type Row,
  type Trip,
} from '@mennyi/pricing';
import type { Badge } from '../../components/Badges';
import type { EstimateText } from '../../components/EstimateRow';
import { usePreferences } from '../../context/PreferencesContext';
import { usePriceList } from '../../context/PricesContext';
import { useShownTotal, type ShownTotal } from '../../hooks/useShownTotal';
import { useLocale, type Locale } from '../../i18n';
import { labelList, monthlyFee, offerTerms } from '../../i18n/phrases';
import type { Preferences } from '../../lib/preferences';

interface Setting {
  locale: Locale;
  list: PriceList;
  preferences: Preferences;
  shown: ShownTotal;
  trip: Trip;
}

/** A row in words, as Results and Result detail both show it. */
export function useEstimateText(row: Row, trip: Trip): EstimateText {
  const locale = useLocale();
  const shown = useShownTotal();
  const { preferences } = usePreferences();
  const setting = { locale, shown, preferences, trip, list: usePriceList() };
  const { t } = locale;
  const badges: (Badge | false)[] = [
    row.overCap && warning(t('results.overCap')),
    row.zoneNotServed && warning(t('results.zoneNotServed')),
    ...(row.available ? howToGet(row, setting) : []),
    row.available && usesMadeUpFigures(row, trip) && { text: t('results.madeUp'), tone: 'muted' },
    preferences.showAlternatives && cheaperPlan(row, setting),
  ];
  return {
    provider: row.vehicle.provider.source.name,
    model: row.vehicle.model,
    terms: offerTerms(locale, row),
    total: locale.huf(shown(row.totalHuf)),
    available: row.available,
    badges: badges.filter(badge => badge !== false),
  };
}

function warning(text: string): Badge {
  return { text, tone: 'warning', icon: 'alert-outline' };
}

function howToGet(row: Row, { locale: { t, huf }, preferences, shown, trip }: Setting): Badge[] {
  const activation = activationOf(row.option);
  if (activation === 'pickAtStart') {
    return [{ text: t('results.pickAtStart'), icon: 'gesture-tap' }];
  }
  if (activation !== 'bookAhead') {
    return [];
  }
  const walkUp = walkUpOffer(row, trip, preferences);
  return [
    { text: t('results.bookAhead'), icon: 'calendar-check-outline' },
    ...(walkUp ? [{ text: t('results.walkUp', { total: huf(shown(walkUp.totalHuf)) }) }] : []),
  ];
}

/** Names the fee and any requirement beside the saving, so that it can't mislead. */
function cheaperPlan(row: Row, { locale, list, preferences }: Setting): Badge | false {
  if (!row.alternative) {
    return false;
  }
  const { plan } = row.alternative.tariff;
  const flags = labelList(locale, list.eligibilityLabels, unmetFlags(plan, preferences));
  const text = locale.t('results.cheaperWith', {
    plan: plan.source.name,
    saving: locale.signedHuf(row.alternative.totalHuf - row.totalHuf),
    terms: monthlyFee(locale, plan.source.monthlyFeeHuf),
  });
  return {
    text: flags ? `${text}. ${locale.t('common.requires', { flags })}` : text,
    tone: 'saving',
  };
}
