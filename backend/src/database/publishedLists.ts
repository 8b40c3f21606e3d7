import { checkPublished, type DraftList, type PriceList } from '@mennyi/pricing';
import { desc, eq, max, sql } from 'drizzle-orm';
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { lostVersions, priceLists } from './schema';

export interface Publication {
  version: number;
  publishedAt: Date;
}

/** Sees the live list and its stamped successor while nobody else can publish. Throws to refuse. */
export type PublishGuard = (live: PriceList | null, next: PriceList) => void;

export class PublishedLists {
  constructor(private readonly db: PgDatabase<NodePgQueryResultHKT>) {}

  async latest(): Promise<PriceList | null> {
    const [row] = await this.db
      .select()
      .from(priceLists)
      .orderBy(desc(priceLists.version))
      .limit(1);
    return row?.list ?? null;
  }

  async byVersion(version: number): Promise<PriceList | null> {
    const [row] = await this.db.select().from(priceLists).where(eq(priceLists.version, version));
    return row?.list ?? null;
  }

  /** Names the live list without fetching it. */
  async latestPublication(): Promise<Publication | null> {
    const [row] = await this.publications().limit(1);
    return row ?? null;
  }

  /** Newest first. */
  async history(): Promise<Publication[]> {
    return this.publications();
  }

  /** The only way in, so every stored list has passed the check that phones make. */
  publish(draft: DraftList, guard?: PublishGuard): Promise<PriceList> {
    const { version: _version, publishedAt, validatedAt, ...prices } = draft;
    return this.exclusively(async lists => {
      const version = await lists.nextVersion();
      const now = new Date();
      const stamp = now.toISOString();
      const list = { version, publishedAt: stamp, validatedAt: stamp, ...prices };
      guard?.(await lists.latest(), list);
      const checked = checkPublished(list);
      if (!checked.ok) {
        throw new Error(`The list is not valid. ${checked.faults[0]?.message}`);
      }
      await lists.db.insert(priceLists).values({ version, publishedAt: now, list });
      return list;
    });
  }

  /**
   * Phones take only a higher version than their own, so after a restore the numbering has to skip
   * the versions that the backup lacks. Never lowers the next version, and returns it.
   */
  raiseNextVersionAbove(highestServed: number): Promise<number> {
    return this.exclusively(async lists => {
      await lists.db.insert(lostVersions).values({ upTo: highestServed }).onConflictDoNothing();
      return lists.nextVersion();
    });
  }

  private publications() {
    return this.db
      .select({ version: priceLists.version, publishedAt: priceLists.publishedAt })
      .from(priceLists)
      .orderBy(desc(priceLists.version));
  }

  private async nextVersion(): Promise<number> {
    const live = await this.latestPublication();
    const [lost] = await this.db.select({ upTo: max(lostVersions.upTo) }).from(lostVersions);
    return Math.max(live?.version ?? 0, lost?.upTo ?? 0) + 1;
  }

  /** A transaction that makes other writers wait, but no reader. */
  private exclusively<Result>(work: (lists: PublishedLists) => Promise<Result>): Promise<Result> {
    return this.db.transaction(async tx => {
      await tx.execute(sql`lock table ${priceLists} in exclusive mode`);
      return work(new PublishedLists(tx));
    });
  }
}
