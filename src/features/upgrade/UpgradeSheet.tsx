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

function UpgradeSheet({ reason, close }: { reason?: 'limit'; close(): void }) {
  const { purchases, device } = useServices();
  const { isPro } = useSettings();
  const { data: price } = useQuery({ queryKey: ['price'], queryFn: purchases.price });
  const [message, setMessage] = useState<string | null>(null);
  const { running, start } = usePurchase(setMessage);
  const shown = message ?? (price === null ? t('pro.outcome.unavailable') : '');

  // Pro can also arrive by itself, after a pending payment.
  useEffect(() => {
    if (isPro) close();
  }, [isPro, close]);

  return (
    <Sheet
      title={t('pro.title')}
      body={reason ? t('pro.limitReached', { freeLimit: FREE_ACTIVE_LIMIT }) : t('pro.pitch')}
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
  (reason?: 'limit'): SheetContent<never> =>
  (close) => <UpgradeSheet reason={reason} close={close} />;
