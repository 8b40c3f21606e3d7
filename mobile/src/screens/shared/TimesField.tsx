import { TRIP_RANGES } from '@mennyi/pricing';
import type { ReactNode } from 'react';
import { Problem } from '../../components/Problem';
import { Stepper } from '../../components/Stepper';
import { useLocale } from '../../i18n';
import { typedTimes } from '../../lib/typed';

interface Props {
  value: string;
  onChange: (text: string) => void;
  /** The journey's name, where several fields share a screen. */
  about?: string;
}

export function TimesField({ value, onChange, about }: Props): ReactNode {
  const { t, allowed } = useLocale();
  const invalid = typedTimes(value) === null;
  return (
    <>
      <Stepper
        label={t('journey.times')}
        about={about}
        inputMode="numeric"
        placeholder="0"
        value={value}
        onChangeText={onChange}
        invalid={invalid}
        range={TRIP_RANGES.timesPerMonth}
        step={1}
      />
      {invalid && <Problem text={allowed(TRIP_RANGES.timesPerMonth)} />}
    </>
  );
}
