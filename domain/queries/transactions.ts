import type { TimeRange } from '../calendar';
import {
  DIRECTIONS,
  TRANSACTION_STATUSES,
  type Direction,
  type OperatorTransaction,
  type TransactionStatus,
} from '../records';
import { isSupervisor, type Principal } from '../scope';
import { toReferenceTerm } from '../transactions/transactionText';
import {
  buildOptionalFilters,
  buildRangeFilters,
  buildScopeFilters,
  type PagedQuerySpec,
  type QuerySpec,
} from './querySpec';

const TRANSACTION_PAGE_SIZE = 50;
const SMALL_PAGE_SIZE = 20;

type TransactionFilter = QuerySpec<'transactions'>['filters'][number];

/** Null and the empty reference match everything. */
export interface TransactionFilters {
  range: TimeRange | null;
  direction: Direction | null;
  status: TransactionStatus | null;
  simId: string | null;
  agentId: string | null;
  reference: string;
}

export const NO_TRANSACTION_FILTERS: TransactionFilters = {
  range: null,
  direction: null,
  status: null,
  simId: null,
  agentId: null,
  reference: '',
};

export function buildTransactionPageQuery(
  principal: Principal,
  { range, direction, status, simId, agentId, reference }: TransactionFilters
): PagedQuerySpec<'transactions' | 'searchableTransactions'> {
  const sharedFilters: TransactionFilter[] = [
    ...buildScopeFilters(principal),
    ...buildOptionalFilters('simId', simId),
    // A SIM has one agent, and an agent has no agent filter.
    ...buildOptionalFilters(
      'agentId',
      simId === null && isSupervisor(principal) ? agentId : null
    ),
    ...buildRangeFilters('at', range),
  ];
  const paging = {
    orderBy: ['at', 'desc'],
    limit: TRANSACTION_PAGE_SIZE,
  } as const;
  if (reference === '') {
    return {
      ...paging,
      collection: 'transactions',
      filters: [
        ...sharedFilters,
        ...buildOptionalFilters('direction', direction),
        ...buildOptionalFilters('status', status),
      ],
    };
  }
  // Always naming both fields spares an index for each combination of them.
  return {
    ...paging,
    collection: 'searchableTransactions',
    filters: [
      ...sharedFilters,
      ['direction', 'in', direction === null ? DIRECTIONS : [direction]],
      ['status', 'in', status === null ? TRANSACTION_STATUSES : [status]],
      ['searchTerms', 'array-contains', toReferenceTerm(reference)],
    ],
  };
}

export function buildAnomaliesQuery(
  principal: Principal
): QuerySpec<'transactions'> {
  return {
    collection: 'transactions',
    filters: [...buildScopeFilters(principal), ['status', '==', 'anomaly']],
    orderBy: ['at', 'desc'],
  };
}

export function buildTransfersQuery(
  simId: string,
  range: TimeRange
): QuerySpec<'transactions'> {
  return {
    collection: 'transactions',
    filters: [
      ['simId', '==', simId],
      ['transfer', '==', true],
      ...buildRangeFilters('at', range),
    ],
    orderBy: ['at', 'desc'],
  };
}

export function buildTransfersByReferenceQuery(
  simId: string,
  references: string[]
): QuerySpec<'transactions'> {
  return {
    collection: 'transactions',
    filters: [
      ['simId', '==', simId],
      ['transferReference', 'in', references],
    ],
  };
}

export function buildSimMovementsQuery(
  simId: string,
  range: TimeRange
): QuerySpec<'movements'> {
  return {
    collection: 'movements',
    filters: [['simId', '==', simId], ...buildRangeFilters('createdAt', range)],
    orderBy: ['createdAt', 'desc'],
  };
}

export function buildMovementsByReferenceQuery(
  simId: string,
  references: string[]
): QuerySpec<'movements'> {
  return {
    collection: 'movements',
    filters: [
      ['simId', '==', simId],
      ['operatorReference', 'in', references],
    ],
  };
}

/** The movements that a supervisor may link to an unmatched transfer. */
export function buildUnpairedMovementsQuery(
  principal: Principal,
  { simId }: OperatorTransaction
): PagedQuerySpec<'movements'> {
  return {
    collection: 'movements',
    filters: [
      ...buildScopeFilters(principal),
      ['simId', '==', simId],
      ['unpaired', '==', true],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: SMALL_PAGE_SIZE,
  };
}

export function buildRecentUnpairedQuery(
  simId: string,
  from: Date
): QuerySpec<'movements'> {
  return {
    collection: 'movements',
    filters: [
      ['simId', '==', simId],
      ['unpaired', '==', true],
      ['createdAt', '>=', from],
    ],
    orderBy: ['createdAt', 'desc'],
  };
}

export function buildTransactionLinesQuery(
  transactionId: string
): QuerySpec<'balanceLines'> {
  return {
    collection: 'balanceLines',
    filters: [['transactionId', '==', transactionId]],
  };
}

export function buildLaterStockLinesQuery(
  simId: string,
  from: Date
): QuerySpec<'balanceLines'> {
  return {
    collection: 'balanceLines',
    filters: [
      ['simId', '==', simId],
      ['figure', '==', 'uvStock'],
      ['at', '>=', from],
    ],
  };
}

export function buildAccountHoldingsQuery(
  networkId: string,
  accounts: string[]
): QuerySpec<'simNumbers'> {
  return {
    collection: 'simNumbers',
    filters: [
      ['networkId', '==', networkId],
      ['accounts', 'array-contains-any', accounts],
    ],
  };
}

export function buildImportPageQuery({
  networkId,
}: Principal): PagedQuerySpec<'imports'> {
  return {
    collection: 'imports',
    filters: [['networkId', '==', networkId]],
    orderBy: ['createdAt', 'desc'],
    limit: SMALL_PAGE_SIZE,
  };
}
