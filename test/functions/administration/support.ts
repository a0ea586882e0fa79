import { randomUUID } from 'node:crypto';
import { administrationSchemas } from '../../../domain/api/administration';
import { sumAmounts } from '../../../domain/money';
import { FIGURES } from '../../../domain/records';
import { parseInput } from '../../../domain/validation';
import { ADMINISTRATION_USE_CASES } from '../../../functions/administration/useCases';
import { runLedgerTransaction } from '../../../functions/ledger/Ledger';
import { verifyCredentials } from '../../../functions/signIn/verifyCredentials';
import { verifySecondFactor } from '../../../functions/signIn/verifySecondFactor';

/** Runs an operation as its callable does, by default as the network's administrator. */
export async function administer(
  { context, administrator },
  operation,
  payload
) {
  const input = parseInput(administrationSchemas[operation], {
    requestId: randomUUID(),
    ...payload,
  });
  return ADMINISTRATION_USE_CASES[operation](context, administrator, input);
}

export function expectRefusal(promise, reason) {
  return expect(promise).rejects.toMatchObject({ reason });
}

export function expectFieldError(promise, field, messageKey) {
  return expect(promise).rejects.toMatchObject({
    details: { field, messageKey },
  });
}

export async function listAuditDetails(network, action) {
  const entries = await network.listRecords('auditEntries', { action });
  return entries.map((entry) => entry.details);
}

export async function isSessionRevoked(network, session) {
  return (await network.getRecord('sessions', session.id)).revoked;
}

export function requestCode({ context, workspace }, { login, password }) {
  return verifyCredentials(context, {
    workspaceId: workspace.id,
    login,
    password,
    language: 'fr',
  });
}

export function submitCode({ context }, { challengeId }, member) {
  return verifySecondFactor(context, {
    deviceLabel: '',
    newPassword: null,
    ...member,
    challengeId,
    code: context.sentCodes.get(member.address),
  });
}

export async function signIn(network, member) {
  return submitCode(network, await requestCode(network, member), member);
}

/** Posts a customer's deposit on the network's first SIM, as an import does. */
export function postSend(
  { context, affiliation, simId },
  { amount, commissionHundredths, at = new Date('2025-03-01T10:00:00Z') }
) {
  return runLedgerTransaction(context, affiliation.id, async (ledger) => {
    const key = randomUUID();
    ledger.postEvent({
      key,
      origin: {
        source: 'send',
        movementId: null,
        transactionId: key,
        label: null,
        at,
      },
      entries: [
        { figure: 'uvStock', kind: 'movement', simId, amount: -amount },
      ],
      operatorCommission: {
        hundredths: commissionHundredths,
        simId,
        earnedAt: at,
      },
    });
    ledger.updateAffiliation({ lastTransactionAt: at });
  });
}

/** Checks every stored figure against its lines and against its month totals. */
export async function expectBooksToClose(network) {
  for (const affiliation of await network.listRecords('affiliations')) {
    const filter = { affiliationId: affiliation.id };
    const lines = await network.listRecords('balanceLines', filter);
    const totals = await network.listRecords('monthTotals', filter);
    for (const figure of FIGURES) {
      const expected = BigInt(affiliation[figure]);
      const figureLines = lines.filter((line) => line.figure === figure);
      expect(sumAmounts(figureLines.map((line) => line.amount))).toBe(expected);
      expect(
        sumAmounts(
          totals.flatMap((total) => Object.values(total.kinds[figure]))
        )
      ).toBe(expected);
    }
  }
}
