import type { ListVersion, PriceList } from '@mennyi/pricing';

/** Just short of 15 seconds, so that the failure is on screen within them. */
export const TIME_LIMIT_MS = 14_800;

/** Where price lists come from. Both calls give a validated answer or a PriceServiceError. */
export interface PriceService {
  getLatestVersion(signal?: AbortSignal): Promise<ListVersion>;
  getLatestList(signal?: AbortSignal): Promise<PriceList>;
}

export type PriceServiceFailure = 'unreachable' | 'invalid' | 'laterFormat';

export class PriceServiceError extends Error {
  readonly failure: PriceServiceFailure;

  constructor(failure: PriceServiceFailure, options?: ErrorOptions) {
    super(`The price service failed: ${failure}`, options);
    this.failure = failure;
  }
}
