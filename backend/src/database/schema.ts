import type { PriceList } from '@mennyi/pricing';
import { integer, json, pgTable, timestamp } from 'drizzle-orm/pg-core';

/** Published lists. A trigger refuses to change or delete a row. */
export const priceLists = pgTable('price_lists', {
  version: integer('version').primaryKey(),
  publishedAt: timestamp('published_at', { withTimezone: true }).notNull(),
  // Not jsonb, which reorders keys.
  list: json('list').$type<PriceList>().notNull(),
});

/** Versions that phones may hold although a restored backup lacks them. */
export const lostVersions = pgTable('lost_versions', {
  upTo: integer('up_to').primaryKey(),
});
