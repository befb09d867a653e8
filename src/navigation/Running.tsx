import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Failure } from '../components/EmptyState';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { OverlayHost } from '../components/OverlayHost';
import { Standalone } from '../components/Standalone';
import { SettingsContext, settingsQuery } from '../context/queries';
import { useServices } from '../context/services';
import { firstSettings } from '../domain/defaults';
import { upgradeSheet } from '../features/upgrade';
import { failureText, t } from '../i18n';
import { dropSplash } from '../native/appearance';
import type { Boot } from './boot';
import { Routes } from './Routes';
import { Themed } from './Themed';
import { Upkeep } from './Upkeep';
import { Welcome } from './Welcome';

const UNREAD = { ...firstSettings({ currency: 'USD', paper: 'a4' }), schemaVersion: 0 };

function Screens({ boot }: { boot: Boot }) {
  const { device, relaunch } = useServices();
  const [isWelcomed, setWelcomed] = useState(boot.preferences.hasSeenDisclaimer);

  function accept() {
    setWelcomed(true);
    device.preferences.write({ hasSeenDisclaimer: true }).catch(console.warn);
  }

  return (
    <ErrorBoundary onRetry={relaunch}>
      {isWelcomed ? (
        <OverlayHost upgradeSheet={upgradeSheet}>
          <Routes unsavedWork={boot.unsavedWork} />
        </OverlayHost>
      ) : (
        <Welcome onAccept={accept} />
      )}
    </ErrorBoundary>
  );
}

/**
 * The app, or why its database would not open. The screens are drawn while it opens, unseen and on
 * stand-in settings, and are shown once the real ones are read.
 */
export function Running({ boot, reopen }: { boot: Boot; reopen(): void }) {
  const { data: settings, error } = useQuery(settingsQuery(boot.kit.store));
  const screens = useMemo(() => <Screens boot={boot} />, [boot]);
  const isKnown = Boolean(settings ?? error);

  useEffect(() => {
    if (isKnown) dropSplash();
  }, [isKnown]);

  return (
    <Themed choice={(settings ?? boot.preferences).theme}>
      {error && !settings ? (
        <Standalone>
          <Failure title={t('common.cantOpen')} body={failureText(error)} onRetry={reopen} />
        </Standalone>
      ) : (
        <SettingsContext value={settings ?? UNREAD}>
          {/* Never flattened, or showing it would move the native stack to another parent. */}
          <View
            collapsable={false}
            aria-hidden={!settings}
            style={[styles.fill, !settings && styles.unseen]}
          >
            {screens}
          </View>
          {settings && <Upkeep />}
        </SettingsContext>
      )}
    </Themed>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unseen: { opacity: 0, pointerEvents: 'none' },
});
