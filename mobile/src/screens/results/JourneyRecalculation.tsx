import { cheapestRow, type Row } from '@mennyi/pricing';
import { useEffect, type ReactNode } from 'react';
import { Problem } from '../../components/Problem';
import { useJourneys } from '../../context/JourneysContext';
import { usePriceList } from '../../context/PricesContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useMissing } from '../../hooks/useMissing';
import { useLocale } from '../../i18n';
import type { Journey } from '../../lib/journey';

interface Props {
  journey: Journey;
  /** Its trip's ranked rows, whatever the filter on screen. */
  rows: readonly Row[];
}

/** Stores an opened journey's new total, and says what the price list no longer has for it. */
export function JourneyRecalculation({ journey, rows }: Props): ReactNode {
  const { t } = useLocale();
  const { edit } = useJourneys();
  const { run, status } = useAttempt();
  const lastCalcVersion = usePriceList().version;
  const lastCheapestHuf = cheapestRow(rows, journey.categories)?.totalHuf ?? null;
  const stale =
    journey.lastCalcVersion !== lastCalcVersion || journey.lastCheapestHuf !== lastCheapestHuf;

  useEffect(() => {
    if (stale) {
      run(edit(journey.id, { lastCheapestHuf, lastCalcVersion }));
    }
  }, [stale, run, edit, journey.id, lastCheapestHuf, lastCalcVersion]);

  return (
    <>
      {useMissing(journey).map(text => (
        <Problem key={text} tone="warning" text={text} />
      ))}
      {status === 'failed' && <Problem text={t('journey.totalNotSaved')} />}
    </>
  );
}
