import { assertAdministrator } from '../access';
import { defineGroupCallable } from '../callables';
import { PASSWORD_SECRET } from '../settings';
import { ADMINISTRATION_USE_CASES } from './useCases';

export const administration = defineGroupCallable(
  'administration',
  ADMINISTRATION_USE_CASES,
  {
    authorize: (_context, session) => assertAdministrator(session),
    secrets: [PASSWORD_SECRET],
    // A roster batch creates up to 20 members.
    timeoutSeconds: 120,
  }
);
