import {
  assertEvent,
  assign,
  cancel,
  fromCallback,
  fromPromise,
  matchesState,
  raise,
  setup,
  type StateValue,
} from 'xstate';

import type { CrashReporter, LocationPermission, LocationService, Position } from '../../../shared/device';
import { type Coordinate, isInsideUae } from '../../../shared/geo';
import { type CompassQuality, rateCompass } from '../domain/compassQuality';
import { createLocalPlane, getDistanceM } from '../domain/localPlane';
import type { CameraPermission, CameraService, MotionSensors } from './ports';

const MAX_POSITION_ERROR_M = 150;
/** A smaller move is within GPS noise, and is not worth rebuilding the scene. */
const MIN_OBSERVER_MOVE_M = 8;
const POSITION_LOSS_TIMEOUT_MS = 5000;
const GOOD_COMPASS_DELAY_MS = 500;
const MARGINAL_COMPASS_DELAY_MS = 3000;

export interface ArServices {
  camera: Pick<CameraService, 'checkPermission' | 'requestPermission'>;
  location: LocationService;
  sensors: MotionSensors;
  crashReporter: CrashReporter;
}

interface Permissions {
  camera: CameraPermission;
  location: LocationPermission;
}

interface ArContext {
  services: ArServices;
  permissions: Permissions;
  hasRequestedPermissions: boolean;
  observer: Coordinate | null;
}

type ArEvent =
  | { type: 'START_CAMERA' | 'START_DEMO' | 'SUSPEND' | 'REQUEST_PERMISSIONS' }
  | { type: 'POSITION'; position: Position }
  | { type: 'POSITION_UNAVAILABLE' | 'POSITION_LOST' }
  | { type: `COMPASS.${CompassQuality | 'unavailable'}` };

/** Android cannot tell a refusal from a permission never requested, so after a request both count as refused. */
function isRefused(permission: CameraPermission | LocationPermission, context: ArContext): boolean {
  return permission === 'blocked' || (permission === 'undetermined' && context.hasRequestedPermissions);
}

function isPrecise(position: Position, context: ArContext): boolean {
  return context.permissions.location === 'granted' && position.accuracyM <= MAX_POSITION_ERROR_M;
}

function selectObserver(observer: Coordinate | null, { lat, lon }: Position): Coordinate {
  return observer && getDistanceM(createLocalPlane(observer)(lat, lon)) < MIN_OBSERVER_MOVE_M ? observer : { lat, lon };
}

const getServices = ({ context }: { context: ArContext }): ArServices => context.services;
const getOutput = ({ event }: { event: { output: Permissions } }): Permissions => event.output;
const getError = ({ event }: { event: { error: unknown } }): unknown => event.error;

const arSetup = setup({
  types: { context: {} as ArContext, events: {} as ArEvent, input: {} as ArServices },
  actions: {
    moveObserver: assign(({ context, event }) => {
      assertEvent(event, 'POSITION');
      return { observer: selectObserver(context.observer, event.position) };
    }),
    storePermissions: assign((_, permissions: Permissions) => ({ permissions })),
    reportError: ({ context }, error: unknown) => context.services.crashReporter.reportError(error),
  },
  actors: {
    checkPermissions: fromPromise<Permissions, ArServices>(async ({ input }) => ({
      camera: await input.camera.checkPermission(),
      location: await input.location.checkPermission(),
    })),
    requestPermissions: fromPromise<Permissions, ArServices>(async ({ input }) => ({
      camera: await input.camera.requestPermission(),
      location: await input.location.requestPermission(),
    })),
    watchPosition: fromCallback<ArEvent, ArServices>(({ input, sendBack }) =>
      input.location.watchPosition(
        position => sendBack({ type: 'POSITION', position }),
        () => sendBack({ type: 'POSITION_UNAVAILABLE' }),
      ),
    ),
    watchCompass: fromCallback<ArEvent, ArServices>(({ input, sendBack }) => {
      let previousQuality: CompassQuality | undefined;
      return input.sensors.watchOrientation(
        sample => {
          const quality = rateCompass(sample);
          if (quality !== previousQuality) {
            previousQuality = quality;
            sendBack({ type: `COMPASS.${quality}` });
          }
        },
        () => sendBack({ type: 'COMPASS.unavailable' }),
      );
    }),
  },
});

/** A poor reading hides the labels at once, and they return only after a delay, so they cannot flap at a limit. */
const positioned = arSetup.createStateConfig({
  invoke: { src: 'watchCompass', input: getServices },
  initial: 'startingCompass',
  exit: cancel('positionLoss'),
  on: {
    'COMPASS.unavailable': '.noCompass',
    'COMPASS.poor': '.calibrating',
    POSITION: {
      guard: ({ context, event }) => isInsideUae(event.position) && isPrecise(event.position, context),
      actions: [cancel('positionLoss'), 'moveObserver'],
    },
    // Location providers report brief outages between fixes.
    POSITION_UNAVAILABLE: {
      actions: [
        cancel('positionLoss'),
        raise({ type: 'POSITION_LOST' }, { id: 'positionLoss', delay: POSITION_LOSS_TIMEOUT_MS }),
      ],
    },
  },
  states: {
    startingCompass: { on: { 'COMPASS.good': 'live', 'COMPASS.marginal': 'live' } },
    calibrating: {
      initial: 'poor',
      on: { 'COMPASS.poor': '.poor' },
      states: {
        poor: { on: { 'COMPASS.good': 'acceptable.good', 'COMPASS.marginal': 'acceptable.marginal' } },
        acceptable: {
          initial: 'marginal',
          after: { [MARGINAL_COMPASS_DELAY_MS]: '#live' },
          states: {
            marginal: { on: { 'COMPASS.good': 'good' } },
            good: { after: { [GOOD_COMPASS_DELAY_MS]: '#live' }, on: { 'COMPASS.marginal': 'marginal' } },
          },
        },
      },
    },
    live: { id: 'live' },
    noCompass: {},
  },
});

const tracking = arSetup.createStateConfig({
  invoke: { src: 'watchPosition', input: getServices },
  initial: 'locating',
  on: {
    POSITION: [
      { guard: ({ event }) => !isInsideUae(event.position), target: '.outsideUae' },
      { guard: ({ context, event }) => !isPrecise(event.position, context), target: '.approximateLocation' },
      { target: '.positioned', actions: 'moveObserver' },
    ],
    POSITION_UNAVAILABLE: '.locationUnavailable',
    POSITION_LOST: '.locationUnavailable',
  },
  states: { locating: {}, locationUnavailable: {}, approximateLocation: {}, outsideUae: {}, positioned },
});

export const arMachine = arSetup.createMachine({
  context: ({ input }) => ({
    services: input,
    permissions: { camera: 'undetermined', location: 'undetermined' },
    hasRequestedPermissions: false,
    observer: null,
  }),
  initial: 'suspended',
  on: { SUSPEND: '.suspended', START_DEMO: '.demo', REQUEST_PERMISSIONS: '.requestingPermissions' },
  states: {
    suspended: { on: { START_CAMERA: 'checkingPermissions' } },
    demo: { on: { START_CAMERA: 'checkingPermissions' } },
    checkingPermissions: {
      invoke: {
        src: 'checkPermissions',
        input: getServices,
        onDone: { target: 'permissionsKnown', actions: { type: 'storePermissions', params: getOutput } },
        onError: { target: 'permissionsKnown', actions: { type: 'reportError', params: getError } },
      },
    },
    requestingPermissions: {
      entry: assign({ hasRequestedPermissions: true }),
      // Android reports the app as in the background while its permission dialog is open.
      on: { SUSPEND: {}, REQUEST_PERMISSIONS: {} },
      invoke: {
        src: 'requestPermissions',
        input: getServices,
        onDone: { target: 'permissionsKnown', actions: { type: 'storePermissions', params: getOutput } },
        onError: { target: 'checkingPermissions', actions: { type: 'reportError', params: getError } },
      },
    },
    permissionsKnown: {
      always: [
        { guard: ({ context }) => isRefused(context.permissions.camera, context), target: 'permissionBlocked.camera' },
        {
          guard: ({ context }) => isRefused(context.permissions.location, context),
          target: 'permissionBlocked.location',
        },
        {
          guard: ({ context }) => Object.values(context.permissions).includes('undetermined'),
          target: 'explainingPermissions',
        },
        { target: 'tracking' },
      ],
    },
    explainingPermissions: {},
    permissionBlocked: { initial: 'camera', states: { camera: {}, location: {} } },
    tracking,
  },
});

const STATE_BY_STATUS = {
  demo: 'demo',
  permissionExplanation: 'explainingPermissions',
  cameraBlocked: { permissionBlocked: 'camera' },
  locationBlocked: { permissionBlocked: 'location' },
  locating: { tracking: 'locating' },
  locationUnavailable: { tracking: 'locationUnavailable' },
  approximateLocation: { tracking: 'approximateLocation' },
  outsideUae: { tracking: 'outsideUae' },
  startingCompass: { tracking: { positioned: 'startingCompass' } },
  calibrating: { tracking: { positioned: 'calibrating' } },
  noCompass: { tracking: { positioned: 'noCompass' } },
  live: { tracking: { positioned: 'live' } },
} as const;

/** What the screen shows. `idle` covers suspension, and permission checks and prompts in progress. */
export type ArStatus = keyof typeof STATE_BY_STATUS | 'idle';

export function selectStatus({ value }: { value: StateValue }): ArStatus {
  const statuses = Object.keys(STATE_BY_STATUS) as (keyof typeof STATE_BY_STATUS)[];
  return statuses.find(status => matchesState(STATE_BY_STATUS[status], value)) ?? 'idle';
}
