import type { Hundredths } from '../domain/money';
import { useSettings } from './queries';
import { useServices } from './services';

/** Formats an amount for the screens: the default currency with its symbol, any other with its code. */
export function useMoney(): (value: Hundredths | bigint, currency: string) => string {
  const { formats } = useServices();
  const { defaultCurrency } = useSettings();
  return (value, currency) => formats.money(value, currency, defaultCurrency);
}
