import * as v from 'valibot';
import { workspaceCodeSchema } from '../api/signIn';
import { isKnownTimezone } from '../calendar';
import { nameSchema } from '../schemas';

// Members could take these for the service's own workspace.
const RESERVED_CODES = ['admin', 'console', 'guinze', 'operator', 'support'];

export const newWorkspaceSchema = v.object({
  code: v.pipe(
    workspaceCodeSchema,
    v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'workspaceCodeInvalid'),
    v.notValues(RESERVED_CODES, 'workspaceCodeReserved')
  ),
  name: nameSchema,
  timezone: v.pipe(
    v.string('timezoneUnknown'),
    v.check(isKnownTimezone, 'timezoneUnknown')
  ),
  fieldEnabled: v.boolean(),
});
