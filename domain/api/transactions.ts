import * as v from 'valibot';
import {
  MAX_IMPORT_CALL_ROW_COUNT,
  MAX_IMPORT_FILE_ROW_COUNT,
} from '../limits';
import type { RowCounts, RowOutcome } from '../records';
import { idSchema, nameSchema, reasonSchema } from '../schemas';
import {
  operatorAccountSchema,
  operatorRowSchema,
} from '../transactions/rowSchema';

const MAX_LINK_SIZE = 30;

/** Checks the length first, so that an oversized call is refused without parsing it. */
function createBatchSchema<Item extends v.GenericSchema>(
  itemSchema: Item
): v.GenericSchema<v.InferInput<Item>[], v.InferOutput<Item>[]> {
  return v.pipe(
    v.custom<v.InferInput<Item>[]>(Array.isArray, 'required'),
    v.maxLength(MAX_IMPORT_CALL_ROW_COUNT, 'tooManyRowsInCall'),
    v.array(itemSchema)
  );
}

const linkedIdsSchema = v.pipe(
  v.array(idSchema),
  v.nonEmpty('required'),
  v.maxLength(MAX_LINK_SIZE),
  v.transform((ids) => [...new Set(ids)].sort())
);

export const feedRequestSchema = v.object({
  rows: createBatchSchema(operatorRowSchema),
  accounts: v.optional(createBatchSchema(operatorAccountSchema), []),
});

export const importSchemas = {
  matchAccounts: v.object({ accounts: createBatchSchema(nameSchema) }),
  startImport: v.object({
    requestId: idSchema,
    fileName: nameSchema,
    rowCount: v.pipe(
      v.number(),
      v.integer(),
      v.minValue(0),
      v.maxValue(MAX_IMPORT_FILE_ROW_COUNT, 'tooManyRowsInFile')
    ),
  }),
  importRows: v.object({
    importId: idSchema,
    batchIndex: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(999)),
    rows: createBatchSchema(operatorRowSchema),
  }),
  completeImport: v.object({
    importId: idSchema,
    accounts: createBatchSchema(operatorAccountSchema),
    /** True when another call will bring more accounts. */
    hasMore: v.optional(v.boolean(), false),
  }),
  getFeedKey: v.object({}),
  issueFeedKey: v.object({}),
  revokeFeedKey: v.object({}),
};

const transactionSchema = v.object({ transactionId: idSchema });

export const anomalySchemas = {
  linkTransfers: v.object({
    transactionIds: linkedIdsSchema,
    movementIds: linkedIdsSchema,
  }),
  recordTransferMovement: v.object({
    transactionId: idSchema,
    requestId: idSchema,
  }),
  markOwnTransfer: transactionSchema,
  dismissTransfer: v.object({ transactionId: idSchema, reason: reasonSchema }),
  acceptConflictingRow: transactionSchema,
  discardConflictingRow: transactionSchema,
};

export interface AccountHolding {
  /** Normalised. */
  account: string;
  simId: string;
  msisdnMasked: string;
  agentName: string;
  startsAt: string;
  endsAt: string | null;
}

export interface BatchResult {
  counts: RowCounts;
  /** One for each row sent, in the same order. */
  outcomes: RowOutcome[];
}

export interface TransactionResults {
  matchAccounts: { holdings: AccountHolding[] };
  startImport: { importId: string };
  importRows: BatchResult;
  completeImport: void;
  getFeedKey: { keySuffix: string; issuedAt: string } | null;
  issueFeedKey: { key: string };
  revokeFeedKey: void;
  linkTransfers: void;
  recordTransferMovement: { movementId: string };
  markOwnTransfer: void;
  dismissTransfer: void;
  acceptConflictingRow: void;
  discardConflictingRow: void;
}

export type TransactionRefusalReason =
  | 'importIncomplete'
  | 'alreadySettled'
  | 'linkNotBalanced'
  | 'movementNotLinkable'
  | 'transferAlreadyPosted';

export type TransactionAuditAction =
  | 'import.start'
  | 'import.complete'
  | 'feedKey.issue'
  | 'feedKey.revoke'
  | 'transaction.link'
  | 'transaction.recordMovement'
  | 'transaction.markOwn'
  | 'transaction.dismiss'
  | 'transaction.accept'
  | 'transaction.discard';
