import { useStore } from 'zustand';

import { useService } from '../../../shared/di';
import { SESSION_STORE } from '../application/services';
import type { SessionState } from '../application/SessionService';

export function useSession(): SessionState {
  return useStore(useService(SESSION_STORE));
}
