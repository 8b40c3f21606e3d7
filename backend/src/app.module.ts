import { Module, type DynamicModule } from '@nestjs/common';
import { ConfigModule, type ConfigModuleOptions } from '@nestjs/config';
import { HealthModule } from './health/health.module';
import { PricelistModule } from './pricelist/pricelist.module';

@Module({ imports: [PricelistModule, HealthModule] })
export class AppModule {
  static async forRoot(config: ConfigModuleOptions): Promise<DynamicModule> {
    const configModule = await ConfigModule.forRoot({
      ...config,
      isGlobal: true,
      skipProcessEnv: true,
    });
    return { module: AppModule, imports: [configModule] };
  }
}
