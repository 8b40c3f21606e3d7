import { PriceServiceError, type PriceServiceFailure } from '../api/priceService';
import { LaterFormatError } from './documents';

export type PriceProblem = PriceServiceFailure | 'storage';

/** Why a list could not be fetched, stored or opened. */
export function problemOf(error: unknown): PriceProblem {
  if (error instanceof PriceServiceError) {
    return error.failure;
  }
  return error instanceof LaterFormatError ? 'laterFormat' : 'storage';
}
