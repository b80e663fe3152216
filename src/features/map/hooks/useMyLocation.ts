import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CRASH_REPORTER, LINKS, LOCATION_SERVICE, type Position } from '../../../shared/device';
import { useService } from '../../../shared/di';
import { useShowToast } from '../../../shared/ui';
import { locateUser, type LocationFailure } from '../application/locateUser';

export interface MyLocation {
  /** Where the user was at the last request. */
  position: Position | null;
  isLocating: boolean;
  requestPosition(): void;
}

export function useMyLocation(onLocate: (position: Position) => void): MyLocation {
  const { t } = useTranslation(['map', 'common']);
  const locationService = useService(LOCATION_SERVICE);
  const links = useService(LINKS);
  const crashReporter = useService(CRASH_REPORTER);
  const showToast = useShowToast();
  const [position, setPosition] = useState<Position | null>(null);
  const [isLocating, setIsLocating] = useState(false);
  const requestRef = useRef<AbortController>(null);

  useEffect(() => () => requestRef.current?.abort(), []);

  function showFailure(failure: LocationFailure): void {
    const settingsAction = {
      label: t('common:actions.openSettings'),
      onPress: () => links.openSettings().catch(error => crashReporter.reportError(error)),
    };
    showToast({
      text: t(`location.${failure}`),
      action: failure === 'PERMISSION_REFUSED' ? settingsAction : undefined,
    });
  }

  async function requestPosition(): Promise<void> {
    requestRef.current?.abort();
    requestRef.current = new AbortController();
    const { signal } = requestRef.current;
    setIsLocating(true);
    const result = await locateUser(locationService, signal).catch((error): LocationFailure => {
      crashReporter.reportError(error);
      return 'UNAVAILABLE';
    });
    if (signal.aborted) {
      return;
    }
    setIsLocating(false);
    if (typeof result === 'string') {
      showFailure(result);
    } else {
      setPosition(result);
      onLocate(result);
    }
  }

  return { position, isLocating, requestPosition };
}
