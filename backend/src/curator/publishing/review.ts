import {
  describeChange,
  diffLists,
  groupChanges,
  type Change,
  type DraftList,
  type PriceList,
} from '@mennyi/pricing';
import { counted } from '../refusal';
import { staleCautions, zoneCautions } from './cautions';
import { typicalTrips } from './typicalTrips';

export function summaryOf({ providers, sample }: DraftList): string {
  const plans = providers.flatMap(provider => provider.plans);
  const tariffs = plans.flatMap(plan => plan.vehicleTariffs);
  const counts = [
    counted(providers.length, 'provider'),
    counted(plans.length, 'plan'),
    counted(tariffs.length, 'tariff'),
    counted(tariffs.flatMap(tariff => tariff.packages).length, 'package'),
  ];
  return counts.join(', ') + (sample ? ' (sample prices)' : '');
}

export function reviewAgainstLive(live: PriceList | null, draft: DraftList): string {
  const heading = live
    ? `Compared with the live list, version ${live.version}:`
    : 'Nothing is published yet, so everything is added:';
  const cautions = [...staleCautions(live, draft), ...zoneCautions(draft)];
  return [heading, reviewOf(live, draft), ...cautions].join('\n\n');
}

/** What users will see on the Updates tab, and what it does to typical trips. */
export function reviewOf(before: DraftList | null, after: DraftList): string {
  const groups = groupChanges(diffLists(before, after), 'en').map(({ title, changes }) =>
    [`${title}: ${counted(changes.length, 'change')}`, ...changes.map(lineOf)].join('\n'),
  );
  return groups.length > 0 ? [...groups, typicalTrips(before, after)].join('\n\n') : 'No changes.';
}

function lineOf(change: Change): string {
  const { subject, text, effect } = describeChange(change, 'en');
  return `  ${effect.padEnd(8)} ${subject && `${subject}: `}${text}`;
}
