import { useState } from 'react';
import type { Amount } from '../../../../domain/money';
import { projectMovement } from '../../../../domain/movements/movementEffect';
import { canDecide } from '../../../../domain/movements/movementRights';
import {
  AFFILIATION_PAGE_SIZE,
  buildAffiliationsByIdQuery,
} from '../../../../domain/queries/affiliations';
import {
  buildMovementPageQuery,
  type MovementFilter,
} from '../../../../domain/queries/movements';
import type { Affiliation, Movement } from '../../../../domain/records';
import {
  usePagedRecords,
  useRecords,
  useSession,
  type ListState,
} from '../../../hooks';

interface MovementList {
  list: ListState<Movement>;
  filter: MovementFilter;
  setFilter(filter: MovementFilter): void;
  /** The first pending movements that the member may decide. */
  decidable: Movement[];
  /** The affiliations of `decidable`. */
  affiliations: Affiliation[];
  getDebtAfter(movement: Movement): Amount | undefined;
}

export function useMovementList(): MovementList {
  const { actor } = useSession();
  const [filter, setFilter] = useState<MovementFilter>('pending');
  const list = usePagedRecords(buildMovementPageQuery(actor, filter));
  const decidable = (list.records ?? [])
    .filter(
      (movement) => movement.status === 'pending' && canDecide(actor, movement)
    )
    .slice(0, AFFILIATION_PAGE_SIZE);
  const ids = [
    ...new Set(decidable.map(({ affiliationId }) => affiliationId)),
  ].sort();
  const { data: affiliations = [] } = useRecords(
    'affiliations',
    ids.length === 0 ? null : buildAffiliationsByIdQuery(actor, ids)
  );

  function getDebtAfter(movement: Movement): Amount | undefined {
    const affiliation = affiliations.find(
      ({ id }) => id === movement.affiliationId
    );
    // A reversal's effect needs the original's lines, which the dialog loads.
    return affiliation && movement.reversesId === null
      ? projectMovement(affiliation, movement).cashDebt
      : undefined;
  }

  return { list, filter, setFilter, decidable, affiliations, getDebtAfter };
}
