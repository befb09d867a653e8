import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { CenteredScreen } from '../components/CenteredScreen';
import { ErrorState } from '../components/EmptyState';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { OverlayHost } from '../components/sheets/OverlayHost';
import { SettingsContext, settingsQuery } from '../context/queries';
import { useServices } from '../context/services';
import { AppThemeProvider } from '../design/AppThemeProvider';
import { renderUpgradeSheet } from '../features/upgrade';
import { WelcomeScreen } from '../features/welcome';
import { t, translateError } from '../i18n';
import { hideSplash } from '../native/system/appearance';
import { RootNavigator } from '../navigation/RootNavigator';
import { BackgroundTasks } from './BackgroundTasks';
import type { Boot } from './boot';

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
        <OverlayHost upgradeSheet={renderUpgradeSheet}>
          <RootNavigator unsavedWork={boot.unsavedWork} />
        </OverlayHost>
      ) : (
        <WelcomeScreen onAccept={accept} />
      )}
    </ErrorBoundary>
  );
}

/** The app, or why its database would not open. */
export function AppShell({ boot, reopen }: { boot: Boot; reopen(): void }) {
  const query = useQuery({ ...settingsQuery(boot.deps.store), retryOnMount: false });
  const { data: settings, error } = query;
  // A change of settings then redraws only what reads them, and not the navigators.
  const screens = useMemo(() => <Screens boot={boot} />, [boot]);

  useEffect(() => hideSplash(), []);

  return (
    <AppThemeProvider choice={(settings ?? boot.preferences).theme}>
      {settings ? (
        <SettingsContext value={settings}>
          {screens}
          <BackgroundTasks />
        </SettingsContext>
      ) : (
        <CenteredScreen>
          <ErrorState title={t('common.cantOpen')} body={translateError(error)} onRetry={reopen} />
        </CenteredScreen>
      )}
    </AppThemeProvider>
  );
}
