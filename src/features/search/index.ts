export { registerSearchServices, startSearch } from './application/services';
export { SearchScreen } from './screens/SearchScreen';
