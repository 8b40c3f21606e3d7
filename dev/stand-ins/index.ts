export * from './fakePriceService';
export * from './freeEntitlements';
export * from './memoryStorage';
