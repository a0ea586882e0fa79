// The operator's own history of each SIM, from which files are exported.
import { addMilliseconds, MINUTE_MS } from '../../../domain/calendar';
import { buildRow } from '../../support/rows';

// Few values, some the sum of others, so that pairs compete and links balance.
export const TRANSFER_AMOUNTS = ['500000', '1000000', '1000000', '1500000'];

function pickCustomerFields(random) {
  return {
    amount: String(random.pickInteger(1, 2_000_000)),
    commission: (
      random.pickInteger(0, random.pickItem([150, 500_000])) / 100
    ).toFixed(2),
  };
}

export function addOperatorRow(scenario, subject, at, overrides = {}) {
  const { random } = scenario;
  const transfer = overrides.transfer ?? random.pickBoolean(0.25);
  const row = buildRow({
    reference: scenario.createId('REF'),
    account: random.pickItem(subject.sims).msisdn,
    direction: random.pickKey({ receive: transfer ? 3 : 1, send: 1 }),
    status: random.pickKey({ succeeded: 8, pending: 2, failed: 1 }),
    at: at.toISOString(),
    transfer,
    ...(transfer
      ? { amount: random.pickItem(TRANSFER_AMOUNTS) }
      : pickCustomerFields(random)),
    ...overrides,
  });
  subject.operatorRows.push(row);
  return row;
}

/** Adds the other leg of a transfer, which has the same reference. */
export function addOppositeLeg(scenario, row) {
  const { reference, amount, status, transfer } = row;
  const direction = row.direction === 'send' ? 'receive' : 'send';
  const subject = scenario.random.pickItem(scenario.subjects);
  addOperatorRow(scenario, subject, new Date(row.at), {
    reference,
    amount,
    status,
    transfer,
    direction,
  });
}

/** Settles a pending row, or now and then changes a final one, for later files. */
export function reviseOperatorRow(random, row) {
  if (row.status === 'pending') {
    row.status = random.pickKey({ succeeded: 4, failed: 1, pending: 1 });
    // The final row may state another time than the pending one did.
    row.at = addMilliseconds(
      new Date(row.at),
      -random.pickItem([0, MINUTE_MS])
    ).toISOString();
  } else if (random.pickBoolean(0.06)) {
    row.status = row.status === 'failed' ? 'succeeded' : 'failed';
  }
  if (row.status !== 'pending' && random.pickBoolean(0.06)) {
    Object.assign(
      row,
      row.transfer
        ? { amount: random.pickItem(TRANSFER_AMOUNTS) }
        : pickCustomerFields(random)
    );
  }
}
