import type { Row, Trip } from '@mennyi/pricing';
import { Share } from 'react-native';
import { usePriceList } from '../../context/PricesContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useShownTotal } from '../../hooks/useShownTotal';
import { useLocale } from '../../i18n';
import { activationNeeded, offerTerms, tripSummary } from '../../i18n/phrases';
import { vehicleName, type Names } from '../../lib/names';
import { linkTo } from '../../lib/tripLink';

const SHARED_ROWS = 3;

interface Sharing {
  /** Sends the trip with the cheapest of the ranked `rows`, and `opened` if it isn't among them. */
  share: (trip: Trip, rows: readonly Row[], opened?: Row) => void;
  problem: string | undefined;
}

export function useShare(names: Names): Sharing {
  const locale = useLocale();
  const { t, huf } = locale;
  const list = usePriceList();
  const shown = useShownTotal();
  const { run, status } = useAttempt();

  const lineOf = (row: Row): string => {
    const terms = [offerTerms(locale, row), ...activationNeeded(locale, row)].join(' · ');
    return `${huf(shown(row.totalHuf))}: ${vehicleName(row.vehicle)} (${terms})`;
  };

  const share: Sharing['share'] = (trip, rows, opened) => {
    const lines = [
      t('share.heading', { trip: tripSummary(locale, list, trip, names) }),
      ...rows
        .filter((row, at) => row.available && (at < SHARED_ROWS || row === opened))
        .map(lineOf),
      ...(rows.some(row => row.available) ? [] : [t('common.noCar')]),
      t('settings.estimates'),
      ...(list.sample ? [t('common.sample')] : []),
      t('share.link', { link: linkTo(trip) }),
    ];
    run(Share.share({ message: lines.join('\n') }));
  };

  return { share, problem: status === 'failed' ? t('share.failed') : undefined };
}
