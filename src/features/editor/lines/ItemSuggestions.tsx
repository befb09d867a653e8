import { Keyboard } from 'react-native';
import { Chip, ChipRow } from '../../../components/Chips';
import { useBlockTaps } from '../../../components/TapGuard';
import { useStoreQuery } from '../../../context/queries';
import { useServices } from '../../../context/services';
import type { ItemSuggestion } from '../../../domain/store';
import { t } from '../../../i18n';
import { useEditor, useEditorState } from '../editorContext';
import { getCurrency, getText, toInputName } from '../state/form';

interface ItemSuggestionsProps {
  id: string;
  /** What matches the description as it is typed, or what sells most while there is none. */
  kind: 'matching' | 'mostSold';
}

const LONGEST_NAME = 64;

/** Long names often differ only at their end, so it is the middle that is left out. */
function shorten(name: string): string {
  const letters = [...name.replace(/\s+/g, ' ')];
  if (letters.length <= LONGEST_NAME) return letters.join('');
  return `${letters.slice(0, LONGEST_NAME / 2).join('')}…${letters.slice(-LONGEST_NAME / 2).join('')}`;
}

function SuggestionChips({ id, kind }: ItemSuggestionsProps) {
  const editor = useEditor();
  const { formats } = useServices();
  const blockTaps = useBlockTaps();
  const typed = useEditorState(({ form }) => getText(form, toInputName(id, 'description')));
  const hasPrice = useEditorState(({ form }) => getText(form, toInputName(id, 'price')) !== '');
  const currency = useEditorState(({ form }) => getCurrency(form));
  const { data } = useStoreQuery(['items', typed, currency], async (store) => ({
    currency,
    items: await store.suggestItems(typed, currency),
  }));

  function take(item: ItemSuggestion) {
    editor.takeSuggestion(id, item);
    const price = toInputName(id, 'price');
    if (getText(editor.getState().form, price) === '') editor.focus(price);
    else {
      editor.openLine(id);
      Keyboard.dismiss();
    }
  }

  // The last answer stays while the next is read, but never with another currency's prices.
  const items = (data?.currency === currency ? data.items : []).filter(
    ({ description, unitPrice }) => description !== typed || (!hasPrice && unitPrice !== null),
  );
  if (items.length === 0) return null;
  return (
    <ChipRow scrolls={kind === 'matching'}>
      {items.map((item) => {
        const price = item.unitPrice === null ? '' : formats.amount(item.unitPrice);
        return (
          <Chip
            key={item.description}
            testID="item-suggestion"
            label={t('editor.useItem', { item: `${item.description} ${price}`.trim() })}
            text={shorten(item.description)}
            note={price}
            onPress={blockTaps(() => take(item))}
          />
        );
      })}
    </ChipRow>
  );
}

export function ItemSuggestions({ id, kind }: ItemSuggestionsProps) {
  const name = toInputName(id, 'description');
  const isWanted = useEditorState(({ form, activeInput }) => {
    const isEmpty = getText(form, name).trim() === '';
    return kind === 'mostSold' ? isEmpty : !isEmpty && activeInput === name;
  });
  return isWanted ? <SuggestionChips id={id} kind={kind} /> : null;
}
