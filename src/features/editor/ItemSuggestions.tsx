import { Chip, ChipRow } from '../../components/Chips';
import { useStoreQuery } from '../../context/queries';
import { useServices } from '../../context/services';
import { formatPlainAmount } from '../../domain/money';
import type { ItemSuggestion } from '../../domain/store';
import { t } from '../../i18n';
import { useEditor, useEditorValue } from './editorContext';
import { isBlank, lineField, typedCurrency } from './form';

function Offered({ id }: { id: string }) {
  const { session, fields } = useEditor();
  const { formats } = useServices();
  const typed = useEditorValue(() => session.textOf(lineField(id, 'description')));
  const hasPrice = useEditorValue(() => session.textOf(lineField(id, 'price')) !== '');
  const currency = useEditorValue(({ form }) => typedCurrency(form));
  const { data = [] } = useStoreQuery(['items', typed, currency], (store) =>
    store.suggestItems(typed, currency),
  );

  function take({ description, unitPrice }: ItemSuggestion) {
    const price = lineField(id, 'price');
    session.set(lineField(id, 'description'), description);
    if (unitPrice === null) fields.focus(price);
    else session.set(price, formatPlainAmount(unitPrice, formats.mark));
  }

  const useful = data.filter(
    ({ description, unitPrice }) => description !== typed || (!hasPrice && unitPrice !== null),
  );
  if (useful.length === 0) return null;
  return (
    <ChipRow scrolls>
      {useful.map((item) => {
        const price = item.unitPrice === null ? '' : formats.amount(item.unitPrice);
        return (
          <Chip
            key={item.description}
            testID="item-suggestion"
            label={t('editor.useItem', { item: `${item.description} ${price}`.trim() })}
            text={item.description}
            note={price}
            onPress={() => take(item)}
          />
        );
      })}
    </ChipRow>
  );
}

/** Earlier items: those that match what is being typed or, on a blank last line, the latest. */
export function ItemSuggestions({ id }: { id: string }) {
  const isWanted = useEditorValue(({ active, order, form }) => {
    const line = form.lines[id];
    return (
      active === lineField(id, 'description') || (order.at(-1) === id && line && isBlank(line))
    );
  });
  return isWanted ? <Offered id={id} /> : null;
}
