import * as v from 'valibot';
import { BASIS_POINTS } from '../ledger/commission';
import {
  balanceAmountSchema,
  idSchema,
  instantSchema,
  nameSchema,
  phoneNumberSchema,
  unsignedBalanceAmountSchema,
} from '../schemas';

export const MAX_SIM_COUNT = 20;
// Catches a mistyped year, which would add every month since to the books.
const EARLIEST_OPENING = new Date('2000-01-01T00:00:00Z');

const basisPointsSchema = v.pipe(
  v.number('percentageInvalid'),
  v.integer('percentageInvalid'),
  v.minValue(0, 'percentageInvalid'),
  v.maxValue(BASIS_POINTS, 'percentageInvalid')
);

const openingInstantSchema = v.pipe(
  instantSchema,
  v.minValue(EARLIEST_OPENING, 'dayInvalid')
);

const newSimSchema = v.object({
  msisdn: phoneNumberSchema,
  operatorAccountId: v.nullish(nameSchema, null),
  uvStock: balanceAmountSchema,
});

export type NewSim = v.InferOutput<typeof newSimSchema>;

export const openingEntries = {
  operatorName: nameSchema,
  openedAt: openingInstantSchema,
  cashDebt: balanceAmountSchema,
  savings: unsignedBalanceAmountSchema,
  sims: v.pipe(
    v.array(newSimSchema),
    v.maxLength(MAX_SIM_COUNT, 'tooManySims')
  ),
  commissionShareBps: v.nullish(basisPointsSchema, BASIS_POINTS),
  savingsRateBps: v.nullish(basisPointsSchema, 0),
  creditLimit: v.nullish(unsignedBalanceAmountSchema, null),
  lowStockThreshold: v.nullish(unsignedBalanceAmountSchema, null),
};

export const affiliationSchemas = {
  openAffiliation: v.object({
    requestId: idSchema,
    userId: idSchema,
    ...openingEntries,
  }),
  setAffiliationTerms: v.object({
    affiliationId: idSchema,
    commissionShareBps: basisPointsSchema,
    savingsRateBps: basisPointsSchema,
    /** When a changed rate starts. Null means now. */
    startsAt: v.nullish(instantSchema, null),
    creditLimit: v.nullable(unsignedBalanceAmountSchema),
    lowStockThreshold: v.nullable(unsignedBalanceAmountSchema),
  }),
  closeAffiliation: v.object({ affiliationId: idSchema }),
  carryOverRemainder: v.object({ affiliationId: idSchema }),
  addSim: v.object({
    requestId: idSchema,
    affiliationId: idSchema,
    openedAt: openingInstantSchema,
    sim: newSimSchema,
  }),
  moveSim: v.object({ simId: idSchema, toAffiliationId: idSchema }),
  closeSim: v.object({ simId: idSchema }),
};
