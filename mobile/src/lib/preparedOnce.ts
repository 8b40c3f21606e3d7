import { prepareList, type PreparedList, type PriceList } from '@mennyi/pricing';

const preparedLists = new WeakMap<PriceList, PreparedList>();

/** A list is prepared for whoever asks first, and then shared by every screen. */
export function preparedOnce(list: PriceList): PreparedList {
  const prepared = preparedLists.get(list) ?? prepareList(list);
  preparedLists.set(list, prepared);
  return prepared;
}
