import i18next from 'i18next';
import { FREE_ACTIVE_LIMIT } from '../domain/allowance';
import { AppError, getErrorMessage } from '../domain/errors';
import { decodeIssue } from '../domain/validation';
import { translation } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

// No string takes `count`: plurals need Intl.PluralRules, which Hermes lacks.
void i18next.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const t = i18next.t;

/** The message for a field's validation issue. */
export function translateIssue(message: string): string {
  const { code, details } = decodeIssue(message);
  const [first = '', second = ''] = details;
  return t(`validation.${code}`, { first, second });
}

/** The message for anything that an action can throw. */
export function translateError(error: unknown): string {
  if (!(error instanceof AppError))
    return t('common.unexpected', { detail: getErrorMessage(error) });
  return t(`errors.${error.code}`, {
    detail: error.cause instanceof AppError ? translateError(error.cause) : error.detail,
    freeLimit: FREE_ACTIVE_LIMIT,
  });
}
