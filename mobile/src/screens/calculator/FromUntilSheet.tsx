import { MINUTES_PER_DAY } from '@mennyi/pricing';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Problem } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Sheet, SheetBody, type SheetHandle } from '../../components/Sheet';
import { NumberField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../../i18n';
import { typedClock } from '../../lib/typed';
import { layout } from '../../theme';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
const MINUTES_PER_WEEK = WEEKDAYS.length * MINUTES_PER_DAY;

interface Moment {
  weekday: number;
  time: string;
}

function fullHoursAfter(now: Date, hours: number): Moment {
  const then = new Date(now);
  then.setHours(now.getHours() + hours);
  return { weekday: (then.getDay() + 6) % 7, time: `${then.getHours()}:00` };
}

/** An end that isn't after the start falls in the next week. */
function minutesBetween(from: Moment, until: Moment): number | null {
  const start = typedClock(from.time);
  const end = typedClock(until.time);
  if (start === null || end === null) {
    return null;
  }
  const gap = (until.weekday - from.weekday) * MINUTES_PER_DAY + end - start;
  return (gap + MINUTES_PER_WEEK) % MINUTES_PER_WEEK || MINUTES_PER_WEEK;
}

interface MomentProps {
  end: 'from' | 'until';
  value: Moment;
  onChange: (value: Moment) => void;
}

function MomentFields({ end, value, onChange }: MomentProps): ReactNode {
  const { t } = useLocale();
  const invalid = typedClock(value.time) === null;
  return (
    <Section title={t(`fromUntil.${end}`)}>
      <View role="radiogroup" aria-label={t(`fromUntil.${end}`)} style={layout.wrap}>
        {WEEKDAYS.map((name, weekday) => (
          <Chip
            key={weekday}
            role="radio"
            label={t(`fromUntil.weekdays.${name}`)}
            selected={weekday === value.weekday}
            onPress={() => onChange({ ...value, weekday })}
          />
        ))}
      </View>
      <View style={layout.fields}>
        <NumberField
          label={t(`fromUntil.${end}Time`)}
          value={value.time}
          invalid={invalid}
          onChangeText={time => onChange({ ...value, time })}
        />
      </View>
      {invalid && <Problem text={t('fromUntil.timeProblem')} />}
    </Section>
  );
}

interface Props {
  onChoose: (durationMin: number) => void;
  onClosed: () => void;
}

export function FromUntilSheet({ onChoose, onClosed }: Props): ReactNode {
  const { t, duration } = useLocale();
  const { clock } = useServices();
  const sheet = useRef<SheetHandle>(null);
  const [from, setFrom] = useState(() => fullHoursAfter(clock.now(), 1));
  const [until, setUntil] = useState(() => fullHoursAfter(clock.now(), 4));
  const minutes = minutesBetween(from, until);

  const choose = (): void => {
    if (minutes) {
      onChoose(minutes);
      sheet.current?.close();
    }
  };
  const label = minutes
    ? t('fromUntil.use', { duration: duration(minutes) })
    : t('fromUntil.useNothing');

  return (
    <Sheet
      ref={sheet}
      title={t('fromUntil.title')}
      onClosed={onClosed}
      actions={<Button label={label} disabled={!minutes} onPress={choose} />}>
      <SheetBody>
        <MomentFields end="from" value={from} onChange={setFrom} />
        <MomentFields end="until" value={until} onChange={setUntil} />
      </SheetBody>
    </Sheet>
  );
}
