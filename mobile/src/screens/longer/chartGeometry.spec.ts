import { anyList, SEED } from '@mennyi/dev/samples/arbitraries';
import { BASIC_PROFILE, costCurves, prepareList, simpleTrip } from '@mennyi/pricing';
import fc from 'fast-check';
import { chartGeometry, LABEL_HEIGHT } from './chartGeometry';

it('keeps every point inside the plot, and no two labels on top of each other', () => {
  fc.assert(
    fc.property(anyList, fc.integer({ min: 1, max: 10_080 }), (list, extraMin) => {
      const extra = { extraMin, extraKm: 0 };
      const curves = costCurves(prepareList(list), simpleTrip(20, 10), extra, BASIC_PROFILE);
      fc.pre(curves.series.length > 0);
      const { lines, marks } = chartGeometry(curves, 200, 140);

      const points = [...marks, ...lines.map(line => ({ x: line.end.x, y: line.labelY }))];
      expect(points.filter(({ x, y }) => !(x >= 0 && x <= 200 && y >= 0 && y <= 140))).toEqual([]);
      const ys = lines.map(line => line.labelY).sort((a, b) => a - b);
      expect(ys.filter((y, at) => at > 0 && y - ys[at - 1]! < LABEL_HEIGHT - 0.01)).toEqual([]);
    }),
    { seed: SEED, numRuns: 60 },
  );
});
