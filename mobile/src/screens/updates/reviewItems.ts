import type { Change, ChangeGroup } from '@mennyi/pricing';
import type { Journey } from '../../lib/journey';

/** One flat list, so that only what is on screen is drawn, or priced. */
export type ReviewItem = { key: string } & (
  | { kind: 'journeysHeading' | 'changesHeading' }
  | { kind: 'journey'; journey: Journey }
  | { kind: 'group'; group: ChangeGroup; expanded: boolean }
  | { kind: 'change'; change: Change }
);

export function reviewItems(
  journeys: readonly Journey[],
  groups: readonly ChangeGroup[],
  foldedKeys: readonly string[],
): ReviewItem[] {
  const items: ReviewItem[] = journeys.map(journey => ({
    key: journey.id,
    kind: 'journey',
    journey,
  }));
  if (journeys.length > 0) {
    items.unshift({ key: 'journeys', kind: 'journeysHeading' });
  }
  items.push({ key: 'changes', kind: 'changesHeading' });
  for (const group of groups) {
    const key = `group:${group.providerId ?? ''}`;
    const expanded = !foldedKeys.includes(key);
    items.push({ key, kind: 'group', group, expanded });
    if (expanded) {
      group.changes.forEach((change, at) =>
        items.push({ key: `${at}:${key}`, kind: 'change', change }),
      );
    }
  }
  return items;
}
