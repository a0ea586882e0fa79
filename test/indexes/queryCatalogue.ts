// Calls every query builder with every combination of its optional arguments.
import { AFFILIATION_ORDERS } from '../../domain/queries/affiliations';
import { FIGURES } from '../../domain/records';
import { ROLES } from '../../domain/scope';

const RECORD = {
  id: 'x',
  networkId: 'x',
  branchId: 'x',
  posId: 'x',
  userId: 'x',
  simId: 'x',
  affiliationId: 'x',
  amount: 'x',
};
const RANGE_VALUE = { from: new Date(0), until: new Date(1) };

const PRINCIPAL = ROLES.map((role) => ({ ...RECORD, role }));
const ONE_RECORD = [RECORD];
const VALUE = ['x'];
const VALUE_LIST = [['x']];
const OPTIONAL = [null, 'x'];
const SEARCH = ['', 'x'];
const RANGE = [RANGE_VALUE];
const LINE_SELECTION = { affiliation: ONE_RECORD, month: VALUE, figure: VALUE };

export function listCombinations(choices) {
  return choices.reduce(
    (combinations, values) =>
      combinations.flatMap((combination) =>
        values.map((value) => [...combination, value])
      ),
    [[]]
  );
}

function listObjects(choicesByKey) {
  const keys = Object.keys(choicesByKey);
  return listCombinations(Object.values(choicesByKey)).map((values) =>
    Object.fromEntries(keys.map((key, index) => [key, values[index]]))
  );
}

/** The values that each argument of each builder can take. */
export const ARGUMENT_CHOICES = {
  buildAccountHoldingsQuery: [VALUE, VALUE_LIST],
  buildActiveMembersQuery: [PRINCIPAL.slice(1), OPTIONAL, SEARCH],
  buildActiveMonthsQuery: [PRINCIPAL, VALUE],
  buildAffiliationHistoryQuery: [PRINCIPAL, VALUE],
  buildAffiliationPageQuery: [
    PRINCIPAL.slice(1),
    Object.keys(AFFILIATION_ORDERS),
  ],
  buildAffiliationRecordsQuery: [['monthTotals', 'sims'], VALUE],
  buildAffiliationSearchQuery: [PRINCIPAL.slice(1), VALUE],
  buildAffiliationsByIdQuery: [PRINCIPAL, VALUE_LIST],
  buildAffiliationTableQuery: [ONE_RECORD, OPTIONAL],
  buildAgentAffiliationsQuery: [PRINCIPAL, VALUE],
  buildAgentsQuery: [PRINCIPAL.slice(1), SEARCH],
  buildAllLinesQuery: [VALUE],
  buildAnomaliesQuery: [PRINCIPAL.slice(1)],
  buildAnyPendingMovementQuery: [VALUE],
  buildAuditLogQuery: [
    ONE_RECORD,
    listObjects({ actorId: OPTIONAL, action: OPTIONAL, range: RANGE }),
  ],
  buildAuditTrailQuery: [PRINCIPAL, VALUE, VALUE],
  buildBranchNameQuery: [ONE_RECORD, VALUE],
  buildBranchPageQuery: [ONE_RECORD, SEARCH],
  buildChangedAffiliationsQuery: [PRINCIPAL, VALUE_LIST, VALUE],
  buildCheckInPageQuery: [PRINCIPAL],
  buildCustomStatementsQuery: [PRINCIPAL, VALUE],
  buildDependantsQuery: [
    [
      'affiliations',
      'authorisedDevices',
      'deviceRequests',
      'pointsOfSale',
      'users',
    ],
    ['userId', 'posId', 'branchId'],
    ONE_RECORD,
  ],
  buildDevicePageQuery: [ONE_RECORD, OPTIONAL],
  buildDeviceRequestPageQuery: [ONE_RECORD],
  buildEarlierTotalsQuery: [VALUE, VALUE, [undefined, ...PRINCIPAL]],
  buildExpiredPositionsQuery: [['checkIns', 'ticketPositions'], VALUE],
  buildImportPageQuery: [ONE_RECORD],
  buildKpisQuery: [PRINCIPAL, VALUE, VALUE],
  buildLaterStockLinesQuery: [VALUE, VALUE],
  buildLatestChangeQuery: [PRINCIPAL, VALUE],
  buildLineGroupQuery: [
    VALUE,
    [
      { figure: 'x' },
      { figure: 'x', simId: 'x' },
      { figure: 'x', month: 'x', kind: 'x' },
    ],
  ],
  buildLinePageQuery: [listObjects({ ...LINE_SELECTION, kind: OPTIONAL })],
  buildLinesQuery: [listObjects({ ...LINE_SELECTION, kind: VALUE })],
  buildLiveSessionsQuery: [VALUE, VALUE],
  buildLowStockQuery: [PRINCIPAL],
  buildMemberPageQuery: [
    ONE_RECORD,
    listObjects({ searchText: SEARCH, role: OPTIONAL, branchId: OPTIONAL }),
  ],
  buildMovementLinesQuery: [ONE_RECORD],
  buildMovementPageQuery: [PRINCIPAL, ['pending', 'flagged']],
  buildMovementRequestQuery: [PRINCIPAL, VALUE],
  buildMovementsByReferenceQuery: [VALUE, VALUE_LIST],
  buildNetworkAffiliationsQuery: [VALUE],
  buildNonTransactionLinesQuery: [VALUE, RANGE],
  buildOpenAffiliationsQuery: [PRINCIPAL.slice(1)],
  buildOpenAnomaliesQuery: [VALUE, VALUE],
  buildOpenChallengesQuery: [VALUE, VALUE],
  buildOwnPendingMovementsQuery: [PRINCIPAL.slice(1)],
  buildPendingMovementsQuery: [PRINCIPAL],
  buildPeriodLinesQuery: [VALUE, RANGE, VALUE, VALUE],
  buildPointOfSaleNameQuery: [ONE_RECORD, VALUE, VALUE],
  buildPointOfSalePageQuery: [ONE_RECORD, SEARCH, OPTIONAL],
  buildRecentUnpairedQuery: [VALUE, VALUE],
  buildSameAmountQuery: [PRINCIPAL, ONE_RECORD, RANGE],
  buildSimMovementsQuery: [VALUE, RANGE],
  buildTaskPageQuery: [PRINCIPAL, [false, true]],
  buildTicketPageQuery: [PRINCIPAL, OPTIONAL],
  buildTransactionLinesQuery: [VALUE],
  buildTransactionPageQuery: [
    PRINCIPAL,
    listObjects({
      range: RANGE,
      direction: OPTIONAL,
      status: OPTIONAL,
      simId: OPTIONAL,
      agentId: OPTIONAL,
      reference: SEARCH,
    }),
  ],
  buildTransfersByReferenceQuery: [VALUE, VALUE_LIST],
  buildTransfersQuery: [VALUE, RANGE],
  buildUnpairedMovementsQuery: [PRINCIPAL.slice(1), ONE_RECORD],
  buildUpdatedAffiliationsQuery: [VALUE, VALUE],
  buildValidatedByTypeQuery: [VALUE, VALUE_LIST],
  buildValidatedTransactionsQuery: [VALUE, RANGE],
  buildVerificationQuery: [ONE_RECORD],
  buildWorkspacesQuery: [],
};

/** The fields that callers sum over a builder's query. */
export const SUMMED_FIELDS = {
  buildEarlierTotalsQuery: FIGURES,
  buildLaterStockLinesQuery: ['amountValue'],
  buildLineGroupQuery: ['amountValue'],
  buildLinesQuery: ['amountValue'],
  buildOpenAffiliationsQuery: FIGURES.map((figure) => `${figure}Value`),
  buildPeriodLinesQuery: ['amountValue'],
};
