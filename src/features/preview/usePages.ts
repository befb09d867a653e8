import { useStored } from '../../context/queries';
import { useServices } from '../../context/services';
import { withContent } from '../../domain/receipt';
import type { ReceiptContent } from '../../domain/records';
import { pagesOf, storedReceipt } from '../../services/pdf';

/** A receipt's pages: as it is stored or, with `unsaved`, as it would be. */
export function usePages(id: string, unsaved?: ReceiptContent) {
  const kit = useServices();
  return useStored(['pages', id, unsaved], async () => {
    const stored = await storedReceipt(kit, id);
    return pagesOf(kit, unsaved ? withContent(stored, unsaved) : stored);
  });
}
