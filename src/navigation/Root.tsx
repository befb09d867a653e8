import { QueryClientProvider } from '@tanstack/react-query';
import { startTransition, useCallback, useEffect, useMemo, useState } from 'react';
import { ServicesContext } from '../context/services';
import type { Device } from '../native/ports';
import type { Kit } from '../services/kit';
import { purchasesOf } from '../services/purchases';
import { bootOn, type Boot } from './boot';
import { Running } from './Running';

export function Root({ device }: { device: Device }) {
  const [start] = useState(() => bootOn(device));
  const [boot, setBoot] = useState<Boot>();

  const launch = useCallback(
    (failed?: Kit) => {
      // A transition draws in slices, and the database's steps go on between them.
      void start(failed).then((next) => startTransition(() => setBoot(next)));
    },
    [start],
  );
  useEffect(() => launch(), [launch]);

  const services = useMemo(
    () => boot && { ...boot.kit, purchases: purchasesOf(boot.kit), relaunch: () => launch() },
    [boot, launch],
  );

  if (!boot || !services) return null;
  return (
    <QueryClientProvider key={boot.run} client={boot.client}>
      <ServicesContext value={services}>
        <Running boot={boot} reopen={() => launch(boot.kit)} />
      </ServicesContext>
    </QueryClientProvider>
  );
}
