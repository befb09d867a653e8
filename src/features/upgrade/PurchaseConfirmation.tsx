import { useEffect, useRef } from 'react';
import { useOverlays } from '../../context/overlays';
import { useSettings } from '../../context/queries';
import { t } from '../../i18n';

/** Confirms Pro whenever it arrives: at once, or long after a pending payment. */
export function PurchaseConfirmation() {
  const { isPro } = useSettings();
  const { toast } = useOverlays();
  const wasPro = useRef(isPro);
  useEffect(() => {
    if (isPro && !wasPro.current) toast(t('pro.outcome.unlocked'));
    wasPro.current = isPro;
  }, [isPro, toast]);
  return null;
}
