import { receiptPages, type ReceiptPages } from '../documents/pdf/receiptPages';
import { presentationOf, type ReceiptWithLines } from '../domain/receipt';
import { found } from '../domain/refusal';
import { pageLabels } from '../i18n/pageLabels';
import type { Delivery, Destination } from '../native/ports';
import type { Kit } from './kit';

export async function pagesOf(kit: Kit, receipt: ReceiptWithLines): Promise<ReceiptPages> {
  const { store, device, formats } = kit;
  const settings = await store.getSettings();
  const { business, look } = presentationOf(receipt, settings, await store.listTemplates());
  const logo = look.logoPath && (await device.logos.read(look.logoPath));
  return receiptPages(
    { receipt, business, look, logo, paper: settings.paper },
    pageLabels,
    formats,
  );
}

export async function storedReceipt({ store }: Kit, id: string): Promise<ReceiptWithLines> {
  return found(await store.getReceipt(id));
}

/** Takes a stored receipt only, so that what leaves the phone is on record. */
export async function sendPdf(
  kit: Kit,
  receipt: ReceiptWithLines,
  to: Destination | 'print',
): Promise<{ delivery: Delivery; name: string }> {
  const pages = await pagesOf(kit, receipt);
  if (receipt.status === 'draft') await kit.store.retireNumber(receipt.number);
  return { delivery: await kit.device.outbox.sendPages(pages, to), name: pages.fileName };
}
