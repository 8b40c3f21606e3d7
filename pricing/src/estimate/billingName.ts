import { formatDuration, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../numbers/format';
import type { Language, Words } from '../numbers/language';
import type { BillingOption } from './option';

const PER_MINUTE: Words = { en: 'Per minute', hu: 'Percdíj' };

/** "Per minute", "3-hour package" or "2 × 1 day + 3 h", for the app and the command line alike. */
export function billingName({ parts }: BillingOption, language: Language): string {
  const [first] = parts;
  if (!first) {
    return PER_MINUTE[language];
  }
  if (parts.length === 1 && first.count === 1) {
    return packageName(first.pkg.durationMin)[language];
  }
  return parts
    .map(
      ({ pkg, count }) =>
        (count > 1 ? `${count}\u00a0×\u00a0` : '') + formatDuration(pkg.durationMin, language),
    )
    .join(' + ');
}

export function packageName(durationMin: number): Words {
  const days = durationMin / MINUTES_PER_DAY;
  const hours = durationMin / MINUTES_PER_HOUR;
  if (Number.isInteger(days)) {
    return { en: `${days}-day package`, hu: `${days} napos csomag` };
  }
  if (Number.isInteger(hours)) {
    return { en: `${hours}-hour package`, hu: `${hours} órás csomag` };
  }
  return { en: `${durationMin}-minute package`, hu: `${durationMin} perces csomag` };
}
