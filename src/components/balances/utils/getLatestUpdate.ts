import type { Affiliation } from '../../../../domain/records';

export function getLatestUpdate(affiliations: Affiliation[]): Date {
  return affiliations.reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    new Date(0)
  );
}
