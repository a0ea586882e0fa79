import { LEDGER_LABELS } from '../../../domain/labels';
import { administrationTexts } from './administration';
import { auditTexts } from './audit';
import { balancesTexts } from './balances';
import { commonTexts } from './common';
import { errorTexts } from './error';
import { fieldTexts } from './field';
import { movementsTexts } from './movements';
import { signInTexts } from './signIn';
import { transactionsTexts } from './transactions';

export const en = {
  ...LEDGER_LABELS.en,
  ...balancesTexts,
  ...commonTexts,
  ...fieldTexts,
  ...movementsTexts,
  ...signInTexts,
  ...transactionsTexts,
  auditActions: {
    ...administrationTexts.auditActions,
    ...auditTexts.auditActions,
  },
  refusals: { ...administrationTexts.refusals, ...errorTexts.refusals },
  validation: { ...administrationTexts.validation, ...errorTexts.validation },
};

export type Texts = typeof en;
