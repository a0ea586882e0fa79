import * as v from 'valibot';
import { MAX_NAME_LENGTH } from '../limits';
import type { Actor, Workspace } from '../records';
import { idSchema, languageSchema } from '../schemas';
import {
  CODE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../signInPolicy';

export const workspaceCodeSchema = v.pipe(
  v.string('workspaceCodeLength'),
  v.trim(),
  v.toLowerCase(),
  v.minLength(3, 'workspaceCodeLength'),
  v.maxLength(32, 'workspaceCodeLength')
);

export const loginSchema = v.pipe(
  v.string('required'),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('required'),
  v.maxLength(MAX_NAME_LENGTH, 'nameTooLong')
);

export const passwordSchema = v.pipe(
  v.string('required'),
  v.nonEmpty('required'),
  v.maxLength(MAX_PASSWORD_LENGTH, 'passwordTooLong')
);

export const newPasswordSchema = v.pipe(
  passwordSchema,
  v.minLength(MIN_PASSWORD_LENGTH, 'passwordTooShort')
);

export const codeSchema = v.pipe(
  v.string('codeInvalid'),
  v.digits('codeInvalid'),
  v.length(CODE_LENGTH, 'codeInvalid')
);

export const deviceIdSchema = v.pipe(
  v.string('deviceIdInvalid'),
  v.trim(),
  v.regex(/^[A-Za-z0-9][\w -]{0,63}$/, 'deviceIdInvalid')
);

/** Operations that need no session. */
export const signInSchemas = {
  resolveWorkspace: v.object({ code: workspaceCodeSchema }),
  verifyCredentials: v.object({
    workspaceId: idSchema,
    login: loginSchema,
    password: passwordSchema,
    language: languageSchema,
  }),
  verifySecondFactor: v.object({
    challengeId: idSchema,
    code: codeSchema,
    deviceId: deviceIdSchema,
    deviceSecret: v.pipe(v.string(), v.nonEmpty(), v.maxLength(256)),
    deviceLabel: v.optional(
      v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH)),
      ''
    ),
    newPassword: v.nullish(newPasswordSchema, null),
  }),
};

export const accountSchemas = {
  signOut: v.object({}),
  changePassword: v.object({
    currentPassword: passwordSchema,
    newPassword: newPasswordSchema,
  }),
};

export interface ResolvedWorkspace extends Omit<Workspace, 'code'> {
  /** The zone in moment-timezone's packed format; the app bundles none. */
  packedTimezone: string;
}

export interface SignInResults {
  resolveWorkspace: ResolvedWorkspace;
  verifyCredentials: { challengeId: string; sentTo: string };
  verifySecondFactor: {
    token: string;
    sessionId: string;
    actor: Actor;
    /** The name of the member's point of sale, branch or network. */
    scopeName: string;
  };
  signOut: void;
  changePassword: void;
}

export type SignInRefusalReason =
  | 'workspaceNotFound'
  | 'wrongCredentials'
  | 'locked'
  | 'tooManyCodes'
  | 'codeChannelNotConfigured'
  | 'codeNotDelivered'
  | 'wrongCode'
  | 'codeExpired'
  | 'deviceNotAuthorised'
  | 'passwordChangeRequired';

export type SignInAuditAction =
  | 'session.signIn'
  | 'session.signOut'
  | 'member.lock'
  | 'member.changePassword'
  | 'device.refuse';
