import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSettings, useStoreQuery } from '../context/queries';
import { useServices } from '../context/services';
import { removeLeftoverFiles } from '../services/launch';

/** What goes on behind the screens once the database is open. */
export function BackgroundTasks() {
  const services = useServices();
  const { theme, isPro } = useSettings();
  const { preferences } = services.device;
  const { data: hasReceipts } = useStoreQuery(
    ['hasReceipts'],
    async (store) => (await store.countChanges(null, 1)).receipts > 0,
  );

  // These are needed where the database is not open yet, or is damaged or gone.
  useEffect(() => {
    const known = hasReceipts === undefined ? {} : { hasReceipts };
    preferences.write({ theme, isPro, ...known }).catch(console.warn);
  }, [preferences, theme, isPro, hasReceipts]);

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
