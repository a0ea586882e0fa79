import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../domain/money';
import { Refusal } from '../../domain/refusal';
import type { Texts } from '../locales/en';
import { useLanguage } from './useLanguage';

/** Returns a function that translates a schema's message key. */
export function useValidationText(): (messageKey: string) => string {
  const { t } = useTranslation();
  return useCallback(
    (messageKey) =>
      t([
        `validation.${messageKey as keyof Texts['validation']}`,
        'validation.invalid',
      ]),
    [t]
  );
}

/** Returns a function that turns any error into a sentence for the member. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  const getValidationText = useValidationText();
  return useCallback(
    (error) => {
      if (!(error instanceof Refusal)) {
        return t('refusals.unexpected');
      }
      const { messageKey, amount, attemptsLeft, secondsLeft } = error.details;
      if (typeof messageKey === 'string') {
        return getValidationText(messageKey);
      }
      const text = t([`refusals.${error.reason}`, 'refusals.unexpected'], {
        replace: {
          ...error.details,
          amount: typeof amount === 'string' && formatAmount(amount, language),
          minutes: Math.ceil(Number(secondsLeft) / 60),
        },
      });
      return typeof attemptsLeft === 'number'
        ? `${text} ${t('signIn.attemptsLeft', { count: attemptsLeft })}`
        : text;
    },
    [getValidationText, language, t]
  );
}
