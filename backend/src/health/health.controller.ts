import { Controller, Get, Header, Inject } from '@nestjs/common';
import { PricelistService, type Health } from '../pricelist/pricelist.service';

@Controller('health')
export class HealthController {
  constructor(@Inject(PricelistService) private readonly prices: PricelistService) {}

  /** Stays 200 in a database outage: restarting this copy would lose the list that it serves. */
  @Get()
  @Header('cache-control', 'no-store')
  health(): Health {
    return this.prices.health();
  }
}
