import { nextList } from '@mennyi/dev/stand-ins';
import type { PriceServer } from '@mennyi/dev/support/server';
import { toggled } from '@mennyi/mobile/src/lib/toggled';
import { extendTrip, simpleTrip, type PriceList, type Profile, type Trip } from '@mennyi/pricing';
import type { Phone } from './phone';

export type Screen = 'Calculator' | 'Saved' | 'Updates' | 'Results' | 'Detail';

/** What the app should believe, kept beside it. */
export interface Walk {
  phone: Phone;
  server: PriceServer;
  pick: <Item>(items: readonly Item[]) => Item;
  /** The open screen first. */
  screens: Screen[];
  typed: Trip;
  calculated: Trip;
  /** The calculated trip, or the longer one. */
  priced: Trip;
  profile: Profile;
  journeys: Map<string, { trip: Trip; pricedOn: PriceList }>;
  lists: Record<'active' | 'reviewed' | 'published', PriceList>;
  offline: boolean;
}

interface Move {
  on: Screen[];
  when?: (walk: Walk) => boolean;
  make: (walk: Walk) => Promise<void>;
}

const TABS = ['Calculator', 'Saved', 'Updates'] as const;
const NAMES = ['Munka', 'Őrség 🚗', '<i>Érd', 'Reptér'];

const freeNames = (walk: Walk): string[] => NAMES.filter(name => !walk.journeys.has(name));
const hasJourneys = (walk: Walk): boolean => walk.journeys.size > 0;

function showResults(walk: Walk, trip: Trip): void {
  walk.priced = walk.calculated = trip;
  walk.screens.unshift('Results');
}

export const MOVES: Record<string, Move> = {
  type: {
    on: ['Calculator'],
    async make(walk) {
      const { phone, pick } = walk;
      const trip = simpleTrip(
        pick([1, 25, 61, 200, 1560, 4400, 43_200]),
        pick([0, 7.5, 120, 5000]),
      );
      const [label, airport] = pick([
        ['None', 'none'],
        ['To', 'to'],
        ['Both', 'both'],
      ] as const);
      const mode = pick(['Simple', 'Detailed']);
      await phone.type('Distance', pick(['-5', '1,200', '']));
      await phone.enterTrip(trip.durationMin, trip.distanceKm);
      await phone.tap('Detailed', 'radio');
      await phone.tap(label, 'radio');
      await phone.tap(mode, 'radio');
      await phone.tap('Calculate');
      walk.typed = mode === 'Simple' ? trip : { ...trip, airport };
      showResults(walk, walk.typed);
    },
  },
  save: {
    on: ['Calculator', 'Results'],
    when: walk => freeNames(walk).length > 0,
    async make(walk) {
      const name = walk.pick(freeNames(walk));
      await walk.phone.saveAs(name);
      const trip = walk.screens[0] === 'Results' ? walk.calculated : walk.typed;
      walk.journeys.set(name, { trip, pricedOn: walk.lists.active });
    },
  },
  lengthen: {
    on: ['Results'],
    async make(walk) {
      const extra = [walk.pick([0, 15, 600, 10_080]), walk.pick([0, 0.5, 300])] as const;
      await walk.phone.compareLonger(...extra);
      walk.priced = extendTrip(walk.calculated, ...extra);
    },
  },
  openDetail: {
    on: ['Results'],
    async make({ phone, screens }) {
      await phone.page
        .getByRole('button', { name: /\d\sHUF/ })
        .first()
        .click();
      screens.unshift('Detail');
    },
  },
  changePlan: {
    on: ['Results', 'Saved'],
    async make(walk) {
      const { phone, profile } = walk;
      const plans = walk.lists.active.providers.flatMap(provider => provider.plans);
      const plan = walk.pick(plans.filter(one => one.monthlyFeeHuf > 0));
      await phone.tap('Settings');
      await phone.tap(new RegExp(`^${plan.name},`), 'checkbox');
      await phone.tap('Back');
      walk.profile = { ...profile, heldPlanIds: toggled(profile.heldPlanIds, plan.id) };
    },
  },
  back: {
    on: ['Results', 'Detail'],
    async make({ phone, screens }) {
      await phone.tap('Back');
      screens.shift();
    },
  },
  switchTab: {
    on: [...TABS],
    async make(walk) {
      const tab = walk.pick(TABS.filter(other => other !== walk.screens[0]));
      await walk.phone.openTab(tab);
      walk.screens = [tab];
    },
  },
  openJourney: {
    on: ['Saved'],
    when: hasJourneys,
    async make(walk) {
      const [name, journey] = walk.pick([...walk.journeys]);
      await walk.phone.tap(new RegExp(`^${name}`));
      journey.pricedOn = walk.lists.active;
      showResults(walk, journey.trip);
    },
  },
  deleteJourney: {
    on: ['Saved'],
    when: hasJourneys,
    async make({ phone, pick, journeys }) {
      const name = pick([...journeys.keys()]);
      await phone.tap(`Actions for ${name}`);
      await phone.tap('Delete');
      await phone.finishSheet('Delete');
      journeys.delete(name);
    },
  },
  publishAndCheck: {
    on: ['Updates'],
    async make({ phone, server, lists, offline }) {
      lists.published = await server.publish(nextList(lists.published));
      await phone.tap('Check now');
      lists.reviewed = offline ? lists.reviewed : lists.published;
      await phone.expectText(offline ? 'Offline' : `NEW IN VERSION ${lists.published.version}`);
    },
  },
  apply: {
    on: ['Updates'],
    when: ({ lists }) => lists.reviewed !== lists.active,
    async make({ phone, lists }) {
      await phone.applyUpdate();
      lists.active = lists.reviewed;
    },
  },
  switchNetwork: {
    on: ['Updates'],
    async make(walk) {
      await walk.phone.setOffline((walk.offline = !walk.offline));
    },
  },
  restart: {
    on: ['Updates', 'Results', 'Detail'],
    async make(walk) {
      const tab = walk.pick(TABS);
      await walk.phone.launch();
      await walk.phone.openTab(tab);
      walk.screens = [tab];
    },
  },
};
