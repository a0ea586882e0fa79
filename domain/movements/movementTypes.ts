import {
  MOVEMENT_TYPES,
  type Direction,
  type Figure,
  type MovementInput,
  type MovementType,
} from '../records';

type FigureSigns = Partial<Record<Figure, 1n | -1n>>;

export type MovementField =
  | 'simId'
  | 'fromAgentId'
  | 'note'
  | 'commissionMonth'
  | 'adjustment'
  | 'reversesId';

export interface MovementTypeDefinition {
  /** The figures that the amount is added to or subtracted from. */
  signs: FigureSigns;
  requiredFields: readonly MovementField[];
  supervisorOnly?: true;
  /** Cash that the agent pays to the network. */
  isPayment?: true;
  /** The direction of the operator transfer that it pairs with. */
  transferDirection?: Direction;
}

export const MOVEMENT_DEFINITIONS: Record<
  MovementType,
  MovementTypeDefinition
> = {
  topUp: {
    signs: { uvStock: 1n, cashDebt: 1n },
    requiredFields: ['simId'],
    transferDirection: 'receive',
  },
  cashHandover: {
    signs: { cashDebt: -1n },
    requiredFields: [],
    isPayment: true,
  },
  collection: {
    signs: { cashDebt: -1n },
    requiredFields: ['fromAgentId'],
    isPayment: true,
  },
  uvReturn: {
    signs: { uvStock: -1n, cashDebt: -1n },
    requiredFields: ['simId'],
    transferDirection: 'send',
  },
  cashAdvance: { signs: { cashDebt: 1n }, requiredFields: [] },
  savingsPayout: { signs: { savings: -1n }, requiredFields: [] },
  periodCommission: {
    signs: {},
    requiredFields: ['simId', 'commissionMonth'],
    supervisorOnly: true,
  },
  adjustment: {
    signs: {},
    requiredFields: ['adjustment', 'note'],
    supervisorOnly: true,
  },
  reversal: { signs: {}, requiredFields: ['reversesId', 'note'] },
};

export const PAYMENT_TYPES = MOVEMENT_TYPES.filter(
  (type) => MOVEMENT_DEFINITIONS[type].isPayment
);

type MovementShape = Pick<MovementInput, 'type' | 'adjustment'>;

export function getFigureSigns(movement: MovementShape): FigureSigns {
  if (movement.adjustment === null) {
    return MOVEMENT_DEFINITIONS[movement.type].signs;
  }
  const { figure, direction } = movement.adjustment;
  return { [figure]: direction === 'increase' ? 1n : -1n };
}

export function requiresField(
  movement: MovementShape,
  field: MovementField
): boolean {
  if (field === 'simId' && movement.adjustment?.figure === 'uvStock') {
    return true;
  }
  return MOVEMENT_DEFINITIONS[movement.type].requiredFields.includes(field);
}
