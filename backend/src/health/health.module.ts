import { Module } from '@nestjs/common';
import { PricelistModule } from '../pricelist/pricelist.module';
import { HealthController } from './health.controller';

@Module({ imports: [PricelistModule], controllers: [HealthController] })
export class HealthModule {}
