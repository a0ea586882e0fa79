import type { Affiliation, SimBalance } from '../records';

// An operator file can arrive after a move, and post to the closed record.

export function listClosedSimsWithStock(
  affiliation: Affiliation
): SimBalance[] {
  return Object.values(affiliation.sims).filter(
    (sim) => sim.closed && sim.uvStock !== '0'
  );
}

export function hasBalance({ cashDebt, savings, sims }: Affiliation): boolean {
  const stocks = Object.values(sims).map((sim) => sim.uvStock);
  return [cashDebt, savings, ...stocks].some((amount) => amount !== '0');
}

export function hasRemainder(affiliation: Affiliation): boolean {
  return affiliation.closed
    ? hasBalance(affiliation)
    : listClosedSimsWithStock(affiliation).length > 0;
}
