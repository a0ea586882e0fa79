import type { Principal } from '../scope';
import { buildScopeFilters, type QuerySpec } from './querySpec';

export type TrailTargetType = 'movement' | 'transaction';

export function buildAuditTrailQuery(
  principal: Principal,
  targetType: TrailTargetType,
  targetId: string
): QuerySpec<'auditEntries'> {
  return {
    collection: 'auditEntries',
    filters: [
      ...buildScopeFilters(principal),
      ['targetType', '==', targetType],
      ['targetId', '==', targetId],
    ],
    orderBy: ['at', 'desc'],
  };
}
