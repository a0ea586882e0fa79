import * as v from 'valibot';
import { loginSchema, newPasswordSchema } from '../api/signIn';
import {
  idSchema,
  nameSchema,
  phoneNumberSchema,
  timeOfDaySchema,
} from '../schemas';
import { ROLES } from '../scope';

export const MAX_SLOT_COUNT = 28;

// Limited to what every phone keyboard types the same way.
const newLoginSchema = v.pipe(
  loginSchema,
  v.regex(/^[a-z0-9][a-z0-9._@-]*$/, 'loginInvalid')
);

const emailSchema = v.pipe(nameSchema, v.email('emailInvalid'));

const contactSchema = v.variant('channel', [
  v.object({ channel: v.literal('email'), address: emailSchema }),
  v.object({ channel: v.literal('sms'), address: phoneNumberSchema }),
]);

export const workingHoursSchema = v.pipe(
  v.array(
    v.object({
      weekday: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(7)),
      start: timeOfDaySchema,
      end: timeOfDaySchema,
    })
  ),
  v.maxLength(MAX_SLOT_COUNT)
);

export const identityEntries = {
  login: newLoginSchema,
  displayName: nameSchema,
  contact: contactSchema,
};

const assignmentEntries = {
  role: v.picklist(ROLES),
  branchId: v.nullish(idSchema, null),
  posId: v.nullish(idSchema, null),
};

export const memberSchemas = {
  createMember: v.object({
    requestId: idSchema,
    ...identityEntries,
    ...assignmentEntries,
    password: newPasswordSchema,
    workingHours: workingHoursSchema,
  }),
  updateMember: v.object({
    userId: idSchema,
    displayName: nameSchema,
    /** Null keeps the stored contact, which no client can read. */
    contact: v.nullish(contactSchema, null),
  }),
  assignMember: v.object({ userId: idSchema, ...assignmentEntries }),
  setWorkingHours: v.object({
    userId: idSchema,
    workingHours: workingHoursSchema,
  }),
  setMemberDisabled: v.object({ userId: idSchema, disabled: v.boolean() }),
  getAccountStatus: v.object({ userId: idSchema }),
  unlockMember: v.object({ userId: idSchema }),
  resetPassword: v.object({
    requestId: idSchema,
    userId: idSchema,
    password: newPasswordSchema,
  }),
};
