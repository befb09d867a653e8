import { renderReceipt, type ReceiptPages } from '../documents/pdf/renderReceipt';
import { requireRecord } from '../domain/errors';
import { resolvePresentation, type ReceiptWithLines } from '../domain/receipt';
import { pageLabels } from '../i18n/pageLabels';
import type { ShareResult, ShareTarget } from '../native/files/types';
import type { Dependencies } from './dependencies';

export async function loadPages(
  deps: Dependencies,
  receipt: ReceiptWithLines,
): Promise<ReceiptPages> {
  const { store, device, formats } = deps;
  const settings = await store.getSettings();
  const { business, style } = resolvePresentation(receipt, settings, await store.listTemplates());
  const logo = style.logoPath && (await device.logos.read(style.logoPath));
  return renderReceipt(
    { receipt, business, style, logo, paper: settings.paper },
    pageLabels,
    formats,
  );
}

export async function loadReceipt({ store }: Dependencies, id: string): Promise<ReceiptWithLines> {
  return requireRecord(await store.getReceipt(id));
}

/** Takes a stored receipt only, so that what leaves the phone is on record. */
export async function sendPdf(
  deps: Dependencies,
  receipt: ReceiptWithLines,
  to: ShareTarget | 'print',
): Promise<{ delivery: ShareResult; name: string }> {
  const pages = await loadPages(deps, receipt);
  if (receipt.status === 'draft') await deps.store.retireNumber(receipt.number);
  return { delivery: await deps.device.sharer.sendPages(pages, to), name: pages.fileName };
}
