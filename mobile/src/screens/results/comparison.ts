import { cheapestRow, type Row } from '@mennyi/pricing';
import type { Badge } from '../../components/Badges';
import type { EstimateText } from '../../components/EstimateRow';
import type { ShownTotal } from '../../hooks/useShownTotal';
import type { Locale } from '../../i18n';
import { offerTerms, priceGap } from '../../i18n/phrases';
import { vehicleName } from '../../lib/names';
import type { Results } from './useResults';

type Comparison = Pick<EstimateText, 'before' | 'difference' | 'badges'>;

/** What a row's total is set against: the same car on the shorter trip, or else the other cars. */
export function compare(row: Row, results: Results, locale: Locale, shown: ShownTotal): Comparison {
  const { rows, hero, before } = results;
  const total = shown(row.totalHuf);
  const earlier = before?.get(row.vehicle);
  if (earlier) {
    return {
      before: `${locale.number(shown(earlier.totalHuf))} →`,
      difference: priceGap(locale, total - shown(earlier.totalHuf)),
      badges: row.available ? changesSince(earlier, row, results, locale) : [],
    };
  }
  if (!hero || !row.available) {
    return { badges: [] };
  }
  if (row !== hero) {
    // Muted: a whole list of red numbers would say nothing.
    const { text } = priceGap(locale, total - shown(hero.totalHuf));
    return { difference: { text, tone: 'muted' }, badges: [] };
  }
  const next = rows[1];
  const leadHuf = next?.available ? shown(next.totalHuf) - total : 0;
  const text = locale.t('results.belowNext', { amount: locale.huf(leadHuf) });
  return { difference: leadHuf > 0 ? { text, tone: 'saving' } : undefined, badges: [] };
}

function changesSince(earlier: Row, row: Row, { hero, before }: Results, locale: Locale): Badge[] {
  const badges: Badge[] = [];
  const winner = row === hero && cheapestRow([...(before?.values() ?? [])]);
  if (winner && winner.totalHuf < earlier.totalHuf) {
    const text = locale.t('longer.newWinner', { vehicle: vehicleName(winner.vehicle) });
    badges.push({ text, tone: 'warning', icon: 'swap-vertical' });
  }
  const terms = offerTerms(locale, earlier);
  if (terms !== offerTerms(locale, row)) {
    badges.push({
      text: locale.t('longer.billingChanges', { before: terms }),
      icon: 'swap-horizontal',
    });
  }
  return badges;
}
