import { z } from 'zod';
import { faultsOfIssue, type Fault } from './fault';
import { LIST_FORMAT } from './limits';
import { draftListSchema, priceListSchema, type DraftList, type PriceList } from './priceList';
import { brokenRules } from './rules';

export type Checked<List> =
  { ok: true; list: List } | { ok: false; faults: Fault[]; laterFormat: boolean };

const laterFormatSchema = z.object({ format: z.number().gt(LIST_FORMAT) });

/** The curator's check. A draft needs no stamps, and an unknown field is taken for a typo. */
export function checkDraft(input: unknown): Checked<DraftList> {
  return check(input, draftListSchema, () => true);
}

/** The app's check. The list must be stamped; unknown fields are left in place and ignored. */
export function checkPublished(input: unknown): Checked<PriceList> {
  return check(input, priceListSchema, issue => issue.code !== 'unrecognized_keys');
}

function check<List extends DraftList>(
  input: unknown,
  schema: z.ZodType<List>,
  matters: (issue: z.core.$ZodIssue) => boolean,
): Checked<List> {
  if (laterFormatSchema.safeParse(input).success) {
    const message = `The list is in a later format than ${LIST_FORMAT}. Update Mennyi to read it.`;
    return { ok: false, laterFormat: true, faults: [{ path: ['format'], message }] };
  }
  const issues = schema.safeParse(input, { reportInput: true }).error?.issues ?? [];
  // The schema changes no value, so an input without faults is the list.
  const list = input as List;
  const faults = [
    ...issues.filter(matters).flatMap(faultsOfIssue),
    ...(Array.isArray(list?.providers) ? brokenRules(list) : []),
  ];
  return faults.length > 0 ? { ok: false, laterFormat: false, faults } : { ok: true, list };
}
