import { format } from 'date-fns/format';
import { expect, test } from 'vitest';
import { REGION } from '../../../test/support/receipts';
import { toDay } from '../../domain/day';
import { STARTER_FOOTER } from '../../domain/defaults';
import { LANGUAGES } from '../../domain/languages';
import { createPrintLocale, getDefaultWording } from '.';

const createLocale = (language, defaultCurrency = 'EUR') =>
  createPrintLocale({ language, defaultCurrency, format: REGION.format });
const listValues = (text) => text.match(/{{\w+}}/g)?.sort();

test.each(LANGUAGES)(
  'each string in %s takes the values that the English one takes',
  (language) => {
    const { strings } = createLocale(language);
    const english = createLocale('en').strings;
    for (const [key, text] of Object.entries(strings)) {
      if (typeof text !== 'string') continue;
      expect(listValues(text), key).toEqual(listValues(english[key.split('_')[0]]));
    }
  },
);

test.each([
  ['en', 'Mar 6, 2027'],
  ['de', '6. März 2027'],
  ['fr', '6 mars 2027'],
  ['es', '6 de marzo de 2027'],
  ['pt', '6 de março de 2027'],
  ['it', '6 marzo 2027'],
  ['nl', '6 maart 2027'],
  ['id', '6 Maret 2027'],
  ['ja', '2027年3月6日'],
  ['ar', '6 مارس 2027'],
])('a day in %s is %s', (language, day) => {
  expect(createLocale(language).formatDay('2027-03-06')).toBe(day);
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'every day of a year is written in %s as date-fns writes it',
  async (language) => {
    const { default: locale } = await import(/* @vite-ignore */ `date-fns/locale/${language}`);
    const days = Array.from({ length: 366 }, (_, at) => new Date(2028, 0, 1 + at, 12));
    expect(days.map(toDay).map(createLocale(language).formatDay)).toEqual(
      days.map((day) => format(day, 'PPP', { locale })),
    );
  },
);

test.each([
  ['en', 'GBP', '£1,234.50'],
  ['en', 'CHF', 'CHF 1,234.50'],
  ['en', 'PEN', 'S/. 1,234.50'],
  ['de', 'EUR', '1,234.50 €'],
  ['de', 'CHF', 'CHF 1,234.50'],
  ['fr', 'CAD', '1,234.50 $'],
  ['es', 'EUR', '1,234.50 €'],
  ['es', 'MXN', '$1,234.50'],
  ['pt', 'BRL', 'R$ 1,234.50'],
  ['nl', 'EUR', '€ 1,234.50'],
  ['id', 'IDR', 'Rp 1,234.50'],
  ['ja', 'JPY', '¥1,234.50'],
  ['ar', 'AED', '1,234.50 د.إ'],
  ['en', 'AED', 'د.إ 1,234.50'],
])('in %s, a seller’s %s is written %s', (language, currency, written) => {
  const money = createLocale(language, currency).formatMoney(123_450, currency);
  expect(money.replace(/\p{Cf}/gu, '')).toBe(written);
});

test('the starters are translated, and what the seller wrote is not', () => {
  const { translateMethod, translateFooter } = createLocale('fr');
  expect(['Cash', 'card', 'Twint'].map(translateMethod)).toEqual(['Espèces', 'Carte', 'Twint']);
  expect([STARTER_FOOTER, 'Thanks!'].map(translateFooter)).toEqual([
    'Merci de votre confiance.',
    'Thanks!',
  ]);
  expect(getDefaultWording('de')).toEqual({
    receiptTitle: 'Quittung',
    taxName: 'MwSt.',
    taxIdLabel: 'Steuernummer',
  });
});
