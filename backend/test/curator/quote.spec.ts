import { aList, aPlan, aProvider, aTariff, sampleList } from '@mennyi/dev/samples';
import type { Estimate } from '../../src/curator/quoting/estimate';
import { Desk } from './prices';

const desk = new Desk();
const TRIP = { durationMin: 20, distanceKm: 10 };

beforeAll(() => {
  const plans = [
    aPlan({ vehicleTariffs: [aTariff({ maxDurationMin: 60 })] }),
    aPlan({
      id: 'plus',
      eligibility: ['student'],
      vehicleTariffs: [aTariff({ id: 'cheap', perMinuteHuf: 50 })],
    }),
  ];
  desk.save('list.json', aList({ providers: [aProvider({ plans })] }));
  desk.save('sample.json', sampleList);
});

afterAll(() => desk.clear());

async function quote(trips: unknown, list = 'list.json') {
  const outcome = await desk.prices(`quote ${list} --trips ${desk.save('trips.json', trips)}`);
  return { ...outcome, rows: JSON.parse(outcome.stdout || '[]') as Estimate[][] };
}

describe('prices quote', () => {
  it('prints the rows of each trip as JSON, without a database', async () => {
    const held = { heldPlanIds: ['plus'], eligibility: ['student'] };
    const { status, stderr, rows } = await quote([
      TRIP,
      { ...TRIP, ...held },
      { ...TRIP, durationMin: 61 },
    ]);
    expect([status, stderr]).toEqual([0, '']);
    expect(rows[0]).toEqual([
      {
        tariffId: 'tariff',
        billing: 'Per minute',
        components: [
          { key: 'time', label: 'Time', huf: 2000 },
          { key: 'distance', label: 'Distance', huf: 800 },
        ],
        totalHuf: 2800,
        cheaperAltId: 'cheap',
        conditions: ['Rental of at most 1 h'],
        providerId: 'provider',
        planId: 'basic',
        vehicleModel: 'City car',
        available: true,
      },
    ]);
    expect(rows.slice(1)).toMatchObject([
      [{ planId: 'plus', totalHuf: 1800, cheaperAltId: null }],
      [{ available: false, conditions: ['Exceeds the maximum rental length'] }],
    ]);
  });

  it('prices a trip with unknown ids, and says so apart from the JSON', async () => {
    const discounts = [{ providerId: 'nobody', percent: 50 }];
    const { status, stderr, rows } = await quote([
      { ...TRIP, discounts, heldPlanIds: ['gold'], zoneId: 'vac' },
    ]);
    expect(status).toBe(0);
    expect(rows).toMatchObject([[{ totalHuf: 2800, available: false }]]);
    expect(stderr).toMatch(/no plan "gold".*\n.*no provider "nobody".*\n.*no zone "vac"/);
  });

  it('names every fault of the trips, and prints no rows', async () => {
    const outcome = await quote([
      { ...TRIP, durationMin: 20.5 },
      { durationMin: '5' },
      { ...TRIP, parkdMin: 5 },
      { ...TRIP, parkedMin: 21 },
    ]);
    expect([outcome.status, outcome.stdout]).toEqual([1, '']);
    expect(outcome.stderr.split('\n  ')).toEqual([
      'trips.json has 5 faults:',
      'Trip 1, durationMin: must be a whole number from 1 to 43,200.',
      expect.stringContaining('Trip 2, durationMin: is the text "5"; must be a whole number'),
      expect.stringContaining('Trip 2, distanceKm: missing'),
      expect.stringContaining('Trip 3: unknown field "parkdMin"'),
      'Trip 4, parkedMin: must not be longer than the trip.\n',
    ]);
  });

  it('does not cut megabytes of output short in a pipe', async () => {
    const { rows, stdout } = await quote(Array(300).fill(TRIP), 'sample.json');
    expect(stdout.length).toBeGreaterThan(2_000_000);
    expect(rows).toHaveLength(300);
  });

  it('prints a table for a person, and says when the prices are a sample', async () => {
    const { stdout } = await desk.prices('quote list.json --minutes 20 --km 7,5');
    expect(stdout).toMatch(/2,600\sHUF.*City car/);
    expect(stdout).not.toContain('Sample');
    expect((await desk.prices('quote sample.json --minutes 20 --km 0')).stdout).toContain(
      'Sample prices',
    );
  });

  it.each([
    ['--minutes 20,5 --km 1', 'a whole number from 1 to 43,200'],
    ['--minutes 20 --km 1.200', 'two ways'],
    ['--minutes 20', 'both --minutes and --km'],
  ])('refuses %s', async (options, words) => {
    const { status, stderr } = await desk.prices(`quote list.json ${options}`);
    expect([status, stderr]).toEqual([1, expect.stringContaining(words)]);
  });
});
