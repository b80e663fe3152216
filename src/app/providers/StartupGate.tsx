import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { LaunchScreen, useIsCatalogReady } from '../../features/catalog';
import type { Container } from '../../shared/di';
import { startServices } from '../container';

type Startup = { status: 'starting' | 'started' } | { status: 'failed'; error: unknown };

/** Runs the services while mounted, and renders its children once stored state and a catalog are available. */
export function StartupGate({ container, children }: PropsWithChildren<{ container: Container }>): ReactNode {
  const [startup, setStartup] = useState<Startup>({ status: 'starting' });
  const isCatalogReady = useIsCatalogReady();

  useEffect(() => {
    const starting = startServices(container).then(
      stopServices => {
        setStartup({ status: 'started' });
        return stopServices;
      },
      error => setStartup({ status: 'failed', error }),
    );
    return () => {
      void starting.then(stopServices => stopServices?.());
    };
  }, [container]);

  if (startup.status === 'failed') {
    throw startup.error;
  }
  if (startup.status === 'starting') {
    return null;
  }
  return isCatalogReady ? children : <LaunchScreen />;
}
