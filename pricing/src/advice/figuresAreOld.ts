import { MINUTES_PER_DAY } from '../numbers/format';
import type { Provider } from '../schema/priceList';

const FRESH_FOR_DAYS = 90;
const MS_PER_DAY = MINUTES_PER_DAY * 60_000;

/** Counts days of the phone's own calendar. Figures without a date aren't called old. */
export function figuresAreOld({ figuresDate }: Provider, now: Date): boolean {
  const today = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate());
  return figuresDate !== undefined && today - Date.parse(figuresDate) > FRESH_FOR_DAYS * MS_PER_DAY;
}
