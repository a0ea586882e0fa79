import type { Language } from '../language';
import type { ColumnSpec } from '../tables';

interface RosterColumnSpec extends ColumnSpec<string> {
  /** The template's French name, its English name, then other accepted names. */
  names: readonly [string, string, ...string[]];
}

// Balance columns are required: a misspelled one must not read as all zeros.
export const ROSTER_COLUMNS = {
  login: { names: ['Identifiant', 'Login'] },
  displayName: {
    names: [
      'Nom complet',
      'Full name',
      'Nom',
      'Name',
      'Nom et prénom',
      'Prénom et nom',
    ],
  },
  contact: {
    names: [
      'Téléphone ou e-mail',
      'Phone or e-mail',
      'Téléphone',
      'Phone',
      'Contact',
    ],
  },
  role: { names: ['Rôle', 'Role'], isOptional: true },
  branchName: { names: ['Agence', 'Branch'] },
  posName: { names: ['Point de vente', 'Point of sale', 'PDV'] },
  operatorName: { names: ['Opérateur', 'Operator'] },
  msisdn: { names: ['Numéro SIM', 'SIM number', 'SIM', 'MSISDN'] },
  operatorAccountId: {
    names: ['Compte opérateur', 'Operator account'],
    isOptional: true,
  },
  uvStock: { names: ['Stock UV', 'UV stock', 'Stock'] },
  cashDebt: { names: ['Dette espèces', 'Cash debt', 'Dette', 'Debt'] },
  savings: { names: ['Épargne', 'Savings'] },
  openedAt: { names: ['Date des soldes', 'Balance date', 'Date'] },
  openingTime: {
    names: ['Heure des soldes', 'Balance time', 'Heure', 'Time'],
    isOptional: true,
  },
  commissionShareBps: {
    names: [
      'Part de commission (%)',
      'Commission share (%)',
      'Part de commission',
      'Commission share',
    ],
    isOptional: true,
  },
  savingsRateBps: {
    names: [
      'Taux d’épargne (%)',
      'Savings rate (%)',
      'Taux d’épargne',
      'Savings rate',
    ],
    isOptional: true,
  },
  creditLimit: {
    names: ['Plafond de crédit', 'Credit limit'],
    isOptional: true,
  },
  lowStockThreshold: {
    names: ['Seuil de stock faible', 'Low-stock threshold'],
    isOptional: true,
  },
} satisfies Record<string, RosterColumnSpec>;

export type RosterColumn = keyof typeof ROSTER_COLUMNS;

export function listTemplateColumns(language: Language): string[] {
  return Object.values(ROSTER_COLUMNS).map(({ names: [french, english] }) =>
    language === 'fr' ? french : english
  );
}
