export { DataSourcesScreen } from './screens/DataSourcesScreen';
export { EstimateMethodScreen } from './screens/EstimateMethodScreen';
export { ProfileScreen } from './screens/ProfileScreen';
