export { BuildingScreen } from './screens/BuildingScreen';
