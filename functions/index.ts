export * from './administration';
export * from './movements';
export * from './signIn';
