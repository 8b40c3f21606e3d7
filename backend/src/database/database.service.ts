import { Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import type { ServerSettings } from '../config/settings';
import { Database } from './database';

@Injectable()
export class DatabaseService extends Database implements OnApplicationShutdown {
  constructor(@Inject(ConfigService) config: ConfigService<ServerSettings, true>) {
    super(config.get('DATABASE_URL'));
  }

  onApplicationShutdown(): Promise<void> {
    return this.close();
  }
}
