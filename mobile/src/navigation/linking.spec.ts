import { anyList, anyTrip, SEED } from '@mennyi/dev/samples/arbitraries';
import { simpleTrip, tripSchema, type Trip } from '@mennyi/pricing';
import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import fc from 'fast-check';
import { tripOf } from '../lib/journey';
import { readForm } from '../lib/tripForm';
import { formOfLink, LINK_SCHEME, linkTo } from '../lib/tripLink';
import { linking } from './linking';

/** The trip that Calculate would price after the link was opened, or null if it is refused. */
function follow(link: string): Trip | null {
  const state = getStateFromPath(link.slice(LINK_SCHEME.length), linking.config);
  const form = formOfLink(state && findFocusedRoute(state)?.params);
  const input = form && readForm(form, { has: () => true }).input;
  return input && tripOf(input);
}

it('brings back any trip that was shared', () => {
  const trips = anyList
    .chain(list => anyTrip(list))
    .filter(trip => tripSchema.safeParse(trip).success);
  fc.assert(
    fc.property(trips, trip => {
      const discounts = trip.discounts.filter(({ percent }) => percent > 0);
      expect(follow(linkTo(trip))).toEqual({ ...trip, discounts });
    }),
    { seed: SEED },
  );
});

it('keeps ids whole that look like parts of a link', () => {
  const discounts = [{ providerId: 'a&km=1', percent: 5 }];
  const trip = { ...simpleTrip(20, 10), zoneId: 'Érd + #1?=%', discounts };
  expect(follow(linkTo(trip))).toEqual(trip);
});

it.each([
  'minutes=20',
  'minutes=20&km=1&km=2',
  'minutes=20&km=1,200',
  'minutes=20&km=1&parked=21',
  'minutes=20&km=1&vignette=perhaps',
  `minutes=20&km=1&zone=${'x'.repeat(201)}`,
])('refuses %s', query => {
  expect(follow(`mennyi://trip?${query}`)).toBeNull();
});

it('gives a valid trip or a refusal, whatever a link holds', () => {
  const value = fc.oneof(
    fc.nat(300),
    fc.constantFrom('', '7,5', '%', '%E0', 'TO', 'true'),
    fc.string(),
  );
  const name = fc.constantFrom(
    'km',
    'parked',
    'airport',
    'zone',
    'vignette',
    'kwh',
    'discount.a',
    '__proto__',
  );
  const rest = fc.array(
    fc.tuple(name, value).map(pair => `&${pair.join('=')}`),
    { maxLength: 3 },
  );
  const links = fc.sample(fc.tuple(value, value, rest), { seed: SEED, numRuns: 2_000 });
  const trips = links.flatMap(
    ([minutes, km, more]) =>
      follow(`mennyi://trip?minutes=${minutes}&km=${km}${more.join('')}`) ?? [],
  );
  expect(trips.length).toBeGreaterThan(50);
  expect(trips.map(trip => tripSchema.parse(trip))).toEqual(trips);
});
