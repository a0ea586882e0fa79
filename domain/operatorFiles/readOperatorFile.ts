import {
  createInstantReader,
  HeaderMatcher,
  TableError,
  type Sheet,
} from '../tables';
import { listAccounts } from './accounts';
import type { Layout } from './layout';
import { MTN_LAYOUT } from './mtn';
import type { OperatorFile } from './operatorFile';
import { ORANGE_LAYOUT } from './orange';
import { PLAIN_LAYOUT } from './plain';

const LAYOUTS = [ORANGE_LAYOUT, MTN_LAYOUT, PLAIN_LAYOUT].map((layout) => ({
  layout,
  matcher: new HeaderMatcher(layout.columns),
}));

function detectLayout(sheets: readonly Sheet[]): Layout {
  const [match, otherMatch] = LAYOUTS.filter(({ matcher }) =>
    sheets.some((sheet) => matcher.findHeader(sheet) !== null)
  );
  if (otherMatch !== undefined) {
    throw new TableError('mixedLayouts');
  }
  if (match !== undefined) {
    return match.layout;
  }
  for (const { matcher } of LAYOUTS) {
    sheets.forEach((sheet) => matcher.rejectPartialHeader(sheet));
  }
  throw new TableError('headerNotFound');
}

/**
 * Reads an Orange Money, MTN MoMo or plain file whose times are local to
 * `timezone`. Throws `TableError` at the first fault.
 */
export function readOperatorFile(
  sheets: readonly Sheet[],
  timezone: string
): OperatorFile {
  const layout = detectLayout(sheets);
  const content = layout.readContent(sheets, createInstantReader(timezone));
  return {
    ...content,
    layout: layout.name,
    accounts: listAccounts(content, timezone),
  };
}
