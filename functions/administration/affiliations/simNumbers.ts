import type { Transaction } from 'firebase-admin/firestore';
import {
  MAX_SIM_COUNT,
  type NewSim,
} from '../../../domain/administration/affiliationSchemas';
import { listOpenSims } from '../../../domain/ledger/balances';
import { normalizeAccount } from '../../../domain/phoneNumber';
import { buildAccountHoldingsQuery } from '../../../domain/queries/transactions';
import type {
  Actor,
  Affiliation,
  SimBalance,
  SimNumber,
} from '../../../domain/records';
import { createFieldRefusal } from '../../../domain/validation';
import type { ServerContext } from '../../context';
import type { Ledger } from '../../ledger/Ledger';

const ACCOUNT_FIELDS = ['msisdn', 'operatorAccountId'] as const;

export interface SimClaim {
  sim: NewSim;
  startsAt: Date;
  /** The SIM's dotted path in the input, for field errors. */
  path: string;
}

export function listAccounts(sim: NewSim): string[] {
  const accounts = ACCOUNT_FIELDS.flatMap((field) => sim[field] ?? []);
  return [...new Set(accounts.map(normalizeAccount))];
}

/** Refuses an account that is claimed twice, or held at or after its claim's `startsAt`. */
export async function assertAccountsAvailable(
  { database }: ServerContext,
  actor: Actor,
  claims: SimClaim[],
  transaction?: Transaction
): Promise<void> {
  const claimedAccounts: string[] = [];
  for (const { sim, startsAt, path } of claims) {
    const holders = await database.listRecords(
      buildAccountHoldingsQuery(actor.networkId, listAccounts(sim)),
      transaction
    );
    const heldAccounts = holders
      .filter(({ endsAt }) => endsAt === null || endsAt > startsAt)
      .flatMap(({ accounts }) => accounts)
      .concat(claimedAccounts);
    const heldField = ACCOUNT_FIELDS.find((field) =>
      heldAccounts.includes(normalizeAccount(sim[field] ?? ''))
    );
    if (heldField !== undefined) {
      throw createFieldRefusal(`${path}.${heldField}`, 'simAccountHeld');
    }
    claimedAccounts.push(...listAccounts(sim));
  }
}

export function assertRoomForSim(
  affiliation: Affiliation,
  field: string
): void {
  if (listOpenSims(affiliation).length >= MAX_SIM_COUNT) {
    throw createFieldRefusal(field, 'tooManySims');
  }
}

type StartingSim = Pick<SimNumber, 'id' | 'accounts' | 'startsAt'> &
  Pick<SimBalance, 'msisdnMasked'>;

/** Adds an empty SIM that holds `accounts` from `startsAt` on. */
export function startSim(
  { database }: ServerContext,
  ledger: Ledger,
  { id, msisdnMasked, accounts, startsAt }: StartingSim
): void {
  ledger.addSim(id, msisdnMasked);
  ledger.transaction.create(database.getReference('simNumbers', id), {
    id,
    networkId: ledger.affiliation.networkId,
    affiliationId: ledger.affiliation.id,
    accounts,
    startsAt,
    endsAt: null,
  });
}

export function endSim(
  { database }: ServerContext,
  ledger: Ledger,
  simId: string,
  endsAt: Date
): void {
  ledger.updateSim(simId, { closed: true });
  if (!ledger.affiliation.sims[simId]?.reopened) {
    ledger.transaction.update(database.getReference('simNumbers', simId), {
      endsAt,
    });
  }
}
