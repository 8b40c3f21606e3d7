import { aPackage } from '@mennyi/dev/samples';
import { billingName, checkDraft, checkPublished, formatDuration, simpleTrip } from '..';
import { aTrip, firstRow, linesOf, listWith } from '../../test/trials';

describe('faults that other comparators have shipped', () => {
  it('a discount does not undercut the minimum under per-minute billing', () => {
    const trip = aTrip({ discounts: [{ providerId: 'provider', percent: 100 }] });
    expect(firstRow(listWith({}), trip).totalHuf).toBe(500);
  });

  it('a total is never negative', () => {
    const list = listWith({ electric: true, chargingCreditPerKwhHuf: 100_000 });
    expect(firstRow(list, aTrip({ chargedKwh: 200 })).totalHuf).toBe(0);
  });

  it('a multi-day package is repeated', () => {
    const list = listWith({ packages: [aPackage({ kind: 'multiday', durationMin: 2 * 1440 })] });
    expect(firstRow(list, simpleTrip(5 * 1440, 610)).totalHuf).toBe(3 * 15_000 + 10 * 60);
  });

  it('a package that combines is repeated', () => {
    const list = listWith({ packages: [aPackage({ combines: true })] });
    expect(firstRow(list, simpleTrip(30 * 1440, 0)).totalHuf).toBe(30 * 15_000);
  });

  it('unused km are not refunded', () => {
    const list = listWith({ includedKmPerDay: 100, packages: [aPackage()] });
    expect(firstRow(list, simpleTrip(1440, 1)).totalHuf).toBe(15_000);
    expect(firstRow(list, simpleTrip(20, 1)).totalHuf).toBe(20 * 100);
  });

  it.each([undefined, null, ''])('a missing price (%p) is not counted as free', price => {
    const list = listWith({ packages: [aPackage({ priceHuf: price as never })] });
    expect([checkDraft(list).ok, checkPublished(list).ok]).toEqual([false, false]);
  });

  it('a renamed field is not ignored', () => {
    const optional: object = { parkingPerMinute: 50 };
    const required: object = { perKmHuf: undefined, perKilometreHuf: 80 };
    expect(checkDraft(listWith(optional)).ok).toBe(false);
    expect(checkPublished(listWith(required)).ok).toBe(false);
  });

  it("the tariff's start fee is not added to a package", () => {
    const list = listWith({ startFeeHuf: 380, packages: [aPackage()] });
    expect(firstRow(list, simpleTrip(1440, 0)).totalHuf).toBe(15_000);
  });

  it('26 hours are not shown as 2', () => {
    expect(formatDuration(26 * 60, 'en')).toMatch(/^1\sday 2\sh$/);
  });

  it('money is not floating-point', () => {
    // As doubles, 50 × 1.15 is 57.49999999999999.
    const trip = simpleTrip(50, 0);
    const row = firstRow(listWith({ perMinuteHuf: 1.15, minChargeHuf: 0 }), trip);
    expect([row.totalHuf, linesOf(row, trip)]).toEqual([58, 'time 58']);
  });

  it('an extra hour is not billed as a day where a chain is cheaper', () => {
    const hour = aPackage({ id: 'hour', kind: 'hourly', durationMin: 60, priceHuf: 3_000 });
    const packages = [hour, aPackage()].map(pkg => ({ ...pkg, combines: true }));
    const row = firstRow(listWith({ packages }), simpleTrip(49 * 60, 0));
    expect(row.totalHuf).toBe(2 * 15_000 + 3_000);
    expect(billingName(row.option, 'en')).toMatch(/^2\s×\s1\sday \+ 1\sh$/);
  });
});
