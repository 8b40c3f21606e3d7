import { sampleList } from '@mennyi/dev/samples';
import { SEED } from '@mennyi/dev/samples/arbitraries';
import {
  BASIC_PROFILE,
  cheapestRow,
  formatHuf,
  prepareList,
  rankTrip,
  simpleTrip,
  type Row,
} from '@mennyi/pricing';
import fc from 'fast-check';
import { eventually, plain } from '../support/phone';
import { MOVES, type Screen, type Walk } from '../support/walk';
import { start } from '../support/world';

const STEPS = 150;

const totalOf = (row: Row): string => plain(formatHuf(row.totalHuf, 'en'));
const ranked = ({ lists, priced, profile }: Walk): Row[] =>
  rankTrip(prepareList(lists.active), priced, profile);

const CHECKS: Record<Screen, (walk: Walk) => Promise<void>> = {
  async Calculator({ phone, typed }) {
    expect(await phone.field('Distance').inputValue()).toBe(String(typed.distanceKm));
  },
  async Results(walk) {
    const drawn = await walk.phone.rows();
    expect(drawn.length).toBeGreaterThan(3);
    ranked(walk)
      .slice(0, drawn.length)
      .forEach((row, at) => {
        expect(drawn[at]).toContain(`, ${row.vehicle.model}, `);
        expect(/\d[\d,]* HUF/.exec(drawn[at]!)?.[0]).toBe(totalOf(row));
      });
  },
  async Detail(walk) {
    expect(await walk.phone.text()).toContain(`Total ${totalOf(ranked(walk)[0]!)}`);
  },
  async Saved({ phone, journeys, profile, lists }) {
    expect(await phone.page.getByRole('button', { name: /^Actions for/ }).count()).toBe(
      journeys.size,
    );
    for (const [name, { trip, pricedOn }] of journeys) {
      const card = plain(await phone.control(new RegExp(`^${name}`)).innerText());
      const cheapest = cheapestRow(rankTrip(prepareList(pricedOn), trip, profile));
      const today = cheapest ? ` ${totalOf(cheapest)}` : 'No car available';
      expect(card).toContain(pricedOn === lists.active ? today : 'Recalculate — prices updated');
    }
  },
  async Updates({ phone, lists }) {
    expect(await phone.text()).toContain(`Version ${lists.active.version} `);
  },
};

test('on a random walk no error appears, no journey is lost and every total is right', async () => {
  const dice = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: STEPS * 10 });
  const first = simpleTrip(15, 5);
  const walk: Walk = {
    ...(await start(sampleList, { reducedMotion: 'reduce' })),
    pick: items => items[dice.pop()! % items.length]!,
    screens: ['Calculator'],
    typed: first,
    calculated: first,
    priced: first,
    profile: BASIC_PROFILE,
    journeys: new Map(),
    lists: { active: sampleList, reviewed: sampleList, published: sampleList },
    offline: false,
  };

  const made = new Set<string>();
  for (let step = 0; step < STEPS; step++) {
    const [name, move] = walk.pick(
      Object.entries(MOVES).filter(
        ([, { on, when }]) => on.includes(walk.screens[0]!) && (when?.(walk) ?? true),
      ),
    );
    made.add(name);
    await move.make(walk);
    await eventually(() => CHECKS[walk.screens[0]!](walk));
    expect(await walk.phone.text()).not.toMatch(
      /NaN|null|undefined|Infinity|\{\{|Couldn't|went wrong/,
    );
  }
  expect(made).toEqual(new Set(Object.keys(MOVES)));
});
