import type { ListVersion } from '@mennyi/pricing';
import {
  Inject,
  Injectable,
  Logger,
  NotFoundException,
  ServiceUnavailableException,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { setTimeout as sleep } from 'node:timers/promises';
import { failureReason, type Publication } from '../database';
import { DatabaseService } from '../database/database.service';
import { prepareJson, type PreparedJson } from './preparedJson';

const POLL_MS = 500;

export interface LiveList {
  publication: Publication;
  list: PreparedJson;
  version: PreparedJson;
}

export interface Health {
  database: 'up' | 'down';
  version: number | null;
}

/**
 * Holds the live list in memory, so that no request waits for the database. It polls, since a
 * listener would miss what is published while its connection is down.
 */
@Injectable()
export class PricelistService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger('Prices');
  /** Undefined until the database has been read; null while nothing is published. */
  private held?: LiveList | null;
  private failure: string | null = null;
  private readonly polling = new AbortController();

  constructor(@Inject(DatabaseService) private readonly database: DatabaseService) {}

  onModuleInit(): Promise<void> {
    return this.poll();
  }

  onModuleDestroy(): void {
    this.polling.abort();
  }

  hasList(): boolean {
    return Boolean(this.held);
  }

  live(): LiveList {
    const live = this.lastRead();
    if (!live) {
      throw new NotFoundException('No price list has been published yet.');
    }
    return live;
  }

  health(): Health {
    return {
      database: this.failure === null ? 'up' : 'down',
      version: this.lastRead()?.publication.version ?? null,
    };
  }

  private lastRead(): LiveList | null {
    if (this.held === undefined) {
      throw new ServiceUnavailableException('The database has not been reached yet.');
    }
    return this.held;
  }

  private async poll(): Promise<void> {
    const failure = await this.refresh().then(() => null, failureReason);
    const { signal } = this.polling;
    if (signal.aborted) {
      return;
    }
    if (failure !== this.failure) {
      this.logger.warn(
        failure === null ? 'The database is back.' : `Cannot read the database: ${failure}`,
      );
    }
    this.failure = failure;
    sleep(POLL_MS, null, { signal }).then(
      () => this.poll(),
      () => {},
    );
  }

  private async refresh(): Promise<void> {
    if (this.held === undefined) {
      await this.database.migrate();
    }
    const newest = await this.database.lists.latestPublication();
    if (newest && !this.holds(newest)) {
      await this.load(newest);
    }
    // No list is ever withdrawn: a table found empty later on is being restored.
    this.held ??= null;
  }

  /** The time counts too, because a restored database can give a version to another list. */
  private holds({ version, publishedAt }: Publication): boolean {
    const held = this.held?.publication;
    return held?.version === version && held.publishedAt.getTime() === publishedAt.getTime();
  }

  private async load(publication: Publication): Promise<void> {
    const list = await this.database.lists.byVersion(publication.version);
    if (list) {
      const version: ListVersion = { version: list.version, validatedAt: list.validatedAt };
      this.held = {
        publication,
        list: await prepareJson(list),
        version: await prepareJson(version),
      };
      this.logger.log(`Serving version ${list.version}.`);
    }
  }
}
