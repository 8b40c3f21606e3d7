import { Module } from '@nestjs/common';
import { DatabaseModule } from '../database/database.module';
import { PricelistController } from './pricelist.controller';
import { PricelistService } from './pricelist.service';

@Module({
  imports: [DatabaseModule],
  controllers: [PricelistController],
  providers: [PricelistService],
  exports: [PricelistService],
})
export class PricelistModule {}
