// Field schemas shared by forms and callables. Each message is a key of the
// `validation` section of the locales.
import * as v from 'valibot';
import { isValidDay } from './calendar';
import { LANGUAGES } from './language';
import {
  MAX_BALANCE_AMOUNT,
  MAX_MOVEMENT_AMOUNT,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from './limits';
import { parseAmount, type Amount } from './money';
import { parsePhoneNumber } from './phoneNumber';

const MAX_AMOUNT_TEXT_LENGTH = 40;

export const idSchema = v.pipe(
  v.string('required'),
  v.regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'required')
);

export const nameSchema = v.pipe(
  v.string('required'),
  v.trim(),
  v.nonEmpty('required'),
  v.maxLength(MAX_NAME_LENGTH, 'nameTooLong')
);

export const noteSchema = v.pipe(
  v.string('required'),
  v.trim(),
  v.maxLength(MAX_NOTE_LENGTH, 'noteTooLong')
);

export const reasonSchema = v.pipe(noteSchema, v.nonEmpty('reasonRequired'));

export const daySchema = v.pipe(
  v.string('dayInvalid'),
  v.check(isValidDay, 'dayInvalid')
);

export const periodSchema = v.pipe(
  v.object({ start: daySchema, end: daySchema }),
  v.forward(
    v.check(({ start, end }) => start <= end, 'periodReversed'),
    ['end']
  )
);

export const monthSchema = v.pipe(
  v.string('required'),
  v.regex(/^20\d{2}-(0[1-9]|1[0-2])$/, 'required')
);

export const timeOfDaySchema = v.pipe(
  v.string('timeInvalid'),
  v.isoTime('timeInvalid')
);

/** An ISO 8601 timestamp on the wire, a Date once parsed. */
export const instantSchema = v.pipe(
  v.string('dayInvalid'),
  v.isoTimestamp('dayInvalid'),
  v.check((text) => isValidDay(text.slice(0, 10)), 'dayInvalid'),
  v.transform((text) => new Date(text)),
  v.date('dayInvalid')
);

export const languageSchema = v.optional(v.picklist(LANGUAGES), 'fr');

export const phoneNumberSchema = v.pipe(
  v.string('phoneNumberInvalid'),
  v.transform(parsePhoneNumber),
  v.string('phoneNumberInvalid')
);

const typedAmountSchema = v.pipe(
  v.string('amountRequired'),
  v.maxLength(MAX_AMOUNT_TEXT_LENGTH, 'amountNotNumeric'),
  v.rawTransform<string, bigint>(({ dataset, addIssue, NEVER }) => {
    const parsed = parseAmount(dataset.value);
    if ('error' in parsed) {
      addIssue({ message: parsed.error });
      return NEVER;
    }
    return parsed.amount;
  })
);

export const movementAmountSchema = v.pipe(
  typedAmountSchema,
  v.minValue(1n, 'amountNotPositive'),
  v.maxValue(MAX_MOVEMENT_AMOUNT, 'amountTooLarge'),
  v.transform((amount): Amount => amount.toString())
);

export const balanceAmountSchema = v.pipe(
  typedAmountSchema,
  v.minValue(-MAX_BALANCE_AMOUNT, 'balanceTooLarge'),
  v.maxValue(MAX_BALANCE_AMOUNT, 'balanceTooLarge'),
  v.transform((amount): Amount => amount.toString())
);

export const unsignedBalanceAmountSchema = v.pipe(
  balanceAmountSchema,
  v.check((amount) => BigInt(amount) >= 0n, 'amountNegative')
);
