import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { ServicesContext } from '../context/services';
import type { Device } from '../native/types';
import type { Dependencies } from '../services/dependencies';
import { createPurchases } from '../services/purchases';
import { AppShell } from './AppShell';
import { createLauncher, type Boot } from './boot';

/** Draws nothing, under the splash screen, until the settings are read. */
export function Root({ device }: { device: Device }) {
  const [start] = useState(() => createLauncher(device));
  const [boot, setBoot] = useState<Boot>();

  const launch = useCallback((failed?: Dependencies) => void start(failed).then(setBoot), [start]);
  useEffect(() => launch(), [launch]);

  const services = useMemo(
    () => boot && { ...boot.deps, purchases: createPurchases(boot.deps), relaunch: () => launch() },
    [boot, launch],
  );

  if (!boot || !services) return null;
  return (
    <QueryClientProvider key={boot.launchCount} client={boot.client}>
      <ServicesContext value={services}>
        <AppShell boot={boot} reopen={() => launch(boot.deps)} />
      </ServicesContext>
    </QueryClientProvider>
  );
}
