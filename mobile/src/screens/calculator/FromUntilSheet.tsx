import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Problem } from '../../components/Problem';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { Sheet, type SheetHandle } from '../../components/Sheet';
import { SheetBody } from '../../components/SheetBody';
import { NumberField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../../i18n';
import { typedClock } from '../../lib/typed';
import { fullHoursAfter, minutesBetween, nextAt, WEEKDAYS, type Moment } from '../../lib/week';
import { layout } from '../../theme';

interface MomentProps {
  end: 'from' | 'until';
  value: Moment;
  onChange: (change: Partial<Moment>) => void;
}

function MomentFields({ end, value, onChange }: MomentProps): ReactNode {
  const { t } = useLocale();
  const invalid = typedClock(value.time) === null;
  return (
    <Section title={t(`fromUntil.${end}`)}>
      <Segmented
        label={t(`fromUntil.${end}`)}
        options={WEEKDAYS}
        labelOf={weekday => t(`fromUntil.weekdays.${weekday}`)}
        value={value.weekday}
        onChange={weekday => onChange({ weekday })}
      />
      <View style={layout.fields}>
        <NumberField
          label={t(`fromUntil.${end}Time`)}
          value={value.time}
          invalid={invalid}
          onChangeText={time => onChange({ time })}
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
  // The end's day follows the start until it has been chosen.
  const [end, setEnd] = useState<Partial<Moment> & Pick<Moment, 'time'>>(() => ({
    time: fullHoursAfter(clock.now(), 4).time,
  }));
  const until = { ...nextAt(from, end.time), ...end };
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
        <MomentFields
          end="from"
          value={from}
          onChange={change => setFrom({ ...from, ...change })}
        />
        <MomentFields
          end="until"
          value={until}
          onChange={change => setEnd({ ...end, ...change })}
        />
      </SheetBody>
    </Sheet>
  );
}
