import { simpleTrip } from '@mennyi/pricing';
import { tripOf } from './journey';
import { formOf, readForm, type TripForm } from './tripForm';

const ZONES = new Set(['erd']);
const HOUR = formOf({ mode: 'detailed', trip: simpleTrip(60, 15) }, 'en');

describe.each<[string, Partial<TripForm>]>([
  ['parked', { parked: { hours: '1', minutes: '1' } }],
  ['zone', { zoneId: 'gone' }],
  ['kwh', { charging: true, kwh: '200,01' }],
  ['discounts', { discounts: new Map([['alfa', '100.1']]) }],
])('a fault in %s', (field, fields) => {
  it('stops Detailed mode', () => {
    const reading = readForm({ ...HOUR, ...fields }, ZONES);
    expect(reading).toMatchObject({ input: null, faults: { [field]: true } });
  });

  it('is nothing to Simple mode', () => {
    const { input } = readForm({ ...HOUR, ...fields, mode: 'simple' }, ZONES);
    expect(input && tripOf(input)).toEqual(simpleTrip(60, 15));
  });
});

it('counts no kWh while charging is off, and takes a percent sign', () => {
  const discounts = new Map([
    ['alfa', '12,5 %'],
    ['beta', ''],
  ]);
  expect(readForm({ ...HOUR, kwh: '20', discounts }, ZONES).input?.trip).toEqual({
    ...simpleTrip(60, 15),
    discounts: [{ providerId: 'alfa', percent: 12.5 }],
  });
});

it.each(['en', 'hu'] as const)('reads back a trip that it filled in, in %s', language => {
  const trip = { ...simpleTrip(1563, 1200.5), parkedMin: 1500, zoneId: 'erd', chargedKwh: 1.25 };
  const input = { mode: 'detailed', trip } as const;
  expect(readForm(formOf(input, language), ZONES).input).toEqual(input);
});
