import { z } from 'zod';
import { MAX_FAULTS, unknownField, wrongValue, type Fault } from './fault';

type Container = z.ZodOptional | z.ZodArray | z.ZodRecord | z.ZodObject;

/**
 * Where `input` departs from `root`. Given a whole list, zod collects every issue before it returns,
 * which for a large broken file is millions. So it is given one value at a time, until there are
 * enough faults to report.
 */
export function shapeFaults(
  input: unknown,
  root: z.ZodType,
  unknownFields: 'refuse' | 'ignore',
): Fault[] {
  const faults: Fault[] = [];
  const path: (string | number)[] = [];
  // Most values of a list are repeats, which need no second look.
  const accepted = new Map<z.core.$ZodType, Set<unknown>>();

  /** Says whether to go on. */
  function visitAt(step: string | number, value: unknown, schema: z.core.$ZodType): boolean {
    const known = accepted.get(schema);
    if (!known?.has(value)) {
      const faultsBefore = faults.length;
      path.push(step);
      visit(value, schema);
      path.pop();
      if (typeof value !== 'object' && faults.length === faultsBefore) {
        accepted.set(schema, (known ?? new Set()).add(value));
      }
    }
    return faults.length <= MAX_FAULTS;
  }

  function visit(value: unknown, schema: z.core.$ZodType): void {
    const { def } = schema as Container;
    if (def.type === 'optional') {
      if (value !== undefined) {
        visit(value, def.innerType);
      }
    } else if (def.type === 'array' && Array.isArray(value)) {
      value.every((item, at) => visitAt(at, item, def.element));
    } else if (def.type === 'record' && isGroup(value)) {
      Object.keys(value).every(key => visitAt(key, value[key], def.valueType));
    } else if (def.type === 'object' && isGroup(value)) {
      visitFields(value, def.shape);
    } else if (!z.validate(schema, value)) {
      const issues = z.safeParse(schema, value).error?.issues ?? [];
      faults.push(...issues.slice(-1).map(issue => wrongValue([...path], value, issue)));
    }
  }

  function visitFields(group: Record<string, unknown>, shape: z.core.$ZodShape): void {
    for (const key in shape) {
      visitAt(key, group[key], shape[key] as z.core.$ZodType);
    }
    for (const key of unknownFields === 'refuse' ? Object.keys(group) : []) {
      if (faults.length <= MAX_FAULTS && !Object.hasOwn(shape, key)) {
        faults.push(unknownField(path, key, Object.keys(shape)));
      }
    }
  }

  visit(input, root);
  return faults;
}

export function isGroup<Value>(value: Value): value is Value & Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
