import { useOverlays } from '../context/overlays';
import { useSettings, useStored } from '../context/queries';
import { ACTIVE_FILTER, FREE_ACTIVE_LIMIT, hasFreeSlot } from '../domain/allowance';
import { NO_FILTER } from '../domain/defaults';
import { t } from '../i18n';
import { Button } from './Button';
import { Notice } from './Notice';

/** How much of the free plan is used, from the first receipt on. */
export function Allowance({ offersPro }: { offersPro?: boolean }) {
  const { isPro } = useSettings();
  const { openUpgrade } = useOverlays();
  const { data } = useStored(
    ['allowance'],
    (store) => Promise.all([store.countReceipts(ACTIVE_FILTER), store.listReceipts(NO_FILTER, 1)]),
    !isPro,
  );
  const [used = 0, newest = []] = data ?? [];
  if (isPro || newest.length === 0) return null;

  return (
    <Notice
      tone={hasFreeSlot(used) ? 'good' : 'warning'}
      testID="allowance"
      text={t('allowance.used', { used, limit: FREE_ACTIVE_LIMIT })}
    >
      {offersPro && (
        <Button kind="plain" label={t('allowance.action')} onPress={() => void openUpgrade()} />
      )}
    </Notice>
  );
}
