/** Offered by swipe, by the card's button and to screen readers. */
export const JOURNEY_ACTIONS = [
  { name: 'edit', icon: 'pencil-outline', tone: 'text' },
  { name: 'delete', icon: 'trash-can-outline', tone: 'danger' },
] as const;

export type JourneyAction = (typeof JOURNEY_ACTIONS)[number]['name'];
