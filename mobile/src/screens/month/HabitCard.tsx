import type { Row } from '@mennyi/pricing';
import { useState, type ReactNode } from 'react';
import { AmountRow } from '../../components/AmountRow';
import { AppText, Hint } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { useJourneys } from '../../context/JourneysContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useMissing } from '../../hooks/useMissing';
import { useLocale } from '../../i18n';
import type { Journey } from '../../lib/journey';
import { vehicleName } from '../../lib/names';
import { typedTimes } from '../../lib/typed';
import { layout } from '../../theme';
import { SaveProblem } from '../shared/SaveProblem';
import { TimesField } from '../shared/TimesField';

interface Props {
  journey: Journey;
  /** Its cheapest car with today's plans, and with the advised ones. */
  today: Row | null;
  best: Row | null;
}

export function HabitCard({ journey, today, best }: Props): ReactNode {
  const { t, huf } = useLocale();
  const { edit } = useJourneys();
  const saving = useAttempt();
  const [typed, setTyped] = useState<string | null>(null);
  const { id, name, timesPerMonth: times } = journey;

  const change = (text: string): void => {
    const timesPerMonth = typedTimes(text);
    setTyped(text);
    if (timesPerMonth !== null) {
      const write = edit(id, { timesPerMonth });
      // Back to the stored number, which is the one that the sums use.
      write.catch(() => setTyped(null));
      saving.run(write);
    }
  };
  const priced = (row: Row): string =>
    `${times} × ${huf(row.totalHuf)} · ${vehicleName(row.vehicle)}`;

  return (
    <Card style={[layout.listItem, layout.stack]}>
      {times > 0 && today ? (
        <>
          <AmountRow prominent label={name} amount={huf(times * today.totalHuf)} />
          <Hint>{priced(today)}</Hint>
          {best && best.totalHuf !== today.totalHuf && (
            <Hint>{t('month.afterChange', { price: priced(best) })}</Hint>
          )}
        </>
      ) : (
        <AppText variant="strong">{name}</AppText>
      )}
      {times > 0 && !today && <Notice text={t('month.leftOut')} />}
      {useMissing(journey).map(text => (
        <Notice key={text} text={text} />
      ))}
      <TimesField about={name} value={typed ?? String(times)} onChange={change} />
      <SaveProblem of={saving} />
    </Card>
  );
}
