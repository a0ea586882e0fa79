export * from './amountFields';
export * from './dateFields';
export * from './dateSerial';
export * from './HeaderMatcher';
export * from './sheet';
export * from './table';
export * from './TableError';
export * from './textFields';
