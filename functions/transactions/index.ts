import { defineGroupCallable } from '../callables';
import { linkTransfers } from './linkTransfers';
import { recordTransferMovement } from './recordTransferMovement';
import { acceptConflictingRow, discardConflictingRow } from './settleConflict';
import { dismissTransfer, markOwnTransfer } from './settleTransfer';

export const anomalies = defineGroupCallable('anomalies', {
  linkTransfers,
  recordTransferMovement,
  markOwnTransfer,
  dismissTransfer,
  acceptConflictingRow,
  discardConflictingRow,
});
