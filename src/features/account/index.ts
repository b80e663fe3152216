export type { AccountAdapters, ServerEventType } from './application/ports';
export {
  registerAccountServices,
  SERVER_EVENTS,
  SESSION_STORE,
  type SessionStore,
  startAccount,
} from './application/services';
export { AccountActions } from './components/AccountActions';
export { AccountCard } from './components/AccountCard';
export type { Account } from './domain/account';
export { getBackoffDelayMs } from './domain/backoff';
export { useSession } from './hooks/useSession';
export { SignInScreen } from './screens/SignInScreen';
