import { randomUUID } from 'node:crypto';

/** A customer's succeeded deposit on the test network's SIM. */
export function buildRow(overrides = {}) {
  return {
    reference: randomUUID().slice(0, 18),
    account: '620000002',
    direction: 'send',
    transfer: false,
    amount: '100000',
    commission: '0.00',
    counterpart: '620000101',
    status: 'succeeded',
    at: '2025-03-10T10:00:00.000Z',
    currency: 'GNF',
    ...overrides,
  };
}

export function buildSupply(overrides = {}) {
  return buildRow({
    direction: 'receive',
    transfer: true,
    amount: '5000000',
    counterpart: '620000001',
    ...overrides,
  });
}

export function buildAccount(day, closingBalance = null) {
  return {
    account: '620000002',
    isHeadAccount: false,
    period: { start: day, end: day },
    closingBalance,
  };
}
