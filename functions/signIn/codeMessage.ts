import { MINUTE_MS } from '../../domain/calendar';
import type { Language } from '../../domain/language';
import { CODE_LIFETIME_MS } from '../../domain/signInPolicy';
import type { CodeMessage } from '../services/codeSender';

const LIFETIME_MINUTES = CODE_LIFETIME_MS / MINUTE_MS;

/** Each text uses the GSM 7-bit alphabet and fits one SMS. */
export function buildCodeMessage(
  code: string,
  language: Language
): CodeMessage {
  const messages: Record<Language, CodeMessage> = {
    fr: {
      subject: 'Votre code Guinzé',
      text: `${code} est votre code Guinzé. Il est valable ${LIFETIME_MINUTES} minutes. Ne le donnez à personne.`,
    },
    en: {
      subject: 'Your Guinzé code',
      text: `${code} is your Guinzé code. It is valid for ${LIFETIME_MINUTES} minutes. Do not give it to anyone.`,
    },
  };
  return messages[language];
}
