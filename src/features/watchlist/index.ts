export { registerWatchlistServices, startWatchlist, WATCHLIST_SERVICE } from './application/services';
export { SaveButton, SaveIconButton } from './components/SaveButtons';
export function WatchlistScreen(): null {
  return null;
}
export function CompareScreen(): null {
  return null;
}
