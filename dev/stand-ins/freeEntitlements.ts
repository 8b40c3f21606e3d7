import type { Entitlements } from '@mennyi/mobile/src/lib/entitlements';

export const freeEntitlements: Entitlements = { getTier: () => Promise.resolve('free') };
