import * as v from 'valibot';
import { addMilliseconds, MINUTE_MS } from '../calendar';
import { MAX_NAME_LENGTH } from '../limits';
import { CURRENCY } from '../money';
import { OPERATOR_STATUSES } from '../operatorFiles/operatorFile';
import { DIRECTIONS } from '../records/ledger';
import {
  balanceAmountSchema,
  instantSchema,
  nameSchema,
  periodSchema,
} from '../schemas';

const CLOCK_SKEW_MS = 5 * MINUTE_MS;

const rowFieldsSchema = v.object({
  reference: nameSchema,
  account: nameSchema,
  direction: v.picklist(DIRECTIONS, 'directionInvalid'),
  transfer: v.boolean('required'),
  amount: v.pipe(
    v.string('amountNotNumeric'),
    v.regex(/^(0|[1-9]\d{0,11})$/, 'amountNotWhole')
  ),
  commission: v.optional(
    v.pipe(
      v.string('commissionInvalid'),
      v.regex(/^\d{1,12}\.\d{2}$/, 'commissionInvalid')
    ),
    '0.00'
  ),
  counterpart: v.optional(
    v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH, 'nameTooLong')),
    ''
  ),
  status: v.picklist(OPERATOR_STATUSES, 'statusInvalid'),
  at: instantSchema,
  currency: v.optional(
    v.pipe(v.string(), v.value(CURRENCY, 'currencyNotGnf')),
    CURRENCY
  ),
});

// Orange lists failed operations of 0 francs.
export const operatorRowSchema = v.pipe(
  rowFieldsSchema,
  v.forward(
    v.check(
      ({ amount, status }) => amount !== '0' || status === 'failed',
      'amountNotPositive'
    ),
    ['amount']
  )
);

export type CheckedRow = v.InferOutput<typeof operatorRowSchema>;

export const operatorAccountSchema = v.object({
  account: nameSchema,
  period: periodSchema,
  closingBalance: v.nullish(balanceAmountSchema, null),
});

export type CoveredAccount = v.InferOutput<typeof operatorAccountSchema>;

export function isInFuture(row: CheckedRow, now: Date): boolean {
  return row.at > addMilliseconds(now, CLOCK_SKEW_MS);
}
