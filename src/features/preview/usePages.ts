import { useStoreQuery } from '../../context/queries';
import { useServices } from '../../context/services';
import { applyContent } from '../../domain/receipt';
import type { ReceiptContent } from '../../domain/records';
import { loadPages, loadReceipt } from '../../services/pdf';

/** A receipt's pages: as it is stored or, with `unsaved`, as it would be. */
export function usePages(id: string, unsaved?: ReceiptContent) {
  const deps = useServices();
  return useStoreQuery(['pages', id, unsaved], async () => {
    const stored = await loadReceipt(deps, id);
    return loadPages(deps, unsaved ? applyContent(stored, unsaved) : stored);
  });
}
