import mapValues from 'lodash/mapValues';
import { formatPlainAmount } from '../../../domain/money';
import type { DecimalMark } from '../../../domain/parseNumber';
import type { ItemSuggestion } from '../../../domain/store';
import { isCorrection } from '../../../domain/text';
import { getCurrency, type EditorForm, type LineForm } from './form';

const hasTypedPrice = (line: LineForm): boolean =>
  line.price.trim() !== '' && line.suggested?.price == null;

/** Puts a suggestion on a line. What the user set themselves stays. */
export function applySuggestion(
  line: LineForm,
  item: ItemSuggestion,
  currency: string,
  mark: DecimalMark,
): LineForm {
  const { description, unitPrice } = item;
  const isOwnUntaxed = line.untaxed && !line.suggested?.untaxed;
  const offered = unitPrice === null ? '' : formatPlainAmount(unitPrice, mark);
  const price = hasTypedPrice(line) ? null : offered;
  return {
    ...line,
    description,
    price: price ?? line.price,
    untaxed: isOwnUntaxed || item.untaxed,
    suggested: { description, currency, price, untaxed: item.untaxed && !isOwnUntaxed },
  };
}

/** A suggested price and No tax leave with their item or currency, and come back with it. */
function followSuggestion(line: LineForm, currency: string): LineForm {
  const { suggested } = line;
  if (!suggested) return line;
  const isSameItem = isCorrection(suggested.description, line.description);
  const isPriced = isSameItem && suggested.currency === currency;
  return {
    ...line,
    price: suggested.price === null ? line.price : isPriced ? suggested.price : '',
    untaxed: suggested.untaxed ? isSameItem : line.untaxed,
  };
}

export function editLine(line: LineForm, change: Partial<LineForm>, currency: string): LineForm {
  const suggested = line.suggested && {
    ...line.suggested,
    ...('price' in change && { price: null }),
    ...('untaxed' in change && { untaxed: false }),
  };
  return followSuggestion({ ...line, ...change, suggested }, currency);
}

export function changeCurrency(form: EditorForm, typed: string): EditorForm {
  const next = { ...form, currency: typed };
  const currency = getCurrency(next);
  // A code that is half typed is not yet another currency.
  if (currency.length !== 3) return next;
  return { ...next, lines: mapValues(form.lines, (line) => followSuggestion(line, currency)) };
}
