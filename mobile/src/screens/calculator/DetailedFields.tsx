import { AIRPORT_LEGS, TRIP_RANGES } from '@mennyi/pricing';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hint } from '../../components/AppText';
import { Problem } from '../../components/Problem';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { SwitchRow } from '../../components/SwitchRow';
import { NumberField } from '../../components/TextField';
import { useLocale } from '../../i18n';
import { layout } from '../../theme';
import { DiscountFields } from './DiscountFields';
import type { TripEditor } from './useTripForm';
import { ZoneField } from './ZoneField';

const PARKED_LABELS = {
  hours: 'calculator.parkedHours',
  minutes: 'calculator.parkedMinutes',
} as const;

export function DetailedFields({ editor }: { editor: TripEditor }): ReactNode {
  const { t, allowed } = useLocale();
  const { form, faults, change } = editor;
  return (
    <>
      <Section title={t('calculator.parked')}>
        <View style={layout.fields}>
          {(['hours', 'minutes'] as const).map(unit => (
            <NumberField
              key={unit}
              label={t(PARKED_LABELS[unit])}
              placeholder="0"
              value={form.parked[unit]}
              invalid={faults.parked}
              onChangeText={text => change({ parked: { ...form.parked, [unit]: text } })}
            />
          ))}
        </View>
        {faults.parked && <Problem text={t('calculator.parkedProblem')} />}
        <Hint>{t('calculator.parkedHint')}</Hint>
      </Section>
      <Section title={t('calculator.airport')}>
        <Segmented
          label={t('calculator.airport')}
          options={AIRPORT_LEGS}
          labelOf={legs => t(`calculator.legs.${legs}`)}
          value={form.airport}
          onChange={airport => change({ airport })}
        />
      </Section>
      <Section title={t('calculator.extras')}>
        <ZoneField editor={editor} />
        <SwitchRow
          label={t('calculator.vignette')}
          value={form.vignette}
          onChange={vignette => change({ vignette })}
        />
        <SwitchRow
          label={t('calculator.charging')}
          hint={t('calculator.chargingHint')}
          value={form.charging}
          onChange={charging => change({ charging })}
        />
        {form.charging && (
          <View style={layout.fields}>
            <NumberField
              label={t('calculator.kwh')}
              placeholder="0"
              value={form.kwh}
              invalid={faults.kwh}
              onChangeText={kwh => change({ kwh })}
            />
          </View>
        )}
        {faults.kwh && <Problem text={allowed(TRIP_RANGES.chargedKwh)} />}
        <DiscountFields editor={editor} />
      </Section>
    </>
  );
}
