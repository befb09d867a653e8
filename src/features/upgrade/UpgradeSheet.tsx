import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetContent } from '../../context/overlays';
import { useSettings } from '../../context/queries';
import { useServices } from '../../context/services';
import { FREE_ACTIVE_LIMIT } from '../../domain/allowance';
import { t } from '../../i18n';
import { usePurchase } from './usePurchase';

const BENEFITS = ['unlimited', 'templates', 'look', 'filters', 'exports'] as const;
const UNAVAILABLE = t('pro.outcome.unavailable');
const RETRY_MS = 3000;

function UpgradeSheet({ reason, close }: { reason?: 'limit'; close(isPro?: true): void }) {
  const { purchases, device } = useServices();
  const { isPro } = useSettings();
  const { data: price, refetch } = useQuery({
    queryKey: ['price'],
    queryFn: purchases.price,
    refetchInterval: ({ state }) => state.data === null && RETRY_MS,
  });
  const [message, setMessage] = useState('');
  const { running, start } = usePurchase((text) => {
    setMessage(text);
    // While the store can't name the price, that says it is unavailable, and ends when it is back.
    const dropUnavailable = (current: string) => (current === UNAVAILABLE ? '' : current);
    if (text) void refetch().then(({ data }) => data === null && setMessage(dropUnavailable));
  });
  const shown = message || (price === null ? UNAVAILABLE : '');

  // Pro can also arrive by itself, after a pending payment.
  useEffect(() => {
    if (isPro) close(true);
  }, [isPro, close]);

  return (
    <Sheet
      title={t('pro.title')}
      body={reason ? t('errors.freeLimit', { freeLimit: FREE_ACTIVE_LIMIT }) : t('pro.pitch')}
      testID="upgrade-sheet"
    >
      <Column gap="xs">
        {BENEFITS.map((benefit) => (
          <Row key={benefit}>
            <Icon name="check" color="primary" />
            <AppText fill>{t(`pro.benefits.${benefit}`)}</AppText>
          </Row>
        ))}
      </Column>
      {shown !== '' && !isPro && (
        <Notice tone="warning" icon="info" text={shown} testID="store-message" />
      )}
      <Button
        label={price ? t('pro.buyFor', { price }) : t('pro.buy')}
        testID="buy"
        busy={running === 'buy'}
        onPress={() => start('buy')}
      />
      {device.billing.isSandbox && (
        <AppText kind="caption" color="textMuted" align="center">
          {t('pro.sandbox')}
        </AppText>
      )}
      <Row wrap>
        <Button
          kind="plain"
          grow
          label={t('pro.restore')}
          testID="restore-purchase"
          busy={running === 'restore'}
          onPress={() => start('restore')}
        />
        <Button kind="plain" grow label={t('pro.notNow')} testID="cancel" onPress={close} />
      </Row>
    </Sheet>
  );
}

export const renderUpgradeSheet =
  (reason?: 'limit'): SheetContent<true> =>
  (close) => <UpgradeSheet reason={reason} close={close} />;
