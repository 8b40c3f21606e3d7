import { lineName, type Line, type LineKey } from '@mennyi/pricing';
import type { Locale } from '../../i18n';

export interface LineText {
  label: string;
  /** "20 min × 100 HUF" */
  arithmetic?: string;
  amount: string;
  isCredit: boolean;
}

const USAGE: readonly LineKey[] = ['package', 'time', 'overtime', 'parked', 'distance'];

/** A breakdown in words. Without the km line, all usage becomes one line, so it still adds up. */
export function breakdownText(lines: Line[], showKmLine: boolean, locale: Locale): LineText[] {
  const merged = showKmLine ? [] : lines.filter(line => USAGE.includes(line.key));
  const usageHuf = merged.reduce((sum, line) => sum + line.huf, 0);
  return lines.flatMap(line => {
    if (line === merged[0]) {
      return { label: locale.t('lines.usage'), amount: locale.huf(usageHuf), isCredit: false };
    }
    return merged.includes(line) ? [] : lineText(line, locale);
  });
}

function lineText(line: Line, locale: Locale): LineText {
  const { key, huf, quantity = 0 } = line;
  return {
    label: lineName(line, locale.language),
    arithmetic: arithmeticOf(line, locale),
    amount: key === 'includedKm' ? locale.km(quantity) : locale.huf(huf),
    isCredit: huf < 0,
  };
}

function arithmeticOf(line: Line, { t, number, huf, km, duration }: Locale): string | undefined {
  const { quantity = 0, rateHuf = 0, lastsMin = 0 } = line;
  const rate = huf(rateHuf);
  switch (line.key) {
    case 'time':
    case 'overtime':
    case 'parked':
      return t('lines.minutesAt', { minutes: number(quantity), rate });
    case 'distance':
      return `${km(quantity)} × ${rate}`;
    case 'package':
      return quantity > 1 ? `${number(quantity)} × ${rate}` : undefined;
    case 'airport':
      return quantity > 1 ? t('lines.bothWays') : undefined;
    case 'vignette':
      return t('lines.validFor', {
        product: `${quantity} × ${rate}`,
        duration: duration(lastsMin),
      });
    case 'charging': {
      const product = `${number(quantity)} kWh × ${rate}`;
      const isCapped = quantity * rateHuf + line.huf >= 1;
      return isCapped ? t('lines.creditCapped', { product }) : product;
    }
    case 'discount':
      return t('lines.percentOff', { percent: number(quantity) });
    case 'minimum':
      return t('lines.upTo', { minimum: rate });
    default:
      return undefined;
  }
}
