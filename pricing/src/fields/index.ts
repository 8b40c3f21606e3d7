export { isMoney, isNest, type Field, type FieldTable, type Nest, type Unit } from './field';
export * from './labels';
export * from './path';
export * from './tables';
