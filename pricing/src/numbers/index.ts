export * from './format';
export * from './language';
export * from './parse';
export * from './range';
