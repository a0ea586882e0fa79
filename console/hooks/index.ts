export * from './useConsoleText';
export * from './usePageLink';
