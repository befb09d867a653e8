import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { OverlayHost } from '../components/sheets/OverlayHost';
import { SettingsContext, settingsQuery } from '../context/queries';
import { useServices } from '../context/services';
import { AppThemeProvider } from '../design/AppThemeProvider';
import { DataJobsProvider } from '../features/backup';
import { renderUpgradeSheet } from '../features/upgrade';
import { WelcomeScreen } from '../features/welcome';
import { hideSplash } from '../native/system/appearance';
import { RootNavigator } from '../navigation/RootNavigator';
import { BackgroundTasks } from './BackgroundTasks';
import type { Boot } from './boot';
import { FailureScreen } from './FailureScreen';

function Screens({ boot }: { boot: Boot }) {
  const { device } = useServices();
  const [isWelcomed, setWelcomed] = useState(boot.preferences.hasSeenDisclaimer);

  function accept() {
    setWelcomed(true);
    device.preferences.write({ hasSeenDisclaimer: true }).catch(console.warn);
  }

  return isWelcomed ? (
    <RootNavigator unsavedWork={boot.unsavedWork} />
  ) : (
    <WelcomeScreen onAccept={accept} />
  );
}

/** The app, or why its database would not open. */
export function AppShell({ boot, reopen }: { boot: Boot; reopen(): void }) {
  const { relaunch } = useServices();
  const query = useQuery({ ...settingsQuery(boot.deps.store), retryOnMount: false });
  const { data: settings, error } = query;
  // A change of settings then redraws only what reads them, and not the navigators.
  const screens = useMemo(() => <Screens boot={boot} />, [boot]);

  useEffect(() => hideSplash(), []);

  return (
    <AppThemeProvider choice={(settings ?? boot.preferences).theme}>
      <SettingsContext value={settings ?? null}>
        <ErrorBoundary onRetry={relaunch}>
          <OverlayHost upgradeSheet={renderUpgradeSheet}>
            <DataJobsProvider>
              {settings ? screens : error && <FailureScreen error={error} onRetry={reopen} />}
            </DataJobsProvider>
          </OverlayHost>
        </ErrorBoundary>
        {settings && <BackgroundTasks />}
      </SettingsContext>
    </AppThemeProvider>
  );
}
