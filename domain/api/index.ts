// The contract between clients and Cloud Functions.
import type * as v from 'valibot';
import {
  administrationSchemas,
  type AdministrationAuditAction,
  type AdministrationRefusalReason,
  type AdministrationResults,
} from './administration';
import {
  fieldSchemas,
  type FieldAuditAction,
  type FieldRefusalReason,
  type FieldResults,
} from './field';
import {
  decisionSchemas,
  movementSchemas,
  type MovementAuditAction,
  type MovementRefusalReason,
  type MovementResults,
} from './movements';
import {
  reportSchemas,
  type ReportAuditAction,
  type ReportResults,
} from './reports';
import {
  accountSchemas,
  signInSchemas,
  type SignInAuditAction,
  type SignInRefusalReason,
  type SignInResults,
} from './signIn';
import {
  anomalySchemas,
  importSchemas,
  type TransactionAuditAction,
  type TransactionRefusalReason,
  type TransactionResults,
} from './transactions';

/**
 * Each group is one callable that takes `{operation, input}`, so that its
 * operations share warm instances. Any other operation is its own callable.
 */
export const OPERATION_GROUPS = {
  account: accountSchemas,
  administration: administrationSchemas,
  anomalies: anomalySchemas,
  field: fieldSchemas,
  imports: importSchemas,
  movements: movementSchemas,
  reports: reportSchemas,
};

export const OPERATION_SCHEMAS = {
  ...signInSchemas,
  ...decisionSchemas,
  ...accountSchemas,
  ...administrationSchemas,
  ...anomalySchemas,
  ...fieldSchemas,
  ...importSchemas,
  ...movementSchemas,
  ...reportSchemas,
};

interface Results
  extends
    SignInResults,
    MovementResults,
    AdministrationResults,
    TransactionResults,
    ReportResults,
    FieldResults {}

export type RefusalReason =
  | 'invalidInput'
  | 'sessionEnded'
  | 'forbidden'
  | 'notFound'
  | 'tryLater'
  | 'unreachable'
  | 'outcomeUnknown'
  | 'unexpected'
  | SignInRefusalReason
  | MovementRefusalReason
  | AdministrationRefusalReason
  | TransactionRefusalReason
  | FieldRefusalReason;

/** `targetType.verb` */
export type AuditAction =
  | SignInAuditAction
  | MovementAuditAction
  | AdministrationAuditAction
  | TransactionAuditAction
  | ReportAuditAction
  | FieldAuditAction;

type Schemas = typeof OPERATION_SCHEMAS;
export type Operation = keyof Schemas;
export type OperationGroup = keyof typeof OPERATION_GROUPS;
export type GroupOperation<Group extends OperationGroup> =
  keyof (typeof OPERATION_GROUPS)[Group] & Operation;

/** What a client sends. */
export type Payload<Name extends Operation> = v.InferInput<Schemas[Name]>;
/** What the use case receives, once the payload is parsed. */
export type Input<Name extends Operation> = v.InferOutput<Schemas[Name]>;
export type Result<Name extends Operation> = Results[Name];

export interface CallableRequest {
  functionName: string;
  data: unknown;
}

export function buildCallableRequest<Name extends Operation>(
  operation: Name,
  input: Payload<Name>
): CallableRequest {
  const group = Object.entries(OPERATION_GROUPS).find(
    ([, schemas]) => operation in schemas
  );
  return group === undefined
    ? { functionName: operation, data: input }
    : { functionName: group[0], data: { operation, input } };
}
