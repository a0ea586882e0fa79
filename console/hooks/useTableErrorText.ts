import type { TableError } from '../../domain/tables';
import { useFormatters } from '../../src/hooks';
import { useConsoleText } from './useConsoleText';

/** Returns a function that explains a TableError's cause, without its location. */
export function useTableErrorText(): (
  error: Pick<TableError, 'cause' | 'expected'>
) => string {
  const t = useConsoleText();
  const { formatAmount } = useFormatters();
  return ({ cause, expected }) => {
    const text = expected ?? '';
    return t(`console:shared.tableErrors.${cause}`, {
      replace: { expected: /^-?\d+$/.test(text) ? formatAmount(text) : text },
    });
  };
}
