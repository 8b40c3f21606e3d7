export * from './advice';
export * from './diff';
export * from './estimate';
export * from './fields';
export * from './numbers';
export * from './schema';
