/** Something to pay a fee for, which then offers each item at a cost. All are whole numbers. */
export interface Deal {
  /** At most one deal of a group can be taken. */
  group: unknown;
  fee: number;
  /** Infinite for an item that it doesn't offer. */
  costs: number[];
}

interface Prospect<D> {
  deal: D;
  saving: number;
  /** The saving less the fee. */
  gain: number;
}

/**
 * The deals that make the fees plus each item's lowest cost least, found exactly by branch and
 * bound. A deal saves less the more others are taken, so one that doesn't pay now never will.
 */
export function bestDeals<D extends Deal>(deals: readonly D[], baseCosts: number[]): D[] {
  let best = { taken: [] as D[], gain: 0 };

  const search = (taken: D[], gain: number, costs: number[], open: readonly D[]): void => {
    if (gain > best.gain) {
      best = { taken, gain };
    }
    const prospects = open
      .map(deal => prospectOf(deal, costs))
      .filter(prospect => prospect.gain > 0)
      .sort((a, b) => b.gain - a.gain);
    const ceilings = gainCeilings(prospects, costs);
    prospects.forEach(({ deal, gain: added }, index) => {
      // A better gain is better by 1 or more; the half allows for the ceiling's rounding errors.
      if (gain + (ceilings[index] ?? 0) > best.gain + 0.5) {
        const later = prospects.slice(index + 1).map(prospect => prospect.deal);
        search(
          [...taken, deal],
          gain + added,
          costs.map((cost, item) => cost - savingOn(deal, item, cost)),
          later.filter(other => other.group !== deal.group),
        );
      }
    });
  };

  search([], 0, baseCosts, deals);
  return best.taken;
}

function prospectOf<D extends Deal>(deal: D, costs: number[]): Prospect<D> {
  const saving = costs.reduce((sum, cost, item) => sum + savingOn(deal, item, cost), 0);
  return { deal, saving, gain: saving - deal.fee };
}

/**
 * For each prospect, the most that it and those after it could gain together: every fee is spread
 * over the items in proportion to what it saves on them, and each item takes its best share.
 */
function gainCeilings(prospects: Prospect<Deal>[], costs: number[]): number[] {
  const shares = costs.map(() => 0);
  const ceilingWith = ({ deal, saving, gain }: Prospect<Deal>): number =>
    costs.reduce((sum, cost, item) => {
      const share = Math.max(shares[item] ?? 0, (savingOn(deal, item, cost) * gain) / saving);
      shares[item] = share;
      return sum + share;
    }, 0);
  return [...prospects].reverse().map(ceilingWith).reverse();
}

function savingOn(deal: Deal, item: number, cost: number): number {
  const offered = deal.costs[item] ?? cost;
  return offered < cost ? cost - offered : 0;
}
