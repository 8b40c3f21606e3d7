import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { sendPrepared } from './preparedJson';
import { PricelistService } from './pricelist.service';

const ROUTES = new Map<string, 'list' | 'version'>([
  ['/pricelist/latest', 'list'],
  ['/pricelist/version', 'version'],
]);

/**
 * Gives the controller's answer to the two requests that phones send, ahead of Nest's pipeline,
 * which costs about as much as sending it. Guards and interceptors never see these requests.
 */
@Injectable()
export class PricelistShortcut implements OnModuleInit {
  constructor(
    @Inject(HttpAdapterHost) private readonly host: HttpAdapterHost<FastifyAdapter>,
    @Inject(PricelistService) private readonly prices: PricelistService,
  ) {}

  onModuleInit(): void {
    this.host.httpAdapter.setOnRequestHook((request, reply, done) => {
      const part = request.method === 'GET' && ROUTES.get(request.url);
      if (part && this.prices.hasList()) {
        sendPrepared(reply, this.prices.live()[part]);
      } else {
        done();
      }
    });
  }
}
