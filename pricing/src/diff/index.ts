export * from './describe';
export * from './diffLists';
