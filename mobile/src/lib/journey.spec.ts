import { simpleTrip, type Trip } from '@mennyi/pricing';
import { nameLength, nameProblem, tripOf } from './journey';

it('ignores the Detailed inputs in simple mode only', () => {
  const trip: Trip = { ...simpleTrip(60, 15), parkedMin: 20, airport: 'both', vignette: true };
  expect(tripOf({ mode: 'simple', trip })).toEqual(simpleTrip(60, 15));
  expect(tripOf({ mode: 'detailed', trip })).toBe(trip);
});

it.each([
  ['  Gym ', 3],
  ['Gödöllő'.normalize('NFD'), 7],
  ['🚗', 1],
  ['🇭🇺✈️👍🏽👨‍👩‍👧', 4],
])('counts "%s" as %i characters', (name, length) => {
  expect(nameLength(name)).toBe(length);
});

describe('a name', () => {
  const journeys = [{ id: 'own', name: 'Gödöllő' }];

  it.each([
    ['of spaces', ' \u00a0\t', 'empty'],
    ['of 40 letters between spaces', ` ${'a'.repeat(40)} `, null],
    ['of 40 family emoji', '👨‍👩‍👧‍👦'.repeat(40), null],
    ['of 41 letters', 'a'.repeat(41), 'tooLong'],
    ['of one letter under endless accents', `a${'\u0301'.repeat(5_000)}`, 'tooLong'],
    ['in another letter case', ' GÖDÖLLŐ ', 'taken'],
    ['with its accents typed apart', 'Gödöllő'.normalize('NFD'), 'taken'],
    ['with other accents', 'Godollo', null],
  ])('%s', (_, name, problem) => {
    expect(nameProblem(name, journeys)).toBe(problem);
  });

  it('is not taken by its own journey', () => {
    expect(nameProblem('gödöllő', journeys, 'own')).toBeNull();
  });
});
