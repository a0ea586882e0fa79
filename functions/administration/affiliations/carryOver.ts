// Moves balances between two ledgers. Each amount leaves one and enters the
// other in the same transaction, so the network's totals never change.
import type { Transaction } from 'firebase-admin/firestore';
import { negateEntries, type Entry } from '../../../domain/ledger/posting';
import type { LineOrigin, SimBalance } from '../../../domain/records';
import type { ServerContext } from '../../context';
import type { Ledger } from '../../ledger/Ledger';
import { requireRecord } from '../../services/database';
import { deriveId } from '../../services/hashing';
import { endSim, startSim } from './simNumbers';

export interface Transfer {
  source: Ledger;
  target: Ledger;
  origin: LineOrigin;
}

export type MovingSim = SimBalance & { accounts: string[] };

/** A record is moved once, so the id of its replacement follows from its own. */
export function getSuccessorId(closedRecordId: string): string {
  return deriveId('successor', closedRecordId);
}

/** Posts `entry` to the target, and its negation to the source as a movement. */
function transferEntry(
  { source, target, origin }: Transfer,
  entry: Entry,
  sourceSimId: string | null
): void {
  if (entry.amount === 0n && entry.kind === 'movement') {
    return;
  }
  const { id, version } = source.affiliation;
  const key = `carryOver/${id}/${version}/${sourceSimId}`;
  source.postEvent({
    key,
    origin,
    entries: negateEntries([
      { ...entry, kind: 'movement', simId: sourceSimId },
    ]),
  });
  target.postEvent({ key, origin, entries: [entry] });
}

export function transferStock(
  transfer: Transfer,
  sim: SimBalance,
  { kind, simId }: Pick<Entry, 'kind' | 'simId'>
): void {
  const amount = BigInt(sim.uvStock);
  transferEntry(transfer, { figure: 'uvStock', kind, simId, amount }, sim.id);
}

/** Stock is on loan, so whoever receives it owes it, as after a UV return and a top-up. */
export function transferStockDebt(
  transfer: Transfer,
  sim: SimBalance,
  simId: string
): void {
  const amount = BigInt(sim.uvStock);
  transferEntry(
    transfer,
    { figure: 'cashDebt', kind: 'movement', simId, amount },
    sim.id
  );
}

export function transferDebtAndSavings(
  transfer: Transfer,
  kind: Entry['kind']
): void {
  for (const figure of ['cashDebt', 'savings'] as const) {
    const amount = BigInt(transfer.source.affiliation[figure]);
    transferEntry(transfer, { figure, kind, simId: null, amount }, null);
  }
}

export async function readMovingSim(
  { database }: ServerContext,
  transaction: Transaction,
  sim: SimBalance
): Promise<MovingSim> {
  if (sim.reopened) {
    return { ...sim, accounts: [] };
  }
  const reference = database.getReference('simNumbers', sim.id);
  const { accounts } = requireRecord(await transaction.get(reference));
  return { ...sim, accounts };
}

/** Closes `sim`, and opens its successor with the same accounts and stock. */
export function transferSim(
  context: ServerContext,
  transfer: Transfer,
  sim: MovingSim
): void {
  const { source, target, origin } = transfer;
  const id = getSuccessorId(sim.id);
  endSim(context, source, sim.id, origin.at);
  startSim(context, target, { ...sim, id, startsAt: origin.at });
  if (sim.reopened) {
    target.updateSim(id, { reopened: true });
  }
  transferStock(transfer, sim, { kind: 'opening', simId: id });
}
