import { aList, aPackage, aPlan, aProvider, aTariff } from '@mennyi/dev/samples';
import { BASIC_PROFILE, billingName, prepareList, rankTrip } from '../estimate';
import { simpleTrip, type Package, type Tariff, type Trip } from '../schema';
import { priceEdges } from '.';

function hours(count: number, priceHuf: number, more?: Partial<Package>): Package {
  const durationMin = count * 60;
  return aPackage({ id: `${count}h`, kind: 'hourly', durationMin, priceHuf, ...more });
}

function edgesOf(tariff: Partial<Tariff>, minutes: number, km = 0, details?: Partial<Trip>) {
  const plans = [aPlan({ vehicleTariffs: [aTariff(tariff)] })];
  const list = prepareList(aList({ providers: [aProvider({ plans })] }));
  const trip = { ...simpleTrip(minutes, km), ...details };
  return rankTrip(list, trip, BASIC_PROFILE).map(row => priceEdges(row, trip, BASIC_PROFILE))[0];
}

const picked = { activation: 'pickAtStart' } as const;

describe('what is already paid for', () => {
  it('is the rest of a package', () => {
    const edges = edgesOf({ packages: [hours(3, 9_000)] }, 143, 60.5);
    expect(edges).toMatchObject({ paidMin: 37, paidKm: 139.5 });
  });

  it('is what the minimum charge covers', () => {
    expect(edgesOf({}, 2)).toMatchObject({ paidMin: 3, paidKm: 3.7 });
  });

  it('ends at the cap', () => {
    const packages = [hours(48, 9_000)];
    expect(edgesOf({ packages, maxDurationMin: 150 }, 143)?.paidMin).toBe(7);
  });

  it('ends where a new day lowers the total', () => {
    const parkedFree = { perMinuteHuf: 0, includedKmPerDay: 100 };
    expect(edgesOf(parkedFree, 1_000, 150)?.paidMin).toBe(440);
  });

  it('is nothing where every minute and km is charged, even if rounding hides a few', () => {
    const nothing = { paidMin: null, paidKm: null };
    expect(edgesOf({}, 20, 10)).toMatchObject(nothing);
    expect(edgesOf({ perMinuteHuf: 0.1, perKmHuf: 1 }, 9_000, 10)).toMatchObject(nothing);
  });

  it('is left unsaid where the total never changes', () => {
    const discounts = [{ providerId: 'provider', percent: 100 }];
    expect(edgesOf({}, 20, 10, { discounts })).toMatchObject({ paidMin: null, paidKm: null });
  });

  it('counts a package of the same price only if it applies by itself', () => {
    expect(edgesOf({ packages: [hours(2, 6_000)] }, 60)?.paidMin).toBe(60);
    expect(edgesOf({ packages: [hours(2, 6_000, picked)] }, 60)?.paidMin).toBeNull();
  });
});

describe('ending sooner', () => {
  const packages = [hours(3, 9_000, { overtimePerMinuteHuf: 300 }), hours(6, 11_000)];

  it('names the cheaper package, how much sooner it ends and the saving', () => {
    const sooner = edgesOf({ packages }, 200)?.sooner;
    expect(sooner).toMatchObject({ minutes: 20, savingHuf: 2_000 });
    expect(sooner && billingName(sooner.offer.option, 'en')).toBe('3-hour package');
  });

  it('names per-minute billing where that has just run out', () => {
    const sooner = edgesOf({ packages, perMinuteUpToMin: 60 }, 62, 0)?.sooner;
    expect(sooner).toMatchObject({ minutes: 2, savingHuf: 9_000 - 60 * 100 });
  });

  it('gives up no more than a fifth of the trip, and two hours at most', () => {
    expect(edgesOf({ packages }, 225)?.sooner?.minutes).toBe(45);
    expect(edgesOf({ packages }, 226)?.sooner).toBeNull();
    const days = [hours(24, 15_000), hours(48, 20_000)];
    expect(edgesOf({ packages: days }, 1_560)?.sooner?.minutes).toBe(120);
    expect(edgesOf({ packages: days }, 1_561)?.sooner).toBeNull();
  });

  it('is no news where it only saves minutes or overtime', () => {
    expect(edgesOf({}, 65)?.sooner).toBeNull();
    expect(edgesOf({ packages }, 183)?.sooner).toBeNull();
  });
});

describe('a delay', () => {
  it('adds 15 minutes at the rate', () => {
    expect(edgesOf({}, 20, 10)?.delay).toEqual({
      minutes: 15,
      extraHuf: 1_500,
      overCap: false,
      onSamePackage: false,
      buysAgain: false,
    });
  });

  it('moves on to a longer package only where that applies by itself', () => {
    const delay = (first?: Partial<Package>, second?: Partial<Package>) =>
      edgesOf({ packages: [hours(1, 4_000, first), hours(2, 4_500, second)] }, 60)?.delay;
    expect(delay()).toMatchObject({ extraHuf: 500, onSamePackage: false });
    expect(delay({}, picked)).toMatchObject({ extraHuf: 1_500, onSamePackage: false });
    expect(delay(picked)).toMatchObject({ extraHuf: 1_500, onSamePackage: true });
  });

  it('buys a booked multi-day package again once it runs out', () => {
    const packages = [hours(48, 30_000, { kind: 'multiday', activation: 'bookAhead' })];
    expect(edgesOf({ packages }, 2_865)?.delay).toMatchObject({ extraHuf: 0, buysAgain: false });
    expect(edgesOf({ packages }, 2_866)?.delay).toMatchObject({
      extraHuf: 30_000,
      buysAgain: true,
    });
  });

  it("saves where it reaches a new day's included km", () => {
    expect(edgesOf({ includedKmPerDay: 100 }, 1_430, 200)?.delay.extraHuf).toBe(1_500 - 8_000);
  });

  it('passes the cap, also where only a booking allows a longer rental', () => {
    const passed = { extraHuf: 0, overCap: true };
    expect(edgesOf({ maxDurationMin: 60 }, 45)?.delay.overCap).toBe(false);
    expect(edgesOf({ maxDurationMin: 60 }, 46)?.delay).toMatchObject(passed);
    const packages = [aPackage({ activation: 'bookAhead' })];
    expect(edgesOf({ perMinuteUpToMin: 60, packages }, 46)?.delay).toMatchObject(passed);
  });

  it('is not worked out for an unavailable row', () => {
    expect(edgesOf({ maxDurationMin: 60 }, 61)).toBeNull();
    expect(edgesOf({}, 20, 0, { zoneId: 'elsewhere' })).toBeNull();
  });
});
