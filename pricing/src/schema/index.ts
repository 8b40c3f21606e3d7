export * from './check';
export type { Fault } from './fault';
export * from './identity';
export * from './limits';
export * from './numberIn';
export * from './priceList';
export * from './trip';
