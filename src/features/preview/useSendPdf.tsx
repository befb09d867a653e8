import { useRef } from 'react';
import { useOverlays } from '../../context/overlays';
import { useSettings } from '../../context/queries';
import { useServices } from '../../context/services';
import { AppError } from '../../domain/errors';
import type { Receipt, ReceiptContent } from '../../domain/records';
import { t } from '../../i18n';
import type { SendTarget } from '../../native/files/types';
import { loadReceipt, sendPdf } from '../../services/pdf';
import { BusinessSheet } from './BusinessSheet';

/** Sends a receipt's PDF, and offers to take the business name if the page would lack one. */
export function useSendPdf(receipt: Receipt) {
  const deps = useServices();
  const { showSheet, toast } = useOverlays();
  const { business } = useSettings();
  const lacksBusiness = !(receipt.businessSnapshot ?? business).name;
  const hasAnswered = useRef(false);

  /** Whether the user wants to go on, with or without the name. */
  async function askForBusiness(): Promise<boolean> {
    const goesOn = (await showSheet<true>((close) => <BusinessSheet close={close} />)) === true;
    hasAnswered.current ||= goesOn;
    return goesOn;
  }

  /** Asks only if the name is missing, and not again on this screen once it has an answer. */
  const offerBusiness = async () => !lacksBusiness || hasAnswered.current || askForBusiness();

  /** `unsaved` is what an open editor holds. */
  async function send(to: SendTarget, unsaved?: ReceiptContent): Promise<void> {
    const stored = await loadReceipt(deps, receipt.id);
    if (stored.status === 'draft' && (unsaved ?? stored).lines.length === 0) {
      throw new AppError('noLines');
    }
    if (!(await offerBusiness())) return;
    // Saved first, so that a number which has left the phone is never given out again.
    if (unsaved) await deps.store.saveDraft(receipt.id, unsaved);
    const { delivery, name } = await sendPdf(deps, await loadReceipt(deps, receipt.id), to);
    if (delivery === 'saved') toast(t('preview.saved', { name }));
  }

  return { lacksBusiness, askForBusiness, send };
}
