import { randomUUID } from 'node:crypto';
import { createTask } from '../../functions/field/createTask';
import { createTicket } from '../../functions/field/createTicket';
import { setKpiTargets } from '../../functions/field/setKpiTargets';
import { ALL_HOURS, POSITION } from '../support/field';
import { createServedNetwork } from '../support/network';
import { buildRow, buildSupply } from '../support/rows';

const LONG_NAME = 'Hadja Fatoumata Binta Ɓaari Keïta-Soumah de Nzérékoré';
const LONG_TITLE =
  'Remplacer le panneau et la batterie du kiosque avant le grand marché de la semaine prochaine';

/** A network with long names, 12-digit amounts and one record of each kind. */
export async function createExtremeNetwork(context) {
  const network = await createServedNetwork(context, {
    agent: { displayName: LONG_NAME, workingHours: ALL_HOURS },
    affiliation: {
      operatorName: 'Orange Money Distribution Guinée Forestière',
      cashDebt: '888888888888',
      savings: '888888888888',
      sims: [{ msisdn: '620000002', uvStock: '888888888888' }],
      creditLimit: '888888888888',
    },
  });
  const { agent, manager, administrator, posId } = network;
  const amount = '1000000000';
  const at = new Date().toISOString();
  await network.addValidatedMovement({
    type: 'savingsPayout',
    amount,
    note: LONG_TITLE,
  });
  await network.addMovement({ type: 'topUp', amount });
  await network.addMovement({ type: 'cashHandover', amount });
  await network.importRows([
    buildRow({
      reference: 'CI270105.0903.D10005',
      amount,
      commission: '1900000.55',
      at,
    }),
    buildSupply({
      reference: 'PP270105.0758.A10001',
      amount: '888888888888',
      at,
    }),
  ]);
  const requestId = randomUUID();
  await createTicket(context, agent, {
    requestId,
    posId,
    title: LONG_TITLE,
    description: LONG_TITLE,
    position: POSITION,
  });
  await createTask(context, manager, {
    requestId,
    assigneeId: agent.userId,
    title: LONG_TITLE,
    dueDate: '2025-03-01',
  });
  await setKpiTargets(context, administrator, {
    userId: null,
    targets: { volume: 888_888_888_888, transactions: 1 },
  });
  return network;
}
