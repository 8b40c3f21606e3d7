import type { Field } from '../fields/field';
import { TARIFF_FIELDS } from '../fields/tables';
import type { Words } from '../numbers/language';
import type { DraftList } from '../schema/priceList';
import { outlineList, readingsOf, type Outline } from './outline';

export interface Change {
  /** Null for what belongs to the whole list, such as the taxi fare. */
  providerId: string | null;
  providerName: string | null;
  path: string;
  /** The plan, vehicle, package or zone that changed, the widest first. */
  subject: (Words | string)[];
  field: Field;
  old: string | null;
  new: string | null;
}

type Place = Pick<Change, 'providerId' | 'providerName' | 'path' | 'subject'>;

/** What differs between two valid lists, apart from order and stamps. Without `before`, all is new. */
export function diffLists(before: DraftList | null, after: DraftList): Change[] {
  const changes: Change[] = [];
  const nothing: DraftList = { currency: after.currency, sample: after.sample, providers: [] };
  const root: Place = { providerId: null, providerName: null, path: '', subject: [] };
  compare(outlineList(before ?? nothing), outlineList(after), root, changes);
  return changes;
}

function compare(before: Outline, after: Outline, parent: Place, changes: Change[]): void {
  const place = enter(parent, after);
  const olds = readingsOf(before.item, before.fields);
  readingsOf(after.item, after.fields).forEach(([key, { field, value }], at) => {
    const old = olds[at]?.[1].value ?? null;
    if (old !== value) {
      changes.push({ ...place, path: place.path + key, field, old, new: value });
    }
  });

  const unmatched = new Map(before.children.map(child => [child.key, child]));
  for (const child of after.children) {
    const match = unmatched.get(child.key);
    unmatched.delete(child.key);
    if (match) {
      compare(match, child, place, changes);
    } else {
      announce(child, 'new', place, changes);
    }
  }
  for (const child of unmatched.values()) {
    announce(child, 'old', place, changes);
  }
}

/** Reports an item that only one side has, and what it holds, down to vehicles. */
function announce(node: Outline, side: 'old' | 'new', parent: Place, changes: Change[]): void {
  const place = enter(parent, node);
  const headline = new Map(readingsOf(node.item, node.fields)).get(node.headline);
  if (headline) {
    const { field, value } = headline;
    const path = place.path + node.headline;
    changes.push({ ...place, path, field, old: null, new: null, [side]: value });
  }
  if (node.fields !== TARIFF_FIELDS) {
    node.children.forEach(child => announce(child, side, place, changes));
  }
}

function enter(parent: Place, { key, name, provider }: Outline): Place {
  return {
    providerId: provider?.id ?? parent.providerId,
    providerName: provider?.name ?? parent.providerName,
    path: key && `${parent.path}${key}/`,
    subject: name === null ? parent.subject : [...parent.subject, name],
  };
}
