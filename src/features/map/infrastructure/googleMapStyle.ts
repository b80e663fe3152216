import type { MapStyleElement } from 'react-native-maps';

import type { MapPalette } from '../components/mapColors';

function setColor(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function hideElement(featureType: string, elementType: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

/** Later rules override earlier ones. Metro stations keep their labels, as tenants choose by them. */
export function createGoogleMapStyle(colors: MapPalette): MapStyleElement[] {
  return [
    setColor('all', 'geometry', colors.land),
    setColor('all', 'labels.text.fill', colors.label),
    setColor('all', 'labels.text.stroke', colors.land),
    setColor('landscape.man_made', 'geometry.stroke', colors.outlineStroke),
    setColor('poi.park', 'geometry', colors.park),
    setColor('water', 'geometry', colors.water),
    setColor('road', 'geometry', colors.road),
    setColor('road.highway', 'geometry', colors.highway),
    setColor('transit.line', 'geometry', colors.outlineStroke),
    hideElement('poi', 'labels'),
    hideElement('road', 'labels.icon'),
    hideElement('transit.station.bus', 'labels'),
    hideElement('administrative.land_parcel', 'geometry'),
  ];
}
