import { Inject, Injectable } from '@nestjs/common';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { sendPrepared } from './preparedJson';
import { PricelistService } from './pricelist.service';

const ROUTES = new Map<string | undefined, 'list' | 'version'>([
  ['/pricelist/latest', 'list'],
  ['/pricelist/version', 'version'],
]);

/**
 * Gives the controller's answer to the two requests that phones send, ahead of Fastify and Nest,
 * which cost almost as much as sending it. Hooks, guards and interceptors never see these requests.
 */
@Injectable()
export class PricelistShortcut {
  constructor(@Inject(PricelistService) private readonly prices: PricelistService) {}

  /** Says whether it has answered. */
  tryAnswer(request: IncomingMessage, response: ServerResponse): boolean {
    const part = request.method === 'GET' && this.prices.hasList() && ROUTES.get(request.url);
    if (part) {
      sendPrepared(response, this.prices.live()[part]);
    }
    return Boolean(part);
  }
}
