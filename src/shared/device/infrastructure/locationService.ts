import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

import type { LocationPermission, LocationService } from '../ports';

/** The key in Info.plist's NSLocationTemporaryUsageDescriptionDictionary. */
const PRECISE_LOCATION_PURPOSE_KEY = 'CameraLabels';
const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
const ANDROID_PERMISSIONS = [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION];

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  maximumAge: 10_000,
};

function convertRefusal(status: PermissionStatus): LocationPermission {
  return status === 'denied' ? 'undetermined' : 'blocked';
}

function convertAndroidStatuses(statuses: Record<string, PermissionStatus>): LocationPermission {
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
    return 'granted';
  }
  const coarseStatus = statuses[ACCESS_COARSE_LOCATION];
  return coarseStatus === 'granted' ? 'approximate' : convertRefusal(coarseStatus);
}

async function checkIosPermission(): Promise<LocationPermission> {
  const status = await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  if (status !== 'granted') {
    return convertRefusal(status);
  }
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
}

async function requestIosPermission(): Promise<LocationPermission> {
  if ((await checkIosPermission()) === 'approximate') {
    await requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY });
  } else {
    await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  }
  return checkIosPermission();
}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });
  const isIos = Platform.OS === 'ios';
  return {
    checkPermission: async () =>
      isIos ? checkIosPermission() : convertAndroidStatuses(await checkMultiple(ANDROID_PERMISSIONS)),
    requestPermission: async () =>
      isIos ? requestIosPermission() : convertAndroidStatuses(await requestMultiple(ANDROID_PERMISSIONS)),
    watchPosition(onPosition, onUnavailable) {
      const watchId = Geolocation.watchPosition(
        ({ coords }) => onPosition({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
        onUnavailable,
        WATCH_OPTIONS,
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
