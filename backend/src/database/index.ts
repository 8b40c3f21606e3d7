export * from './database';
export * from './failureReason';
export * from './publishedLists';
