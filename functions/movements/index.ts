import { onDocumentCreated } from 'firebase-functions/firestore';
import { decodeRecord } from '../../domain/records/decodeRecord';
import { defineGroupCallable, defineSessionCallable } from '../callables';
import { runtimeContext } from '../runtimeContext';
import { clearMovementFlag, flagMovement } from './flagMovement';
import { registerMovement } from './registerMovement';
import * as rejection from './rejectMovement';
import * as validation from './validateMovement';
import { validateMovements } from './validateMovements';
import { withdrawMovement } from './withdrawMovement';

export const validateMovement = defineSessionCallable(
  'validateMovement',
  validation.validateMovement
);

export const rejectMovement = defineSessionCallable(
  'rejectMovement',
  rejection.rejectMovement
);

export const movements = defineGroupCallable('movements', {
  validateMovements,
  withdrawMovement,
  flagMovement,
  clearMovementFlag,
});

export const onMovementCreated = onDocumentCreated(
  { document: 'movements/{movementId}', retry: true },
  ({ data }) => data && registerMovement(runtimeContext, decodeRecord(data))
);
