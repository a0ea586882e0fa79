import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setTimeout } from 'node:timers/promises';
import type { ServerContext } from './context';
import { createCodeSenders } from './services/codeSender';
import { createCredentialStore } from './services/credentialStore';
import { Database } from './services/database';
import {
  AUTH_API_KEY,
  CODE_DELIVERY,
  IDENTITY_TOOLKIT_URL,
  PASSWORD_SECRET,
  SIGNING_SECRET,
} from './settings';

const app = initializeApp();

/** Secrets are read on use, because each function binds only those it needs. */
export const runtimeContext: ServerContext = {
  database: new Database(getFirestore(app)),
  credentials: createCredentialStore(getAuth(app), {
    getIdentityToolkitUrl: () => IDENTITY_TOOLKIT_URL.value(),
    getApiKey: () => AUTH_API_KEY.value(),
    getPasswordSecret: () => PASSWORD_SECRET.value(),
  }),
  get codeSenders() {
    return createCodeSenders(CODE_DELIVERY.value());
  },
  getSigningSecret: () => SIGNING_SECRET.value(),
  getNow: () => new Date(),
  sleep: setTimeout,
};
