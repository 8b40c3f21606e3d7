import type { PriceList } from '@mennyi/pricing';
import budapest from './budapest.json';

export * from './builders';
export * from './hardestList';
export * from './dearerList';
export * from './scaledList';

/** Three Budapest providers. The figures are not current tariffs: see README.md. */
export const sampleList = budapest as PriceList;
