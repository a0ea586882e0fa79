import { assertAdministrator } from '../access';
import { defineGroupCallable } from '../callables';
import { PASSWORD_SECRET } from '../settings';
import { authoriseDevice } from './authoriseDevice';
import { createBranch } from './createBranch';
import { createMember } from './createMember';
import { createPointOfSale } from './createPointOfSale';
import { openAffiliation } from './openAffiliation';

export const administration = defineGroupCallable(
  'administration',
  {
    authoriseDevice,
    createBranch,
    createMember,
    createPointOfSale,
    openAffiliation,
  },
  {
    authorize: (_context, session) => assertAdministrator(session),
    secrets: [PASSWORD_SECRET],
  }
);
