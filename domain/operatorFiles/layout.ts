import type { ColumnSpecs, InstantReader, Sheet } from '../tables';
import type { OperatorFile } from './operatorFile';

/** `accounts` holds only the accounts whose period the file states. */
export type LayoutContent = Omit<OperatorFile, 'layout'>;

export interface Layout {
  name: OperatorFile['layout'];
  /** A header row with the required columns identifies the layout. */
  columns: ColumnSpecs<string>;
  readContent: (
    sheets: readonly Sheet[],
    readInstant: InstantReader
  ) => LayoutContent;
}
