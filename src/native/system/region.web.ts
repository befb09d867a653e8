import countryToCurrency from 'country-to-currency';
import { getLocales } from 'expo-localization';
import type { Region } from '../../i18n/region';

/** A browser names no currency, so it follows from the region. */
export function getRegion(): Region {
  const [locale] = getLocales();
  const currencies: Partial<Record<string, string>> = countryToCurrency;
  return { ...locale, currencyCode: currencies[locale.regionCode ?? ''] ?? null };
}
