import { isNest, nest, type Field, type Nest } from './field';
import { LIST_FIELDS } from './tables';

/** A place in a list: keys and indexes from its root. */
export type Path = readonly (string | number)[];

const ROOT = nest('object', 'The price list', 'Az árlista', LIST_FIELDS);

export function fieldAt(path: Path): Field | Nest | undefined {
  let entry: Field | Nest | undefined = ROOT;
  for (const step of path) {
    if (typeof step === 'string' && entry && isNest(entry)) {
      const key: string = entry.holds === 'map' ? 'value' : step;
      entry = Object.hasOwn(entry.fields, key) ? entry.fields[key] : undefined;
    }
  }
  return entry;
}

/** "providers[0].plans[1].name" */
export function formatPath(path: Path): string {
  return path
    .map((step, at) => (typeof step === 'number' ? `[${step}]` : at > 0 ? `.${step}` : step))
    .join('');
}
