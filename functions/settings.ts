import {
  defineJsonSecret,
  defineSecret,
  defineString,
} from 'firebase-functions/params';
import { setGlobalOptions } from 'firebase-functions/options';
import type { CodeDeliverySettings } from './services/codeSender';

export const IDENTITY_TOOLKIT_URL = defineString('IDENTITY_TOOLKIT_URL', {
  default: 'https://identitytoolkit.googleapis.com',
});
export const AUTH_API_KEY = defineSecret('AUTH_API_KEY');
export const PASSWORD_SECRET = defineSecret('PASSWORD_SECRET');
export const SIGNING_SECRET = defineSecret('SIGNING_SECRET');
export const CODE_DELIVERY =
  defineJsonSecret<CodeDeliverySettings>('CODE_DELIVERY');

// Global options apply only to functions that are defined after this call.
setGlobalOptions({
  region: defineString('REGION', { default: 'europe-west1' }),
});
