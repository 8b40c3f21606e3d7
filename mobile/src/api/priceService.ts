import type { ListVersion, PriceList } from '@mennyi/pricing';

/** Where price lists come from. Both calls reject with a PriceServiceError. */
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
