import * as v from 'valibot';
import { MAX_NAME_LENGTH } from '../limits';
import type { Adjustment, MovementInput, MovementType } from '../records';
import {
  idSchema,
  monthSchema,
  movementAmountSchema,
  noteSchema,
  reasonSchema,
} from '../schemas';
import { requiresField, MOVEMENT_DEFINITIONS } from './movementTypes';

/** The form as typed. Fields that its type does not use are ignored. */
export interface MovementFormValues {
  type: MovementType;
  amount: string;
  affiliationId: string;
  agentId: string;
  simId: string;
  note: string;
  operatorReference: string;
  commissionMonth: string;
  adjustment: Adjustment;
  reversesId: string;
}

export const EMPTY_MOVEMENT_FORM: MovementFormValues = {
  type: 'topUp',
  amount: '',
  affiliationId: '',
  agentId: '',
  simId: '',
  note: '',
  operatorReference: '',
  commissionMonth: '',
  adjustment: { figure: 'cashDebt', direction: 'decrease' },
  reversesId: '',
};

const ignoredFieldSchema = v.pipe(
  v.string(),
  v.transform(() => '')
);

const referenceSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toUpperCase(),
  v.maxLength(MAX_NAME_LENGTH, 'nameTooLong')
);

export function getFormShape(
  values: MovementFormValues
): Pick<MovementInput, 'type' | 'adjustment'> {
  const { requiredFields } = MOVEMENT_DEFINITIONS[values.type];
  return {
    type: values.type,
    adjustment: requiredFields.includes('adjustment')
      ? values.adjustment
      : null,
  };
}

type TextFields = Omit<MovementFormValues, 'type' | 'adjustment'>;

export function buildMovementFormSchema(
  values: MovementFormValues
): v.GenericSchema<TextFields> {
  const shape = getFormShape(values);
  return v.object({
    amount: movementAmountSchema,
    affiliationId: v.pipe(v.string(), v.nonEmpty('affiliationRequired')),
    agentId: requiresField(shape, 'fromAgentId')
      ? v.pipe(v.string(), v.nonEmpty('sourceAgentRequired'))
      : ignoredFieldSchema,
    simId: requiresField(shape, 'simId')
      ? v.pipe(v.string(), v.nonEmpty('simRequired'))
      : ignoredFieldSchema,
    note: requiresField(shape, 'note') ? reasonSchema : noteSchema,
    operatorReference: MOVEMENT_DEFINITIONS[shape.type].transferDirection
      ? referenceSchema
      : ignoredFieldSchema,
    commissionMonth: requiresField(shape, 'commissionMonth')
      ? monthSchema
      : ignoredFieldSchema,
    reversesId: requiresField(shape, 'reversesId')
      ? idSchema
      : ignoredFieldSchema,
  });
}

/** Returns the movement that the form describes, or null while it is invalid. */
export function parseMovementForm(
  values: MovementFormValues,
  requestId: string
): MovementInput | null {
  const result = v.safeParse(buildMovementFormSchema(values), values);
  if (!result.success) {
    return null;
  }
  const fields = result.output;
  return {
    ...getFormShape(values),
    requestId,
    amount: fields.amount,
    simId: fields.simId || null,
    fromAgentId: fields.agentId || null,
    note: fields.note || null,
    operatorReference: fields.operatorReference || null,
    commissionMonth: fields.commissionMonth || null,
    reversesId: fields.reversesId || null,
  };
}
