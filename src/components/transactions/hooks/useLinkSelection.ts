import { useState } from 'react';
import { toggleItem } from '../../../../domain/collections';
import {
  buildTransactionPageQuery,
  buildUnpairedMovementsQuery,
  NO_TRANSACTION_FILTERS,
} from '../../../../domain/queries/transactions';
import type { Movement, OperatorTransaction } from '../../../../domain/records';
import {
  haveSameRoute,
  type Link,
} from '../../../../domain/transactions/pairing';
import { usePagedRecords, useSession, type ListState } from '../../../hooks';

interface LinkSelection {
  movementList: ListState<Movement>;
  /** What can join `transfer` in a link. */
  candidates: Link;
  link: Link;
  selectedIds: string[];
  toggleRecord(id: string): void;
}

export function useLinkSelection(transfer: OperatorTransaction): LinkSelection {
  const { actor } = useSession();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const movementList = usePagedRecords(
    buildUnpairedMovementsQuery(actor, transfer)
  );
  const anomalyList = usePagedRecords(
    buildTransactionPageQuery(actor, {
      ...NO_TRANSACTION_FILTERS,
      simId: transfer.simId,
      status: 'anomaly',
    })
  );
  const movements = (movementList.records ?? []).filter((movement) =>
    haveSameRoute({ transfer, movement })
  );
  const transfers = (anomalyList.records ?? []).filter(
    ({ id, anomalyReason }) =>
      id !== transfer.id && anomalyReason === transfer.anomalyReason
  );
  const isSelected = ({ id }: { id: string }): boolean =>
    selectedIds.includes(id);
  return {
    movementList,
    candidates: { transfers, movements },
    link: {
      transfers: [transfer, ...transfers.filter(isSelected)],
      movements: movements.filter(isSelected),
    },
    selectedIds,
    toggleRecord: (id) => setSelectedIds(toggleItem(selectedIds, id)),
  };
}
