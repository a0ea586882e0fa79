import { addDoc, collection, serverTimestamp } from 'firebase/firestore/lite';
import { buildMovementDocument } from '../../dev/network/movements';
import {
  EMPTY_MOVEMENT_FORM,
  parseMovementForm,
} from '../../domain/movements/movementForm';
import { canUseType } from '../../domain/movements/movementRights';
import { MOVEMENT_TYPES } from '../../domain/records';
import { createRulesEnvironment, isAllowed, SCOPE } from './rulesEnvironment';

const AFFILIATION = {
  ...SCOPE,
  id: 'affiliation1',
  userId: 'agent',
  userName: 'Mariama Diallo',
  posName: 'Madina Marché',
  operatorName: 'Orange Money',
  closed: false,
  sims: {
    sim1: { id: 'sim1', msisdnMasked: '••• •• 00 02', closed: false },
    closedSim: { id: 'closedSim', msisdnMasked: '••• •• 00 02', closed: true },
  },
};
const ORIGINAL = {
  affiliationId: AFFILIATION.id,
  amount: '500000',
  status: 'validated',
  reversesId: null,
};
const TYPE_FIELDS = {
  periodCommission: { commissionMonth: '2025-03' },
  adjustment: {
    adjustment: { figure: 'uvStock', direction: 'decrease' },
    note: 'Loss',
  },
  reversal: { reversesId: 'original', note: 'Extra zero' },
};

let rules;

beforeAll(async () => {
  rules = await createRulesEnvironment();
  await rules.seed('affiliations/affiliation1', AFFILIATION);
  await rules.seed('affiliations/closed', { ...AFFILIATION, closed: true });
  await rules.seed('movements/original', ORIGINAL);
  await rules.seed('movements/pending', { ...ORIGINAL, status: 'pending' });
  await rules.seed('movements/reversed', {
    ...ORIGINAL,
    reversedById: 'other',
  });
  await rules.seed('movements/elsewhere', {
    ...ORIGINAL,
    affiliationId: 'affiliation2',
  });
});

function buildDocument({ actor }, { type = 'topUp', ...changes }) {
  return {
    ...buildMovementDocument(actor, AFFILIATION, {
      type,
      amount: '500000',
      ...TYPE_FIELDS[type],
    }),
    ...changes,
  };
}

function createMovement(caller, changes = {}) {
  return addDoc(collection(caller.firestore, 'movements'), {
    createdAt: serverTimestamp(),
    ...buildDocument(caller, changes),
  });
}

function isAcceptedByForm(document) {
  const fields = Object.entries({
    ...document,
    agentId: document.fromAgentId,
  }).filter(([, value]) => value !== null);
  return (
    parseMovementForm(
      { ...EMPTY_MOVEMENT_FORM, ...Object.fromEntries(fields) },
      'r1'
    ) !== null
  );
}

test('the agent and their supervisors create a movement on the affiliation', async () => {
  expect(await rules.listAllowedCallers(createMovement)).toEqual([
    'agent',
    'manager',
    'administrator',
  ]);
});

describe('the rules and the domain agree', () => {
  test.each(
    MOVEMENT_TYPES.flatMap((type) => [
      ['agent', type],
      ['manager', type],
    ])
  )('on whether the %s records a %s', async (name, type) => {
    const caller = rules.callers[name];
    expect(await isAllowed(createMovement(caller, { type }))).toBe(
      canUseType(caller.actor, type)
    );
  });

  test.each([
    ['an amount of 1', { amount: '1' }, true],
    ['an amount of 1,000,000,000', { amount: '1000000000' }, true],
    ['an amount of 1,000,000,001', { amount: '1000000001' }, false],
    ['an amount of 0', { amount: '0' }, false],
    ['a negative amount', { amount: '-5' }, false],
    ['a fraction', { amount: '500.5' }, false],
    ['an exponent', { amount: '1e6' }, false],
    ['a note of 1,000 characters', { note: 'é'.repeat(1_000) }, true],
    ['a note of 1,001 characters', { note: 'é'.repeat(1_001) }, false],
    [
      'a reference of 120 characters',
      { operatorReference: 'X'.repeat(120) },
      true,
    ],
    [
      'a reference of 121 characters',
      { operatorReference: 'X'.repeat(121) },
      false,
    ],
    ['a top-up with no SIM', { simId: null, msisdnMasked: null }, false],
    [
      'a collection with no source agent',
      { type: 'collection', fromAgentId: null },
      false,
    ],
    ['an adjustment with no reason', { type: 'adjustment', note: null }, false],
    [
      'a stock adjustment with no SIM',
      { type: 'adjustment', simId: null, msisdnMasked: null },
      false,
    ],
    ['a reversal with a blank reason', { type: 'reversal', note: '  ' }, false],
    [
      'a period commission for month 13',
      { type: 'periodCommission', commissionMonth: '2025-13' },
      false,
    ],
  ])('on %s', async (_name, changes, expected) => {
    const { manager } = rules.callers;
    expect({
      rules: await isAllowed(createMovement(manager, changes)),
      form: isAcceptedByForm(buildDocument(manager, changes)),
    }).toEqual({ rules: expected, form: expected });
  });
});

test.each([
  ['as validated', { status: 'validated' }],
  ['with a validator', { validatedBy: 'manager' }],
  ['as someone else', { createdBy: 'manager' }],
  ['under another name', { createdByName: 'Alpha Camara' }],
  ['from another device', { deviceId: 'device2' }],
  ['with its own time', { createdAt: new Date(0) }],
  ['without its creator among the parties', { partyIds: [] }],
  ['with another agent’s name', { agentName: 'Fanta Keïta' }],
  ['in another branch', { branchId: 'branch2' }],
  ['with another affiliation’s SIM', { simId: 'sim2' }],
  ['with a closed SIM', { simId: 'closedSim' }],
  ['on a closed affiliation', { affiliationId: 'closed' }],
  ['on a missing affiliation', { affiliationId: 'missing' }],
  ['with a numeric amount', { amount: 500000 }],
  [
    'with a field that the server writes',
    { sourceTransfer: { id: 't1', at: new Date(0) } },
  ],
  ['with another type’s field', TYPE_FIELDS.periodCommission],
  [
    'collected from another agent',
    { type: 'collection', fromAgentId: 'colleague' },
  ],
  ['reversing another amount', { type: 'reversal', amount: '1' }],
  ['reversing a pending movement', { type: 'reversal', reversesId: 'pending' }],
  [
    'reversing a reversed movement',
    { type: 'reversal', reversesId: 'reversed' },
  ],
  [
    'reversing another affiliation’s movement',
    { type: 'reversal', reversesId: 'elsewhere' },
  ],
])('a movement written %s is denied', async (_name, changes) => {
  expect(await isAllowed(createMovement(rules.callers.agent, changes))).toBe(
    false
  );
});
