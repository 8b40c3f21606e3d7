import type { CostCurves } from '@mennyi/pricing';

export interface Point {
  x: number;
  y: number;
}

export interface ChartGeometry {
  endMin: number;
  gridLines: { huf: number; y: number }[];
  lines: { id: string; name: string; path: string; end: Point; labelY: number }[];
  /** This trip's winner, and each place where another takes over. */
  marks: Point[];
}

export const LABEL_HEIGHT = 14;

/** 1, 2 or 5 times a power of ten, so that about three steps cover the span. */
function roundStep(span: number): number {
  const rough = Math.max(span / 3, 1);
  const power = 10 ** Math.floor(Math.log10(rough));
  return power * ([1, 2, 5].find(factor => factor * power >= rough) ?? 10);
}

/** Round amounts, ascending, from at most the lowest total to at least the highest. */
export function gridAmounts({ series }: CostCurves): number[] {
  const totals = series.flatMap(({ points }) => points.flatMap(({ totalHuf }) => totalHuf ?? []));
  const step = roundStep(Math.max(...totals) - Math.min(...totals));
  const low = Math.floor(Math.min(...totals) / step);
  const steps = Math.max(Math.ceil(Math.max(...totals) / step) - low, 1);
  return Array.from({ length: steps + 1 }, (_, at) => (low + at) * step);
}

/** Moves labels up and down, keeping their order, until none overlaps or leaves the plot. */
function spreadLabels(lines: ChartGeometry['lines'], height: number): void {
  const topDown = [...lines].sort((a, b) => a.labelY - b.labelY);
  let free = 0;
  topDown.forEach((line, at) => {
    const lowest = height - (topDown.length - 1 - at) * LABEL_HEIGHT;
    line.labelY = Math.min(Math.max(line.labelY, free), lowest);
    free = line.labelY + LABEL_HEIGHT;
  });
}

/** Where everything goes in a plot of this size, whose origin is its top left corner. */
export function chartGeometry(curves: CostCurves, width: number, height: number): ChartGeometry {
  const all = curves.series.flatMap(({ points }) => points);
  const startMin = all[0]?.durationMin ?? 0;
  const endMin = all[all.length - 1]?.durationMin ?? 0;
  const amounts = gridAmounts(curves);
  const [lowHuf, highHuf] = [Math.min(...amounts), Math.max(...amounts)];
  const place = (minutes: number, huf: number): Point => ({
    x: ((minutes - startMin) / (endMin - startMin)) * width,
    y: ((highHuf - huf) / (highHuf - lowHuf)) * height,
  });

  const lines = curves.series.map(({ provider: { source }, points }) => {
    let path = '';
    let end: Point = { x: 0, y: 0 };
    points.forEach(({ durationMin, totalHuf }, at) => {
      if (totalHuf !== null) {
        end = place(durationMin, totalHuf);
        const joined = typeof points[at - 1]?.totalHuf === 'number';
        path += `${joined ? 'L' : 'M'}${end.x.toFixed(1)} ${end.y.toFixed(1)}`;
      }
    });
    return { id: source.id, name: source.name, path, end, labelY: end.y };
  });
  spreadLabels(lines, height);

  return {
    endMin,
    lines,
    gridLines: amounts.map(huf => ({ huf, y: place(startMin, huf).y })),
    marks: curves.leaders.flatMap(({ fromMin, totalHuf }) =>
      totalHuf === null ? [] : place(fromMin, totalHuf),
    ),
  };
}
