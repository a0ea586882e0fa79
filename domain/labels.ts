// Terms that screens, statements and spreadsheets share.
import type { Language } from './language';
import type { Figure, LineKind, LineSource } from './records';

export interface LedgerLabels {
  figures: Record<Figure, string>;
  kinds: Record<LineKind | 'closing', string>;
  sources: Record<LineSource, string>;
}

export const LEDGER_LABELS: Record<Language, LedgerLabels> = {
  en: {
    figures: { cashDebt: 'Cash debt', savings: 'Savings', uvStock: 'UV stock' },
    kinds: {
      opening: 'Opening',
      movement: 'Movements',
      commission: 'Commissions',
      savingsContribution: 'Savings contributions',
      closing: 'Closing',
    },
    sources: {
      topUp: 'Top-up',
      cashHandover: 'Cash handover',
      collection: 'Collection',
      uvReturn: 'UV return',
      cashAdvance: 'Cash advance',
      savingsPayout: 'Savings payout',
      periodCommission: 'Period commission',
      adjustment: 'Adjustment',
      reversal: 'Reversal',
      send: 'Send',
      receive: 'Receive',
      ownTransfer: 'Own transfer',
      opening: 'Opening balance',
      carryOver: 'Balance carried over',
    },
  },
  fr: {
    figures: {
      cashDebt: 'Dette espèces',
      savings: 'Épargne',
      uvStock: 'Stock UV',
    },
    kinds: {
      opening: 'Solde initial',
      movement: 'Mouvements',
      commission: 'Commissions',
      savingsContribution: 'Cotisations d’épargne',
      closing: 'Solde final',
    },
    sources: {
      topUp: 'Recharge',
      cashHandover: 'Versement',
      collection: 'Collecte',
      uvReturn: 'Retour d’UV',
      cashAdvance: 'Avance d’espèces',
      savingsPayout: 'Retrait d’épargne',
      periodCommission: 'Commission de période',
      adjustment: 'Régularisation',
      reversal: 'Annulation',
      send: 'Envoi',
      receive: 'Réception',
      ownTransfer: 'Transfert personnel',
      opening: 'Solde d’ouverture',
      carryOver: 'Report de solde',
    },
  },
};
