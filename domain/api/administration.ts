import * as v from 'valibot';
import { BASIS_POINTS } from '../ledger/commission';
import {
  balanceAmountSchema,
  idSchema,
  instantSchema,
  nameSchema,
  phoneNumberSchema,
  timeOfDaySchema,
  unsignedBalanceAmountSchema,
} from '../schemas';
import { ROLES } from '../scope';
import { deviceIdSchema, loginSchema, newPasswordSchema } from './signIn';

const MAX_SLOT_COUNT = 28;
const MAX_SIM_COUNT = 20;

const basisPointsSchema = v.pipe(
  v.number('percentageInvalid'),
  v.integer('percentageInvalid'),
  v.minValue(0, 'percentageInvalid'),
  v.maxValue(BASIS_POINTS, 'percentageInvalid')
);

const contactSchema = v.variant('channel', [
  v.object({
    channel: v.literal('email'),
    address: v.pipe(nameSchema, v.email('emailInvalid')),
  }),
  v.object({ channel: v.literal('sms'), address: phoneNumberSchema }),
]);

const workingSlotSchema = v.object({
  weekday: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(7)),
  start: timeOfDaySchema,
  end: timeOfDaySchema,
});

const newSimSchema = v.object({
  msisdn: phoneNumberSchema,
  operatorAccountId: v.nullish(nameSchema, null),
  uvStock: balanceAmountSchema,
});

export const administrationSchemas = {
  createBranch: v.object({ requestId: idSchema, name: nameSchema }),
  createPointOfSale: v.object({
    requestId: idSchema,
    branchId: idSchema,
    name: nameSchema,
  }),
  createMember: v.object({
    requestId: idSchema,
    login: loginSchema,
    displayName: nameSchema,
    password: newPasswordSchema,
    contact: contactSchema,
    role: v.picklist(ROLES),
    branchId: v.nullish(idSchema, null),
    posId: v.nullish(idSchema, null),
    workingHours: v.pipe(
      v.array(workingSlotSchema),
      v.maxLength(MAX_SLOT_COUNT)
    ),
  }),
  authoriseDevice: v.object({
    userId: idSchema,
    deviceId: deviceIdSchema,
    label: nameSchema,
  }),
  openAffiliation: v.object({
    requestId: idSchema,
    userId: idSchema,
    operatorName: nameSchema,
    openedAt: instantSchema,
    cashDebt: balanceAmountSchema,
    savings: unsignedBalanceAmountSchema,
    sims: v.pipe(v.array(newSimSchema), v.maxLength(MAX_SIM_COUNT)),
    commissionShareBps: v.optional(basisPointsSchema, BASIS_POINTS),
    savingsRateBps: v.optional(basisPointsSchema, 0),
    creditLimit: v.nullish(unsignedBalanceAmountSchema, null),
    lowStockThreshold: v.nullish(unsignedBalanceAmountSchema, null),
  }),
};

export interface AdministrationResults {
  createBranch: { branchId: string };
  createPointOfSale: { posId: string };
  createMember: { userId: string };
  authoriseDevice: void;
  openAffiliation: { affiliationId: string; simIds: string[] };
}

export type AdministrationRefusalReason = 'memberHasNoPointOfSale';

export type AdministrationAuditAction =
  | 'workspace.create'
  | 'branch.create'
  | 'pointOfSale.create'
  | 'member.create'
  | 'device.authorise'
  | 'affiliation.open';
