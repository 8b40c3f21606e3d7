import { MINUTES_PER_DAY, simpleTrip } from '@mennyi/pricing';
import type { ReactNode } from 'react';
import { Chip, ChipLine } from '../../components/Chip';
import { useLocale } from '../../i18n';
import { durationText } from '../../lib/typed';
import type { TripEditor } from './useTripForm';

export const PRESETS = [
  { name: 'quickHop', trip: simpleTrip(15, 5) },
  { name: 'errand', trip: simpleTrip(60, 15) },
  { name: 'halfDay', trip: simpleTrip(240, 40) },
  { name: 'dayOut', trip: simpleTrip(MINUTES_PER_DAY, 150) },
  { name: 'weekend', trip: simpleTrip(2 * MINUTES_PER_DAY, 300) },
] as const;

export function PresetChips({ editor: { input, change } }: { editor: TripEditor }): ReactNode {
  const { t } = useLocale();
  return (
    <ChipLine>
      {PRESETS.map(({ name, trip: { durationMin, distanceKm } }) => (
        <Chip
          key={name}
          label={t(`calculator.presets.${name}`)}
          selected={input?.trip.durationMin === durationMin && input.trip.distanceKm === distanceKm}
          onPress={() => change({ duration: durationText(durationMin), km: String(distanceKm) })}
        />
      ))}
    </ChipLine>
  );
}
