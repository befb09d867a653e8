import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSettings } from '../context/queries';
import { useServices } from '../context/services';
import { removeLeftoverFiles } from '../services/launch';

/** What goes on behind the screens once the database is open. */
export function BackgroundTasks() {
  const services = useServices();
  const { theme } = useSettings();
  const { preferences } = services.device;

  // The web page's background and the failure screen need the theme without the database.
  useEffect(() => void preferences.write({ theme }).catch(console.warn), [preferences, theme]);

  // The store is asked about Pro at launch, on each return to the app, and when it calls.
  useEffect(() => {
    const refresh = () => void services.purchases.refresh();
    refresh();
    void removeLeftoverFiles(services);
    const resume = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    const stopListening = services.device.billing.onChange(refresh);
    return () => {
      resume.remove();
      stopListening();
    };
  }, [services]);

  return null;
}
