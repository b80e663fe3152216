import { useActorRef, useSelector } from '@xstate/react';
import { useEffect } from 'react';

import { CRASH_REPORTER, LOCATION_SERVICE } from '../../../shared/device';
import { useService } from '../../../shared/di';
import type { Coordinate } from '../../../shared/geo';
import { arMachine, type ArStatus, selectStatus } from '../application/arMachine';
import { CAMERA_SERVICE, MOTION_SENSORS } from '../application/ports';
import { DEMO_POSITION } from '../domain/demo';

interface ArMachineResult {
  status: ArStatus;
  observer: Coordinate | null;
  requestPermissions(): void;
}

export function useArMachine(isActive: boolean, isDemo: boolean): ArMachineResult {
  const actor = useActorRef(arMachine, {
    input: {
      camera: useService(CAMERA_SERVICE),
      location: useService(LOCATION_SERVICE),
      sensors: useService(MOTION_SENSORS),
      crashReporter: useService(CRASH_REPORTER),
    },
  });

  useEffect(() => {
    if (isDemo) {
      actor.send({ type: 'START_DEMO' });
    } else {
      actor.send({ type: isActive ? 'START_CAMERA' : 'SUSPEND' });
    }
  }, [actor, isActive, isDemo]);

  const status = useSelector(actor, selectStatus);
  const observer = useSelector(actor, snapshot => snapshot.context.observer);
  return {
    status,
    observer: status === 'demo' ? DEMO_POSITION : observer,
    requestPermissions: () => actor.send({ type: 'REQUEST_PERMISSIONS' }),
  };
}
