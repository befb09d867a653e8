import { createInstance } from 'i18next';
import findKey from 'lodash/findKey';
import mapValues from 'lodash/mapValues';
import once from 'lodash/once';
import { getCurrencyLabel } from '../../domain/currency';
import { splitDay, type Day } from '../../domain/day';
import { STARTER_FOOTER, STARTER_METHODS } from '../../domain/defaults';
import type { Language } from '../../domain/languages';
import type { Hundredths } from '../../domain/money';
import type { PrintSettings } from '../../domain/records';
import { isSameName } from '../../domain/text';
import { isolateText } from '../bidi';
import { createFormats } from '../formats';
import { ar } from './ar';
import { DATE_PATTERNS } from './dates';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { id } from './id';
import { it } from './it';
import { ja } from './ja';
import { nl } from './nl';
import { pt } from './pt';
import type { PrintLanguage, PrintStrings } from './types';

const PRINT_LANGUAGES: Record<Language, PrintLanguage> = { en, de, fr, es, pt, it, nl, id, ja, ar };

/** Each language's own name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = mapValues(
  PRINT_LANGUAGES,
  ({ name }) => name,
);

type Wording = Pick<PrintSettings, 'receiptTitle' | 'taxName' | 'taxIdLabel'>;

/** What is printed where the seller has set no word of their own. */
export function getDefaultWording(language: Language): Wording {
  const { receipt, taxName, taxIdLabel } = PRINT_LANGUAGES[language].strings;
  return { receiptTitle: receipt, taxName, taxIdLabel };
}

// An instance of its own, because the interface stays in English.
const getTranslator = once(() => {
  const instance = createInstance();
  void instance.init({
    resources: mapValues(PRINT_LANGUAGES, ({ strings }) => ({ translation: strings })),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  // The library's types know only the interface's keys.
  return instance.t as unknown as (key: string, options: object) => string;
});

export type PrintLocale = ReturnType<typeof createPrintLocale>;

/** The words of one page, and how it writes dates and money. */
export function createPrintLocale(print: PrintSettings) {
  const { language } = print;
  const { strings, direction = 'ltr' } = PRINT_LANGUAGES[language];
  const formats = createFormats(print.format);
  const defaults = getDefaultWording(language);

  const t = (key: keyof PrintStrings, values: Record<string, string | number>, context?: string) =>
    getTranslator()(key, { lng: language, replace: values, context });

  return {
    language,
    direction,
    strings,
    formats,
    t,
    title: print.receiptTitle || defaults.receiptTitle,
    taxName: print.taxName || defaults.taxName,
    taxIdLabel: print.taxIdLabel || defaults.taxIdLabel,

    formatDay(day: Day) {
      if (language === 'en') return formats.day(day);
      const [year, monthIndex, date] = splitDay(day);
      const pattern = DATE_PATTERNS[language].split('|')[monthIndex] ?? '';
      return pattern.replace('%d', String(date)).replace('%y', String(year));
    },

    formatMoney(value: Hundredths, currency: string) {
      const label = getCurrencyLabel(currency, print.defaultCurrency);
      const values = { symbol: isolateText(label), amount: formats.amount(value) };
      // A sign may touch the digits, as in $5. Letters may not.
      return t('money', values, currency).replace(/^\D*[^\d \u200f\p{Sc}](?=\d)/u, '$& ');
    },

    /** The starters are stored in English. What the seller wrote is printed as it is. */
    translateMethod(method: string) {
      const starter = findKey(STARTER_METHODS, (name) => isSameName(name, method));
      return starter ? strings.methods[starter as keyof typeof STARTER_METHODS] : method;
    },

    translateFooter: (footer: string) => (footer === STARTER_FOOTER ? strings.footer : footer),
  };
}
