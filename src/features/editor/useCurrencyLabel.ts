import { useSettings } from '../../context/queries';
import { getCurrencyLabel } from '../../domain/currency';
import { useEditorState } from './editorContext';

/** The receipt's currency as amounts are shown with it. Empty while it can't be read. */
export function useCurrencyLabel(): string {
  const { defaultCurrency } = useSettings();
  return getCurrencyLabel(
    useEditorState(({ parsed }) => parsed.content.currency),
    defaultCurrency,
  );
}
