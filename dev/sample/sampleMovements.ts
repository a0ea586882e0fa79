import { addMonths, getMonth } from '../../domain/calendar';
import type { Actor, Movement } from '../../domain/records';
import { rejectMovement } from '../../functions/movements/rejectMovement';
import { validateMovement } from '../../functions/movements/validateMovement';
import { recordMovement, type MovementOptions } from '../network/movements';
import { withClock, type EmulatorContext } from '../stack/emulatorContext';
import { addMinutes, SAMPLE_TIMEZONE } from './activityPlan';
import type { SampleBalance, SampleNetwork } from './sampleMembers';

const VALIDATION_DELAY_MINUTES = 12;
const DAY_MINUTES = 24 * 60;

interface SampleMovement extends MovementOptions {
  at: Date;
  /** A manager's movement is validated by the administrator. */
  isByManager?: boolean;
}

async function postSampleMovement(
  context: EmulatorContext,
  { affiliation, agent, manager }: SampleBalance,
  administrator: Actor,
  { at, isByManager = false, ...options }: SampleMovement
): Promise<Movement> {
  const [creator, validator] = isByManager
    ? [manager, administrator]
    : [agent, manager];
  const movement = await recordMovement(
    withClock(context, at),
    creator,
    affiliation,
    options
  );
  await validateMovement(
    withClock(context, addMinutes(at, VALIDATION_DELAY_MINUTES)),
    validator,
    {
      movementId: movement.id,
    }
  );
  return movement;
}

function listDailyMovements({ sims }: SampleBalance): SampleMovement[] {
  return sims.flatMap((sim) =>
    sim.events.flatMap(({ type, at, amount }, index): SampleMovement[] => {
      if (type === 'supply' || type === 'return') {
        return [
          {
            type: type === 'supply' ? 'topUp' : 'uvReturn',
            simId: sim.id,
            amount: String(amount),
            at: addMinutes(at, -3),
          },
        ];
      }
      const isByManager = index % 3 === 0;
      return type === 'payment'
        ? [
            {
              type: isByManager ? 'collection' : 'cashHandover',
              amount: String(amount),
              at,
              isByManager,
            },
          ]
        : [];
    })
  );
}

function listOccasionalMovements(
  { affiliation }: SampleBalance,
  now: Date
): SampleMovement[] {
  const getDaysAgo = (dayCount: number): Date =>
    addMinutes(now, -dayCount * DAY_MINUTES);
  if (affiliation.operatorName === 'MTN MoMo') {
    const commissionMonth = addMonths(getMonth(now, SAMPLE_TIMEZONE), -1);
    return [
      {
        type: 'periodCommission',
        amount: '86500',
        commissionMonth,
        at: addMinutes(now, -180),
        isByManager: true,
      },
    ];
  }
  return [
    {
      type: 'cashAdvance',
      amount: '750000',
      note: 'Fonds de caisse',
      at: getDaysAgo(20),
    },
    {
      type: 'savingsPayout',
      amount: '25000',
      note: 'Frais de scolarité',
      at: getDaysAgo(12),
    },
  ];
}

async function addCorrections(
  context: EmulatorContext,
  balance: SampleBalance,
  administrator: Actor
): Promise<void> {
  const at = addMinutes(context.getNow(), -150);
  const post = (movement: SampleMovement): Promise<Movement> =>
    postSampleMovement(context, balance, administrator, movement);
  const { id, amount } = await post({
    type: 'cashHandover',
    amount: '3000000',
    at,
  });
  await post({
    type: 'reversal',
    amount,
    reversesId: id,
    note: 'Un zéro de trop',
    at: addMinutes(at, 20),
  });
  await post({
    type: 'cashHandover',
    amount: '300000',
    at: addMinutes(at, 35),
  });
  await post({
    type: 'adjustment',
    amount: '20000',
    adjustment: { figure: 'cashDebt', direction: 'decrease' },
    note: 'Faux billet passé en perte',
    at: addMinutes(at, 50),
    isByManager: true,
  });
}

export async function addSampleMovements(
  context: EmulatorContext,
  { balances, administrator }: SampleNetwork
): Promise<void> {
  const now = context.getNow();
  await Promise.all(
    balances.map(async (balance) => {
      const movements = [
        ...listDailyMovements(balance),
        ...listOccasionalMovements(balance, now),
      ];
      for (const movement of movements.sort(
        (left, right) => left.at.getTime() - right.at.getTime()
      )) {
        await postSampleMovement(context, balance, administrator, movement);
      }
    })
  );

  const [first, , second, third] = balances;
  if (first === undefined || second === undefined || third === undefined) {
    throw new Error(
      `The sample needs at least 4 affiliations, got ${balances.length}`
    );
  }
  const recordRecently = (
    minutesAgo: number,
    creator: Actor,
    balance: SampleBalance,
    options: MovementOptions
  ): Promise<Movement> =>
    recordMovement(
      withClock(context, addMinutes(now, -minutesAgo)),
      creator,
      balance.affiliation,
      options
    );

  await addCorrections(context, third, administrator);
  const miscounted = await recordRecently(90, second.agent, second, {
    type: 'cashHandover',
    amount: '1500000',
  });
  await rejectMovement(
    withClock(context, addMinutes(now, -80)),
    second.manager,
    {
      movementId: miscounted.id,
      reason: '1 200 000 comptés à la caisse',
    }
  );
  await recordRecently(75, second.agent, second, {
    type: 'cashHandover',
    amount: '1200000',
  });
  await recordRecently(40, third.manager, third, {
    type: 'collection',
    amount: '2000000',
  });
  await recordRecently(10, first.agent, first, {
    type: 'topUp',
    amount: '2500000',
    note: 'Jour de marché',
  });
}
