import type { Checked, Fault, Path } from '../src';

interface Spot {
  path: Path;
  value: unknown;
}

/** Every value in a tree, containers included, with its place. */
export function spotsOf(value: unknown, path: Path = []): Spot[] {
  const inner = Object.entries(typeof value === 'object' ? (value ?? {}) : {});
  return inner.flatMap(([key, child]: [string, unknown]) => {
    const childPath = [...path, Array.isArray(value) ? Number(key) : key];
    return [{ path: childPath, value: child }, ...spotsOf(child, childPath)];
  });
}

/** A copy of a tree with one value replaced. */
export function withValue<Tree>(tree: Tree, [step, ...rest]: Path, value: unknown): Tree {
  if (step === undefined) {
    return value as Tree;
  }
  const child = withValue((tree as Record<string, unknown>)[step], rest, value);
  return Object.assign(Array.isArray(tree) ? [] : {}, tree, { [step]: child });
}

export function faultsOf(checked: Checked<unknown>): Fault[] {
  return checked.ok ? [] : checked.faults;
}
