import { defineGroupCallable, definePublicCallable } from '../callables';
import {
  AUTH_API_KEY,
  CODE_DELIVERY,
  PASSWORD_SECRET,
  SIGNING_SECRET,
} from '../settings';
import { changePassword } from './changePassword';
import * as workspaceStep from './resolveWorkspace';
import { signOut } from './signOut';
import * as credentialsStep from './verifyCredentials';
import * as secondFactorStep from './verifySecondFactor';

const SIGN_IN_SECRETS = [AUTH_API_KEY, PASSWORD_SECRET, SIGNING_SECRET];

export const resolveWorkspace = definePublicCallable(
  'resolveWorkspace',
  workspaceStep.resolveWorkspace
);

export const verifyCredentials = definePublicCallable(
  'verifyCredentials',
  credentialsStep.verifyCredentials,
  { secrets: [...SIGN_IN_SECRETS, CODE_DELIVERY] }
);

export const verifySecondFactor = definePublicCallable(
  'verifySecondFactor',
  secondFactorStep.verifySecondFactor,
  { secrets: SIGN_IN_SECRETS }
);

export const account = defineGroupCallable(
  'account',
  { signOut, changePassword },
  { secrets: SIGN_IN_SECRETS }
);
