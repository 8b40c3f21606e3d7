import {
  formatTyped,
  MINUTES_PER_DAY,
  TRIP_RANGES,
  type Extension,
  type Trip,
} from '@mennyi/pricing';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip, ChipLine } from '../../components/Chip';
import { Problem } from '../../components/Problem';
import { Sheet, type SheetHandle } from '../../components/Sheet';
import { SheetBody } from '../../components/SheetBody';
import { NumberField } from '../../components/TextField';
import { useLocale } from '../../i18n';
import type { Filter } from '../../lib/filter';
import { typedNumber } from '../../lib/typed';
import { layout } from '../../theme';
import { CostOverTime } from './CostOverTime';

const FIELDS = [
  {
    key: 'extraMin',
    label: 'extraMinutes',
    unit: 'duration',
    quick: [15, 60, 180, MINUTES_PER_DAY],
  },
  { key: 'extraKm', label: 'extraKm', unit: 'km', quick: [5, 10, 30, 100] },
] as const;

interface Props {
  trip: Trip;
  filter: Filter;
  initial: Extension | null;
  onCompare: (extension: Extension | null) => void;
  onClosed: () => void;
}

export function LongerTripSheet({ trip, filter, initial, onCompare, onClosed }: Props): ReactNode {
  const locale = useLocale();
  const { t, language, allowed } = locale;
  const sheet = useRef<SheetHandle>(null);
  const [text, setText] = useState({
    extraMin: initial ? formatTyped(initial.extraMin, language) : '',
    extraKm: initial ? formatTyped(initial.extraKm, language) : '',
  });
  const read = (key: keyof Extension): number | null => typedNumber(text[key], TRIP_RANGES[key], 0);
  const extraMin = read('extraMin');
  const extraKm = read('extraKm');
  const valid = extraMin !== null && extraKm !== null;

  const compare = (): void => {
    onCompare(valid && extraMin + extraKm > 0 ? { extraMin, extraKm } : null);
    sheet.current?.close();
  };

  return (
    <Sheet
      ref={sheet}
      title={t('longer.title')}
      onClosed={onClosed}
      actions={<Button label={t('longer.compare')} disabled={!valid} onPress={compare} />}>
      <SheetBody>
        <View style={layout.fields}>
          {FIELDS.map(({ key, label }) => (
            <NumberField
              key={key}
              label={t(`longer.${label}`)}
              placeholder="0"
              value={text[key]}
              invalid={read(key) === null}
              onChangeText={typed => setText({ ...text, [key]: typed })}
            />
          ))}
        </View>
        {FIELDS.filter(({ key }) => read(key) === null).map(({ key, label }) => (
          <Problem key={key} text={`${t(`longer.${label}`)}: ${allowed(TRIP_RANGES[key])}`} />
        ))}
        <View>
          {FIELDS.map(({ key, unit, quick }) => (
            <ChipLine key={key}>
              {quick.map(amount => (
                <Chip
                  key={amount}
                  label={`+${locale[unit](amount)}`}
                  selected={read(key) === amount}
                  onPress={() => setText({ ...text, [key]: String(amount) })}
                />
              ))}
            </ChipLine>
          ))}
        </View>
        <CostOverTime trip={trip} filter={filter} extraMin={extraMin ?? 0} extraKm={extraKm ?? 0} />
      </SheetBody>
    </Sheet>
  );
}
