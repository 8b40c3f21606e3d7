import { fitsRange, TRIP_RANGES } from '@mennyi/pricing';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { DurationField } from '../../components/DurationField';
import { Problem } from '../../components/Problem';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { Stepper } from '../../components/Stepper';
import { TextLink } from '../../components/TextLink';
import { useLocale } from '../../i18n';
import { durationText, typedMinutes } from '../../lib/typed';
import { layout } from '../../theme';
import { DetailedFields } from './DetailedFields';
import { FromUntilSheet } from './FromUntilSheet';
import type { TripEditor } from './useTripForm';

const STEP_MIN = 15;
const STEP_KM = 5;

export function TripFields({ editor }: { editor: TripEditor }): ReactNode {
  const { t, allowed, duration } = useLocale();
  const { form, faults, change } = editor;
  const [pickingTimes, setPickingTimes] = useState(false);
  const setDuration = (minutes: number): void => change({ duration: durationText(minutes) });

  const stepChip = (sign: string, by: number): ReactNode => {
    const next = (typedMinutes(form.duration) ?? NaN) + by;
    return (
      <Chip
        label={sign + duration(STEP_MIN)}
        disabled={!fitsRange(next, TRIP_RANGES.durationMin)}
        onPress={() => setDuration(next)}
      />
    );
  };

  return (
    <>
      <Segmented
        label={t('calculator.mode')}
        options={['simple', 'detailed']}
        labelOf={mode => t(`calculator.${mode}`)}
        value={form.mode}
        onChange={mode => change({ mode })}
      />
      <Section title={t('calculator.duration')}>
        <DurationField
          value={form.duration}
          onChange={text => change({ duration: text })}
          labels={{
            days: t('calculator.days'),
            hours: t('calculator.hours'),
            minutes: t('calculator.minutes'),
          }}
          problem={faults.duration ? t('calculator.durationProblem') : undefined}
        />
        <View style={layout.spread}>
          <View style={layout.wrap}>
            {stepChip('−', -STEP_MIN)}
            {stepChip('+', STEP_MIN)}
          </View>
          <TextLink label={t('fromUntil.link')} onPress={() => setPickingTimes(true)} />
        </View>
      </Section>
      <Section title={t('calculator.distance')}>
        <Stepper
          label={t('calculator.distance')}
          value={form.km}
          onChangeText={km => change({ km })}
          invalid={faults.km}
          range={TRIP_RANGES.distanceKm}
          step={STEP_KM}
          unit="km"
        />
        {faults.km && <Problem text={allowed(TRIP_RANGES.distanceKm)} />}
      </Section>
      {form.mode === 'detailed' && <DetailedFields editor={editor} />}
      {pickingTimes && (
        <FromUntilSheet onChoose={setDuration} onClosed={() => setPickingTimes(false)} />
      )}
    </>
  );
}
