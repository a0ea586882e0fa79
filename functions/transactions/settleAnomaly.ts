import { hasRemainder } from '../../domain/administration/remainder';
import type { TransactionAuditAction } from '../../domain/api/transactions';
import type {
  Actor,
  OperatorTransaction,
  Resolution,
} from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { canSettle } from '../../domain/transactions/reconciliation';
import { assertSupervisor, requireInScope } from '../access';
import { carryOverRemainder } from '../administration/affiliations/carryOverRemainder';
import { writeAuditEntry } from '../audit';
import type { ServerContext } from '../context';
import { runLedgerTransaction, type Ledger } from '../ledger/Ledger';
import { buildOperatorActor } from '../operator/operatorActor';
import { requireRecord } from '../services/database';

export type AnomalyKind = 'unmatchedTransfer' | 'conflictingRow';

export function assertOpenAnomaly(
  record: OperatorTransaction,
  kind: AnomalyKind
): void {
  const isConflict = record.anomalyReason === 'conflictingRow';
  if (
    record.status !== 'anomaly' ||
    isConflict !== (kind === 'conflictingRow')
  ) {
    throw new Refusal(
      'alreadySettled',
      `Transaction ${record.id} is not an open ${kind} anomaly`
    );
  }
}

/** Checks the actor's rights, then runs `update` on the current transaction record. */
export async function runSettlement(
  context: ServerContext,
  actor: Actor,
  transactionId: string,
  update: (ledger: Ledger, record: OperatorTransaction) => Promise<void>
): Promise<void> {
  assertSupervisor(actor);
  const reference = context.database.getReference(
    'transactions',
    transactionId
  );
  const record = requireInScope(actor, await reference.get());
  if (!canSettle(actor, record)) {
    throw new Refusal(
      'forbidden',
      `User ${actor.userId} is the agent of transaction ${record.id}`
    );
  }
  const { affiliationId } = record;
  const leavesRemainder = await runLedgerTransaction(
    context,
    affiliationId,
    async (ledger) => {
      await update(
        ledger,
        requireRecord(await ledger.transaction.get(reference))
      );
      return hasRemainder(ledger.affiliation);
    }
  );
  if (leavesRemainder) {
    await carryOverRemainder(context, buildOperatorActor(actor.networkId), {
      affiliationId,
    });
  }
}

interface Settlement {
  transactionId: string;
  kind: AnomalyKind;
  resolution: Resolution;
  action: TransactionAuditAction;
  reason?: string;
  /** Posts what the resolution implies, and writes the transaction. */
  apply(ledger: Ledger, record: OperatorTransaction): void | Promise<void>;
}

/** Settles one anomaly. Repeating the same resolution changes nothing. */
export function settleAnomaly(
  context: ServerContext,
  actor: Actor,
  { transactionId, kind, resolution, action, reason, apply }: Settlement
): Promise<void> {
  return runSettlement(
    context,
    actor,
    transactionId,
    async (ledger, record) => {
      if (record.resolution === resolution) {
        return;
      }
      assertOpenAnomaly(record, kind);
      await apply(ledger, { ...record, resolution, anomalyReason: null });
      writeAuditEntry(context, ledger.transaction, {
        actor,
        action,
        target: record,
        details: {
          reference: record.reference,
          amount: record.amount,
          reason: reason ?? null,
        },
      });
    }
  );
}
