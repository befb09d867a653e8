import { useOverlays } from '../context/overlays';
import { useStoreQuery } from '../context/queries';
import { FREE_ACTIVE_LIMIT, hasFreeSlot } from '../domain/allowance';
import { t } from '../i18n';
import { Button } from './Button';
import { Notice } from './Notice';

/** How much of the free plan is used, from the first receipt on. */
export function AllowanceBanner({ offersPro }: { offersPro?: boolean }) {
  const { openUpgrade } = useOverlays();
  const { data: used } = useStoreQuery(['allowance'], (store) => store.countAllowanceUsed());
  if (used == null) return null;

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
