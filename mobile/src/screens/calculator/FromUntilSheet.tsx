import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Problem } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { Sheet, SheetBody, type SheetHandle } from '../../components/Sheet';
import { NumberField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { useLocale } from '../../i18n';
import { typedClock } from '../../lib/typed';
import { fullHoursAfter, minutesBetween, WEEKDAYS, type Moment } from '../../lib/week';
import { layout } from '../../theme';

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
      <Segmented
        label={t(`fromUntil.${end}`)}
        options={WEEKDAYS}
        labelOf={weekday => t(`fromUntil.weekdays.${weekday}`)}
        value={value.weekday}
        onChange={weekday => onChange({ ...value, weekday })}
      />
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
