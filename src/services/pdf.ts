import memoize from 'lodash/memoize';
import { renderReceipt, type PageSource, type ReceiptPages } from '../documents/pdf/renderReceipt';
import { requireRecord } from '../domain/errors';
import {
  resolvePresentation,
  resolvePrintSettings,
  type ReceiptWithLines,
} from '../domain/receipt';
import type { ShareResult, SendTarget } from '../native/files/types';
import type { Dependencies } from './dependencies';

/** Reads what all pages share, once, and returns a function that gives one receipt's source. */
export async function createSourceLoader({ store, device, formats }: Dependencies) {
  const [settings, templates] = await Promise.all([store.getSettings(), store.listTemplates()]);
  const readLogo = memoize(device.logos.read);
  return async (receipt: ReceiptWithLines): Promise<PageSource> => {
    const { business, style } = resolvePresentation(receipt, settings, templates);
    const logo = style.logoPath && (await readLogo(style.logoPath));
    const print = resolvePrintSettings(receipt, settings, formats.region);
    return { receipt, business, style, logo, print, paper: settings.paper };
  };
}

export async function loadPages(
  deps: Dependencies,
  receipt: ReceiptWithLines,
): Promise<ReceiptPages> {
  const loadSource = await createSourceLoader(deps);
  return renderReceipt(await loadSource(receipt));
}

export async function loadReceipt({ store }: Dependencies, id: string): Promise<ReceiptWithLines> {
  return requireRecord(await store.getReceipt(id));
}

/** Takes a stored receipt only, so that what leaves the phone is on record. */
export async function sendPdf(
  deps: Dependencies,
  receipt: ReceiptWithLines,
  to: SendTarget,
): Promise<{ delivery: ShareResult; name: string }> {
  const pages = await loadPages(deps, receipt);
  if (receipt.status === 'draft') await deps.store.retireNumber(receipt.number);
  return { delivery: await deps.device.sharer.sendPages(pages, to), name: pages.fileName };
}
