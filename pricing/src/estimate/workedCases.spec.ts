import { aPackage } from '@mennyi/dev/samples';
import type { Trip } from '..';
import { aTrip, firstRow, linesOf, listWith } from '../../test/trials';
import cases from '../../test/workedCases.json';

// Each case states only what differs from the builders in dev/samples.
it.each(cases)(
  'prices $name at $totalHuf',
  ({ tariff, packages = [], plan, provider, ...worked }) => {
    const list = listWith({ ...tariff, packages: packages.map(aPackage) }, plan, provider);
    const trip = aTrip(worked.trip as Partial<Trip>);
    const row = firstRow(list, trip);
    expect(row.totalHuf).toBe(worked.totalHuf);
    expect(linesOf(row, trip)).toBe(worked.lines);
  },
);
