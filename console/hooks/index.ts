export * from './useAdministration';
export * from './useConsoleText';
export * from './useLocalTime';
export * from './useOperationForm';
export * from './usePageLink';
export * from './useTableErrorText';
export * from './useUnloadWarning';
