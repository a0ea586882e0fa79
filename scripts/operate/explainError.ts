import { isRefusal } from '../../domain/refusal';
import { en } from '../../src/locales/en';

const OPTION_NAMES: Record<string, string> = {
  'code': 'workspace',
  'displayName': 'administrator',
  'contact.address': 'contact',
  'deviceId': 'device',
};

/** Rewrites a field refusal as a sentence that names the option. */
export function explainError(error: unknown): unknown {
  if (!isRefusal(error, 'invalidInput')) {
    return error;
  }
  const field = String(error.details.field);
  const messages: Record<string, string> = en.validation;
  const message = messages[String(error.details.messageKey)];
  return new Error(`--${OPTION_NAMES[field] ?? field}: ${message}`);
}
