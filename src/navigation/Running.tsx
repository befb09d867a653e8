import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { OverlayHost } from '../components/OverlayHost';
import { SettingsContext, useStored } from '../context/queries';
import { ServicesContext, useServices } from '../context/services';
import { upgradeSheet } from '../features/upgrade';
import { tidyUp, type Launch } from '../services/launch';
import { purchasesOf } from '../services/purchases';
import { Routes } from './Routes';
import { Themed } from './Themed';
import { Welcome } from './Welcome';

interface RunningProps {
  launched: Launch;
  hasSeenDisclaimer: boolean;
  relaunch(): void;
}

/** Asks the store about Pro at launch, on each return to the app, and when the store calls. */
function useUpkeep() {
  const services = useServices();
  useEffect(() => {
    const refresh = () => void services.purchases.refresh();
    refresh();
    void tidyUp(services);
    const resume = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    const stopListening = services.device.billing.onChange(refresh);
    return () => {
      resume.remove();
      stopListening();
    };
  }, [services]);
}

function Screens({ launched, hasSeenDisclaimer, relaunch }: RunningProps) {
  const { preferences } = launched.kit.device;
  const { data: settings = launched.settings } = useStored(['settings'], (store) =>
    store.getSettings(),
  );
  const [isWelcomed, setWelcomed] = useState(hasSeenDisclaimer);
  const { theme } = settings;
  useUpkeep();

  useEffect(() => void preferences.write({ theme }).catch(console.warn), [preferences, theme]);

  function accept() {
    setWelcomed(true);
    preferences.write({ hasSeenDisclaimer: true }).catch(console.warn);
  }

  return (
    <SettingsContext value={settings}>
      <Themed choice={theme}>
        <ErrorBoundary onRetry={relaunch}>
          {isWelcomed ? (
            <OverlayHost upgradeSheet={upgradeSheet}>
              <Routes unsavedWork={launched.unsavedWork} />
            </OverlayHost>
          ) : (
            <Welcome onAccept={accept} />
          )}
        </ErrorBoundary>
      </Themed>
    </SettingsContext>
  );
}

/** The app, once its database is open. */
export function Running(props: RunningProps) {
  const { launched, relaunch } = props;
  const services = useMemo(
    () => ({ ...launched.kit, purchases: purchasesOf(launched.kit), relaunch }),
    [launched, relaunch],
  );
  return (
    <ServicesContext value={services}>
      <Screens {...props} />
    </ServicesContext>
  );
}
