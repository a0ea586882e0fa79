// Like a supervisor, these operations choose from the stored list of anomalies.
import { linkTransfers } from '../../../functions/transactions/linkTransfers';
import { recordTransferMovement } from '../../../functions/transactions/recordTransferMovement';
import {
  acceptConflictingRow,
  discardConflictingRow,
} from '../../../functions/transactions/settleConflict';
import {
  dismissTransfer,
  markOwnTransfer,
} from '../../../functions/transactions/settleTransfer';
import { getVersionKey } from '../model/RowModel';

const SETTLEMENTS = {
  accepted: { settle: acceptConflictingRow, action: 'transaction.accept' },
  discarded: { settle: discardConflictingRow, action: 'transaction.discard' },
  ownTransfer: { settle: markOwnTransfer, action: 'transaction.markOwn' },
  dismissed: { settle: dismissTransfer, action: 'transaction.dismiss' },
};

/** Sorts by content, since document ids differ between runs of one seed. */
async function listAnomalies({ network }, { affiliation }, anomalyReason) {
  const anomalies = await network.listRecords('transactions', {
    affiliationId: affiliation.id,
    anomalyReason,
  });
  const getSortKey = (row) =>
    `${row.reference} ${row.amount} ${row.operatorStatus} ${row.direction}`;
  return anomalies.sort((left, right) =>
    getSortKey(left).localeCompare(getSortKey(right))
  );
}

function listUnmatchedTransfers(scenario, subject) {
  const reason = scenario.random.pickKey({
    unmatchedSupply: 3,
    unmatchedReturn: 1,
  });
  return listAnomalies(scenario, subject, reason);
}

function planSettlement(scenario, anomalies, resolution) {
  const anomaly = scenario.random.pickItem(anomalies);
  if (anomaly === undefined) {
    return undefined;
  }
  const { settle, action } = SETTLEMENTS[resolution];
  const actor = scenario.random.pickItem(scenario.supervisors);
  const call = {
    refusalReasons: ['alreadySettled'],
    callUseCase: (context) =>
      settle(context, actor, {
        transactionId: anomaly.id,
        reason: 'Hors réseau',
      }),
    updateModel({ model }) {
      const hasEffect = model.rows.settleAnomaly(anomaly, resolution);
      if (hasEffect) {
        scenario.expectAuditEntry(action, anomaly.id, actor);
      }
      return hasEffect;
    },
  };
  return {
    description: `settle ${getVersionKey(anomaly)} as ${resolution}`,
    calls: [call],
  };
}

export async function planConflictSettlement(scenario, subject) {
  const conflicts = await listAnomalies(scenario, subject, 'conflictingRow');
  return planSettlement(
    scenario,
    conflicts,
    scenario.random.pickKey({ accepted: 2, discarded: 1 })
  );
}

export async function planTransferSettlement(scenario, subject) {
  const transfers = await listUnmatchedTransfers(scenario, subject);
  return planSettlement(
    scenario,
    transfers,
    scenario.random.pickItem(['ownTransfer', 'dismissed'])
  );
}

export async function planRecordedMovement(scenario, subject) {
  const { random, supervisors } = scenario;
  const transfer = random.pickItem(
    await listUnmatchedTransfers(scenario, subject)
  );
  if (transfer === undefined) {
    return undefined;
  }
  const creator = random.pickItem(supervisors);
  const input = {
    transactionId: transfer.id,
    requestId: scenario.createId('request'),
  };
  const movement = {
    requestId: input.requestId,
    type: transfer.direction === 'receive' ? 'topUp' : 'uvReturn',
    amount: transfer.amount,
    simId: transfer.simId,
    createdBy: creator.userId,
    sourceTransfer: transfer,
  };
  const call = {
    refusalReasons: ['alreadySettled'],
    // The model learns the movement's id from the reply.
    needsReply: true,
    async callUseCase(context) {
      movement.id = (
        await recordTransferMovement(context, creator, input)
      ).movementId;
    },
    updateModel({ model, writtenMovements }) {
      if (!model.movements.byRequestId.has(movement.requestId)) {
        model.movements.registerMovement(movement);
        writtenMovements.push({ movement, creator });
        scenario.expectAuditEntry(
          'transaction.recordMovement',
          transfer.id,
          creator,
          movement.id
        );
      }
    },
  };
  return {
    description: `record a movement for ${getVersionKey(transfer)}`,
    calls: [call],
  };
}

/** Lists the sets of one or two `records` that have the SIM and total of `target`. */
function listBalancedSets(records, target) {
  const candidates = records.filter(({ simId }) => simId === target.simId);
  return candidates
    .flatMap((first, index) => [
      [first],
      ...candidates.slice(index + 1).map((second) => [first, second]),
    ])
    .filter(
      (set) =>
        set.reduce((total, { amount }) => total + Number(amount), 0) ===
        Number(target.amount)
    );
}

async function pickLink(scenario, subject) {
  const { random, network } = scenario;
  const transfers = await listUnmatchedTransfers(scenario, subject);
  const transfer = random.pickItem(transfers);
  if (transfer === undefined) {
    return undefined;
  }
  const movements = await network.listRecords('movements', {
    simId: transfer.simId,
    type: transfer.direction === 'receive' ? 'topUp' : 'uvReturn',
    unpaired: true,
  });
  movements.sort(
    (left, right) =>
      left.createdAt - right.createdAt ||
      left.requestId.localeCompare(right.requestId)
  );
  const movement = random.pickItem(movements);
  return (
    movement &&
    random.pickItem([
      ...listBalancedSets(movements, transfer).map((set) => ({
        transfers: [transfer],
        movements: set,
      })),
      ...listBalancedSets(transfers, movement).map((set) => ({
        transfers: set,
        movements: [movement],
      })),
    ])
  );
}

export async function planLink(scenario, subject) {
  const link = await pickLink(scenario, subject);
  if (link === undefined) {
    return undefined;
  }
  const actor = scenario.random.pickItem(scenario.supervisors);
  const transactionIds = link.transfers.map(({ id }) => id).sort();
  const movementIds = link.movements.map(({ id }) => id).sort();
  const call = {
    refusalReasons: ['alreadySettled', 'movementNotLinkable'],
    callUseCase: (context) =>
      linkTransfers(context, actor, { transactionIds, movementIds }),
    updateModel() {
      for (const id of transactionIds) {
        scenario.expectAuditEntry(
          'transaction.link',
          id,
          actor,
          movementIds.join()
        );
      }
    },
  };
  return {
    description: `link ${link.transfers.map(getVersionKey)} to ${movementIds}`,
    calls: [call],
  };
}
