import symbols from 'currency-symbol-map/map';
import omit from 'lodash/omit';

// The library gives these the sign of another currency.
const SYMBOLS: Partial<Record<string, string>> = omit(symbols, ['CUP', 'KGS', 'UZS', 'XPF']);

/** The seller's default currency has its symbol, and any other its code: many share `$`. */
export const getCurrencyLabel = (currency: string, defaultCurrency: string): string =>
  (currency === defaultCurrency && SYMBOLS[currency]) || currency;

const normalize = (sign: string) => sign.toLowerCase().replace(/\.$/, '');
// The library lacks the words that are written for rupees, francs, yen, yuan and won.
const WORDS = ['rs', 'fr', '円', '元', '원'];
const KNOWN = new Set([...Object.entries(symbols).flat().map(normalize), ...WORDS]);

/** Whether this text, typed before or after a number, names a real currency. */
export function isCurrencySign(sign: string, side: 'before' | 'after'): boolean {
  // "50¢" is not fifty, and "5M" is not five lotis.
  if (/[¢￠]/.test(sign) || (side === 'after' && /^[a-z]\.?$/i.test(sign))) return false;
  const country = /^([a-z]{2,3})\$$/i.exec(sign)?.[1]?.toLowerCase();
  if (country)
    return (
      KNOWN.has(`${country}$`) ||
      [country, `${country}d`, `${country}n`].some((code) => KNOWN.has(code))
    );
  return /^(\p{Sc}|A\$)$/u.test(sign) || KNOWN.has(normalize(sign));
}
