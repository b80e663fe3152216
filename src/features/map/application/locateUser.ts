import type { LocationService, Position } from '../../../shared/device';
import { isInsideUae } from '../../../shared/geo';

export const POSITION_TIMEOUT_MS = 15_000;

export type LocationFailure = 'PERMISSION_REFUSED' | 'UNAVAILABLE' | 'OUTSIDE_UAE';

function readFirstPosition(locationService: LocationService, signal: AbortSignal): Promise<Position | null> {
  return new Promise(resolve => {
    const resolveWithoutPosition = (): void => finishWatch(null);
    const stopWatching = locationService.watchPosition(finishWatch, resolveWithoutPosition);
    const timer = setTimeout(resolveWithoutPosition, POSITION_TIMEOUT_MS);
    signal.addEventListener('abort', resolveWithoutPosition);

    function finishWatch(position: Position | null): void {
      stopWatching();
      clearTimeout(timer);
      signal.removeEventListener('abort', resolveWithoutPosition);
      resolve(position);
    }
  });
}

/** Approximate location is enough for the map, so a user who chose it is not asked again. */
export async function locateUser(
  locationService: LocationService,
  signal: AbortSignal,
): Promise<Position | LocationFailure> {
  let permission = await locationService.checkPermission();
  if (permission === 'undetermined') {
    permission = await locationService.requestPermission();
  }
  if (permission === 'undetermined' || permission === 'blocked') {
    return 'PERMISSION_REFUSED';
  }
  const position = signal.aborted ? null : await readFirstPosition(locationService, signal);
  if (!position) {
    return 'UNAVAILABLE';
  }
  return isInsideUae(position) ? position : 'OUTSIDE_UAE';
}
