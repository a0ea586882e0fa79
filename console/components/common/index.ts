export * from './DialogButton';
export * from './FileDropZone';
export * from './Page';
export * from './PageLink';
export * from './Panel';
export * from './Progress';
export * from './RecordTable';
export * from './Table';
