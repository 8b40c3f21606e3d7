import { Module } from '@nestjs/common';
import { DatabaseModule } from '../database/database.module';
import { PricelistController } from './pricelist.controller';
import { PricelistService } from './pricelist.service';
import { PricelistShortcut } from './pricelist.shortcut';

@Module({
  imports: [DatabaseModule],
  controllers: [PricelistController],
  providers: [PricelistService, PricelistShortcut],
  exports: [PricelistService],
})
export class PricelistModule {}
