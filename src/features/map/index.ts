export { type MapAdapters, registerMapServices } from './application/services';
export { MapScreen } from './screens/MapScreen';
