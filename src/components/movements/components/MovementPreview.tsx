import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { getDay, getTimeRange } from '../../../../domain/calendar';
import { projectMovement } from '../../../../domain/movements/movementEffect';
import {
  findBalanceWarning,
  findPossibleDuplicate,
} from '../../../../domain/movements/movementWarnings';
import { buildMovementLinesQuery } from '../../../../domain/queries/ledger';
import { buildSameAmountQuery } from '../../../../domain/queries/movements';
import {
  FIGURES,
  type Affiliation,
  type Movement,
  type MovementInput,
} from '../../../../domain/records';
import { useFormatters, useRecords, useSession } from '../../../hooks';
import { AppText, Notice, Stack } from '../../common';

const DUPLICATE_LOOKUP_DEBOUNCE_MS = 500;

interface MovementPreviewProps {
  /** `createdAt` is absent until the movement is saved. */
  movement: MovementInput & { createdAt?: Date };
  affiliation: Affiliation;
}

function usePossibleDuplicate({
  movement,
  affiliation,
}: MovementPreviewProps): Movement | undefined {
  const { actor } = useSession();
  const { id: affiliationId, timezone } = affiliation;
  const [amount] = useDebounce(movement.amount, DUPLICATE_LOOKUP_DEBOUNCE_MS);
  const day = getDay(movement.createdAt ?? new Date(), timezone);
  const { data = [] } = useRecords(
    'movements',
    amount === movement.amount
      ? buildSameAmountQuery(
          actor,
          { affiliationId, amount },
          getTimeRange({ start: day, end: day }, timezone)
        )
      : null
  );
  return findPossibleDuplicate(movement, data);
}

/** What validating a movement would do, and why it might be a mistake. */
export function MovementPreview({
  movement,
  affiliation,
}: MovementPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatTime } = useFormatters();
  const { reversesId } = movement;
  const reversedLines = useRecords(
    'balanceLines',
    reversesId === null
      ? null
      : buildMovementLinesQuery({ ...affiliation, id: reversesId })
  );
  const duplicate = usePossibleDuplicate({ movement, affiliation });
  const warning = findBalanceWarning(movement, affiliation);
  const projected = projectMovement(affiliation, movement, reversedLines.data);
  const figure = FIGURES.find((name) => projected[name] !== affiliation[name]);
  return (
    <Stack gap="sm">
      {figure && (
        <AppText variant="label" tone="muted">
          {t(`movements.effects.${figure}`, {
            before: formatAmount(affiliation[figure]),
            after: formatAmount(projected[figure]),
          })}
        </AppText>
      )}
      {warning && (
        <Notice
          tone="warning"
          text={t(`movements.warnings.${warning.code}`, {
            amount: formatAmount(warning.amount),
          })}
        />
      )}
      {duplicate && (
        <Notice
          tone="warning"
          text={t('movements.warnings.possibleDuplicate', {
            name: duplicate.createdByName,
            time: formatTime(duplicate.createdAt),
          })}
        />
      )}
    </Stack>
  );
}
