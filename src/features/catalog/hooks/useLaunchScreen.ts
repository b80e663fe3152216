import { useStore } from 'zustand';

import { useService } from '../../../shared/di';
import { CATALOG_SERVICE } from '../application/services';

export interface LaunchViewModel {
  isConnectionNeeded: boolean;
  downloadProgress: number;
  retry: () => void;
}

export function useLaunchScreen(): LaunchViewModel {
  const service = useService(CATALOG_SERVICE);
  const { downloadProgress, hasRefreshFailed } = useStore(service.store);
  return {
    isConnectionNeeded: hasRefreshFailed && downloadProgress === null,
    downloadProgress: downloadProgress ?? 0,
    retry: () => service.refresh(),
  };
}
