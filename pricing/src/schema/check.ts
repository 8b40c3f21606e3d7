import { z } from 'zod';
import { MAX_FAULTS, type Fault } from './fault';
import { LIST_FORMAT } from './limits';
import { draftListSchema, priceListSchema, type DraftList, type PriceList } from './priceList';
import { brokenRules } from './rules';
import { shapeFaults } from './shape';

export type Checked<List> =
  { ok: true; list: List } | { ok: false; faults: Fault[]; laterFormat: boolean };

const laterFormatSchema = z.object({ format: z.number().gt(LIST_FORMAT) });

const MORE_FAULTS: Fault = {
  path: ['providers'],
  message: `Checking stopped after ${MAX_FAULTS} faults. Fix these, then check again.`,
};

/** The curator's check. A draft needs no stamps, and an unknown field is taken for a typo. */
export function checkDraft(input: unknown): Checked<DraftList> {
  return check(input, draftListSchema, 'refuse');
}

/** The app's check. The list must be stamped; unknown fields are left in place and ignored. */
export function checkPublished(input: unknown): Checked<PriceList> {
  return check(input, priceListSchema, 'ignore');
}

function check<List extends DraftList>(
  input: unknown,
  schema: z.ZodType<List>,
  unknownFields: 'refuse' | 'ignore',
): Checked<List> {
  if (laterFormatSchema.safeParse(input).success) {
    const message = `The list is in a later format than ${LIST_FORMAT}. Update Mennyi to read it.`;
    return { ok: false, laterFormat: true, faults: [{ path: ['format'], message }] };
  }
  // The schema changes no value, so an input without faults is the list.
  const list = input as List;
  const faults = shapeFaults(input, schema, unknownFields);
  if (faults.length <= MAX_FAULTS && Array.isArray(list?.providers)) {
    faults.push(...brokenRules(list));
  }
  if (faults.length > MAX_FAULTS) {
    faults.splice(MAX_FAULTS, Infinity, MORE_FAULTS);
  }
  return faults.length > 0 ? { ok: false, laterFormat: false, faults } : { ok: true, list };
}
