import { Controller, Get, Inject, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { sendPrepared } from './preparedJson';
import { PricelistService } from './pricelist.service';

@Controller('pricelist')
export class PricelistController {
  constructor(@Inject(PricelistService) private readonly prices: PricelistService) {}

  @Get('latest')
  latest(@Res() reply: FastifyReply): void {
    const { list } = this.prices.live();
    sendPrepared(reply.hijack().raw, list);
  }

  @Get('version')
  version(@Res() reply: FastifyReply): void {
    const { version } = this.prices.live();
    sendPrepared(reply.hijack().raw, version);
  }
}
