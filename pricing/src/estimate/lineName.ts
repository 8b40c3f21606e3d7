import type { Language, Words } from '../numbers/language';
import { packageName } from './billingName';
import type { Line, LineKey } from './ledger';

const NAMES: Record<Exclude<LineKey, 'package'>, Words> = {
  startFee: { en: 'Start fee', hu: 'Indítási díj' },
  time: { en: 'Time', hu: 'Percdíj' },
  overtime: { en: 'Overtime', hu: 'Csomagon felüli idő' },
  parked: { en: 'Parked time', hu: 'Parkolás' },
  distance: { en: 'Distance', hu: 'Kilométerdíj' },
  includedKm: { en: 'Included km', hu: 'Kilométerkeret' },
  airport: { en: 'Airport fee', hu: 'Reptéri díj' },
  zone: { en: 'Zone fee', hu: 'Zónadíj' },
  vignette: { en: 'Vignette', hu: 'Autópálya-matrica' },
  charging: { en: 'Charging credit', hu: 'Töltési jóváírás' },
  discount: { en: 'Discount', hu: 'Kedvezmény' },
  minimum: { en: 'Minimum-charge top-up', hu: 'Kiegészítés a minimumdíjra' },
};

/** What the app and the command line call a line of a breakdown. */
export function lineName({ key, lastsMin = 0 }: Line, language: Language): string {
  return (key === 'package' ? packageName(lastsMin) : NAMES[key])[language];
}
