import i18next from 'i18next';
import { unpackProblem } from '../domain/problems';
import { messageOf, Refusal } from '../domain/refusal';
import { problem, refusal } from './en/messages';
import { receiptStrings } from './en/receipts';
import { settingsStrings } from './en/settings';

const translation = { ...receiptStrings, ...settingsStrings, problem, refusal };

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

/** The words for a field's problem. */
export function problemText(message: string): string {
  const { code, details } = unpackProblem(message);
  const [first = '', second = ''] = details;
  return t(`problem.${code}`, { first, second });
}

/** The words for anything that an action can throw. */
export function failureText(error: unknown): string {
  if (!(error instanceof Refusal)) return t('common.unexpected', { detail: messageOf(error) });
  return t(`refusal.${error.code}`, {
    detail: error.reason ? failureText(error.reason) : error.detail,
  });
}
