export * from './administration';
export * from './field';
export * from './imports';
export * from './movements';
export * from './reports';
export * from './signIn';
export * from './transactions';
export * from './verification';
