import { MINUTES_PER_DAY, simpleTrip } from '@mennyi/pricing';

export const PRESETS = [
  { name: 'quickHop', trip: simpleTrip(15, 5) },
  { name: 'errand', trip: simpleTrip(60, 15) },
  { name: 'halfDay', trip: simpleTrip(240, 40) },
  { name: 'dayOut', trip: simpleTrip(MINUTES_PER_DAY, 150) },
  { name: 'weekend', trip: simpleTrip(2 * MINUTES_PER_DAY, 300) },
] as const;
