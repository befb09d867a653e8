import { useOverlays } from '../../context/overlays';
import { useSettings } from '../../context/queries';
import { useServices } from '../../context/services';
import type { Receipt } from '../../domain/records';
import { t } from '../../i18n';
import type { ShareTarget } from '../../native/files/types';
import { loadReceipt, sendPdf } from '../../services/pdf';
import { BusinessSheet } from './BusinessSheet';

/** Sends a receipt's PDF, and offers to take the business name if the page would lack one. */
export function useSendPdf(receipt: Receipt) {
  const deps = useServices();
  const { showSheet: ask, toast } = useOverlays();
  const { business } = useSettings();
  const lacksBusiness = !(receipt.businessSnapshot ?? business).name;

  /** Whether the user wants to go on, with or without the name. */
  const offerBusiness = async () =>
    !lacksBusiness || (await ask<true>((close) => <BusinessSheet close={close} />)) === true;

  async function send(to: ShareTarget | 'print') {
    const { delivery, name } = await sendPdf(deps, await loadReceipt(deps, receipt.id), to);
    if (delivery === 'saved') toast(t('preview.saved', { name }));
  }

  return { lacksBusiness, offerBusiness, send };
}
