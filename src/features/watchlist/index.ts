export { registerWatchlistServices, startWatchlist, WATCHLIST_SERVICE } from './application/services';
export { SaveButton, SaveIconButton } from './components/SaveButtons';
export { CompareScreen } from './screens/CompareScreen';
export { WatchlistScreen } from './screens/WatchlistScreen';
