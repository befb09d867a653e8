import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { Failure } from '../components/EmptyState';
import { Standalone } from '../components/Standalone';
import { failureText, t } from '../i18n';
import type { Device } from '../native/ports';
import { bootOn, type Boot } from './boot';
import { Running } from './Running';
import { Themed } from './Themed';

/** Shows the app, or why its database would not open. Until then the splash screen stays. */
export function Root({ device }: { device: Device }) {
  const [start] = useState(() => bootOn(device));
  const [{ boot, run }, setState] = useState<{ boot?: Boot; run: number }>({ run: 0 });

  const relaunch = useCallback(() => {
    void start().then((next) => setState((last) => ({ boot: next, run: last.run + 1 })));
  }, [start]);
  useEffect(relaunch, [relaunch]);

  if (!boot) return null;
  if ('error' in boot) {
    return (
      <Themed choice={boot.preferences.theme}>
        <Standalone>
          <Failure title={t('common.cantOpen')} body={failureText(boot.error)} onRetry={relaunch} />
        </Standalone>
      </Themed>
    );
  }
  return (
    <QueryClientProvider key={run} client={boot.client}>
      <Running
        launched={boot.launched}
        hasSeenDisclaimer={boot.preferences.hasSeenDisclaimer}
        relaunch={relaunch}
      />
    </QueryClientProvider>
  );
}
