import { writeMovement } from '../../../dev/network/movements';
import {
  clearMovementFlag,
  flagMovement,
} from '../../../functions/movements/flagMovement';
import { registerMovement } from '../../../functions/movements/registerMovement';
import { rejectMovement } from '../../../functions/movements/rejectMovement';
import { validateMovement } from '../../../functions/movements/validateMovement';
import { validateMovements } from '../../../functions/movements/validateMovements';
import { withdrawMovement } from '../../../functions/movements/withdrawMovement';
import { createSecondInstance } from '../../support/network';
import { setUpNetwork } from '../../support/networkFixture';
import { countParallelOutcomes, getOutcome } from '../../support/refusals';

const TOP_UP = { type: 'topUp', amount: '500000' };

const network = setUpNetwork();

function runOn(movement, runUseCase, actor, context = network.context) {
  return runUseCase(context, actor, {
    movementId: movement.id,
    reason: 'Miscounted',
  });
}

async function getCashDebt() {
  return (await network.getFigures()).cashDebt;
}

async function listMovementActions() {
  const entries = await network.listRecords('auditEntries', {
    targetType: 'movement',
  });
  return entries.map(({ action }) => action).sort();
}

describe('who may decide', () => {
  test('the creator may not', async () => {
    const movement = await network.addMovement({
      ...TOP_UP,
      by: network.manager,
    });
    expect(
      await getOutcome(runOn(movement, validateMovement, network.manager))
    ).toBe('ownMovement');
  });

  test('an agent may not', async () => {
    const movement = await network.addMovement({
      ...TOP_UP,
      by: network.manager,
    });
    expect(
      await getOutcome(runOn(movement, validateMovement, network.agent))
    ).toBe('forbidden');
  });

  test('a manager may not on their own affiliation', async () => {
    const movement = await network.addMovement({
      ...TOP_UP,
      by: network.manager,
    });
    const promotedAgent = { ...network.agent, role: 'branchManager' };
    expect(
      await getOutcome(runOn(movement, rejectMovement, promotedAgent))
    ).toBe('ownMovement');
  });

  test.each([
    ['another branch', 'manager', { branchId: 'other' }],
    ['another network', 'administrator', { networkId: 'other' }],
  ])('a supervisor of %s may not', async (_name, role, scope) => {
    const movement = await network.addMovement(TOP_UP);
    expect(
      await getOutcome(
        runOn(movement, validateMovement, { ...network[role], ...scope })
      )
    ).toBe('notFound');
  });
});

describe('one decision stands', () => {
  test('of 50 parallel decisions on one movement, one posts', async () => {
    const movement = await network.addMovement(TOP_UP);
    const instances = [network.context, createSecondInstance(network.context)];
    const outcomes = await countParallelOutcomes(50, (index) =>
      runOn(
        movement,
        validateMovement,
        { ...network.manager, userId: `manager${index}` },
        instances[index % 2]
      )
    );
    expect(outcomes).toEqual({ accepted: 1, alreadyValidated: 49 });
    expect(await getCashDebt()).toBe('2500000');
  });

  test('50 parallel validations of different movements on one affiliation all post', async () => {
    const movements = await Promise.all(
      Array.from({ length: 50 }, () => network.addMovement(TOP_UP))
    );
    const outcomes = await countParallelOutcomes(50, (index) =>
      runOn(movements[index], validateMovement, network.manager)
    );
    expect(outcomes).toEqual({ accepted: 50 });
    expect(await getCashDebt()).toBe('27000000');
  });

  test('the second manager is told who decided what', async () => {
    const movement = await network.addValidatedMovement(TOP_UP);
    await expect(
      runOn(movement, rejectMovement, network.administrator)
    ).rejects.toMatchObject({
      details: { status: 'validated', name: 'Alpha Camara' },
    });
  });

  test('a repeated validation succeeds without a second audit entry', async () => {
    const movement = await network.addValidatedMovement(TOP_UP);
    expect(await runOn(movement, validateMovement, network.manager)).toEqual({
      status: 'validated',
    });
    expect(await listMovementActions()).toEqual([
      'movement.create',
      'movement.validate',
    ]);
  });

  test('a rejection posts nothing', async () => {
    await runOn(
      await network.addMovement(TOP_UP),
      rejectMovement,
      network.manager
    );
    expect(await getCashDebt()).toBe('2000000');
  });

  test('a batch gives a result for each movement', async () => {
    const movements = [
      await network.addMovement({ ...TOP_UP, by: network.manager }),
      await network.addMovement(TOP_UP),
    ];
    const { outcomes } = await validateMovements(
      network.context,
      network.manager,
      { movementIds: movements.map(({ id }) => id) }
    );
    expect(outcomes).toMatchObject([
      { refusal: { reason: 'ownMovement' } },
      { refusal: null },
    ]);
  });
});

describe('one request makes one movement', () => {
  test('a twin is rejected, with no audit entry of its own', async () => {
    const original = await network.addMovement({ ...TOP_UP, requestId: 'r1' });
    const twin = await network.addMovement({ ...TOP_UP, requestId: 'r1' });
    expect(await network.getRecord('movements', twin.id)).toMatchObject({
      status: 'rejected',
      duplicateOfId: original.id,
    });
    expect(await listMovementActions()).toEqual(['movement.create']);
  });

  test('twins validated before their triggers run post once', async () => {
    const { context, agent, affiliation, manager } = network;
    const outcomes = await countParallelOutcomes(2, async () =>
      runOn(
        await writeMovement(context, agent, affiliation, {
          ...TOP_UP,
          requestId: 'r1',
        }),
        validateMovement,
        manager
      )
    );
    expect(outcomes).toEqual({ accepted: 1, duplicateMovement: 1 });
    expect(await getCashDebt()).toBe('2500000');
  });

  test('a trigger delivered twice counts once', async () => {
    await registerMovement(network.context, await network.addMovement(TOP_UP));
    expect(await network.listRecords('affiliations')).toMatchObject([
      { pendingCount: 1 },
    ]);
  });
});

describe('withdrawing', () => {
  test('ends the creator’s movement as rejected, with the reason', async () => {
    await runOn(
      await network.addMovement(TOP_UP),
      withdrawMovement,
      network.agent
    );
    expect(await network.listRecords('movements')).toMatchObject([
      { status: 'rejected', rejectReason: 'Miscounted' },
    ]);
  });

  test('is refused to anyone else', async () => {
    expect(
      await getOutcome(
        runOn(
          await network.addMovement(TOP_UP),
          withdrawMovement,
          network.manager
        )
      )
    ).toBe('forbidden');
  });

  test('is refused once the movement is validated', async () => {
    const movement = await network.addValidatedMovement(TOP_UP);
    expect(
      await getOutcome(runOn(movement, withdrawMovement, network.agent))
    ).toBe('alreadyValidated');
  });
});

describe('flagging', () => {
  let movement;

  beforeEach(async () => {
    movement = await network.addValidatedMovement({
      type: 'collection',
      amount: '1000',
      by: network.manager,
    });
    await runOn(movement, flagMovement, network.agent);
  });

  test('leaves the status alone', async () => {
    expect(await network.listRecords('movements')).toMatchObject([
      { status: 'validated', flag: { reason: 'Miscounted' } },
    ]);
  });

  test('is refused to a colleague', async () => {
    expect(
      await getOutcome(
        runOn(movement, flagMovement, { ...network.agent, userId: 'colleague' })
      )
    ).toBe('forbidden');
  });

  test('is cleared by a manager', async () => {
    await runOn(movement, clearMovementFlag, network.manager);
    expect(await network.listRecords('movements')).toMatchObject([
      { flagged: false, flag: null },
    ]);
  });

  test('is not cleared by the agent', async () => {
    expect(
      await getOutcome(runOn(movement, clearMovementFlag, network.agent))
    ).toBe('forbidden');
  });
});
