import { checkPublished, listVersionSchema, MAX_LIST_BYTES } from '@mennyi/pricing';
import axios from 'axios';
import { PriceServiceError, TIME_LIMIT_MS, type PriceService } from './priceService';
import { utf8 } from './utf8';

export function createHttpPriceService(baseUrl: string): PriceService {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: TIME_LIMIT_MS,
    // Phones send cookies unless told not to.
    withCredentials: false,
    // Otherwise a Wi-Fi sign-in page would resolve as a string.
    responseType: 'text',
  });

  async function getJson(path: string, signal?: AbortSignal): Promise<unknown> {
    const request = new AbortController();
    signal?.addEventListener('abort', () => request.abort());
    let oversized = false;
    const { data } = await client
      .get<string>(path, {
        signal: signal?.aborted ? signal : request.signal,
        // XMLHttpRequest ignores maxContentLength.
        onDownloadProgress({ loaded }) {
          if (loaded > MAX_LIST_BYTES) {
            oversized = true;
            request.abort();
          }
        },
      })
      .catch((cause: unknown) => {
        throw new PriceServiceError(oversized ? 'invalid' : 'unreachable', { cause });
      });
    // Progress events are throttled, so a fast body can finish between two of them.
    if (utf8(data).length > MAX_LIST_BYTES) {
      throw new PriceServiceError('invalid');
    }
    try {
      return JSON.parse(data);
    } catch (cause) {
      throw new PriceServiceError('invalid', { cause });
    }
  }

  return {
    async getLatestVersion(signal) {
      const answer = listVersionSchema.safeParse(await getJson('/pricelist/version', signal));
      if (!answer.success) {
        throw new PriceServiceError('invalid', { cause: answer.error });
      }
      return answer.data;
    },

    async getLatestList(signal) {
      const answer = checkPublished(await getJson('/pricelist/latest', signal));
      if (!answer.ok) {
        const failure = answer.laterFormat ? 'laterFormat' : 'invalid';
        throw new PriceServiceError(failure, { cause: answer.faults });
      }
      return answer.list;
    },
  };
}
