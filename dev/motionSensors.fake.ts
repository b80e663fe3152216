import { createStore, type StoreApi } from 'zustand';

import type { MotionSensors } from '../src/features/ar';
import type { Pose } from '../src/features/ar/domain/orientation';
import type { OrientationSample } from '../src/features/ar/domain/sensorEvents';
import type { Unsubscribe } from '../src/shared/di';

const SAMPLE_INTERVAL_MS = 1000 / 60;

/** The phone's true pose, and what its compass makes of it. */
export interface PhoneState extends Pose {
  headingErrorDeg: number;
  headingAccuracyDeg: number;
  fieldMicrotesla: number;
  hasCompass: boolean;
}

const DEFAULT_STATE: PhoneState = {
  headingDeg: 0,
  pitchDeg: 0,
  rollDeg: 0,
  headingErrorDeg: 0,
  headingAccuracyDeg: 5,
  fieldMicrotesla: 44.5,
  hasCompass: true,
};

/** Samples its state at 60 Hz while it is watched. */
export class FakeMotionSensors implements MotionSensors {
  readonly store: StoreApi<PhoneState>;
  private readonly listeners = new Set<(sample: OrientationSample) => void>();
  private timer: ReturnType<typeof setInterval> | undefined;
  private timestampMs = 0;

  constructor(state: Partial<PhoneState> = {}) {
    this.store = createStore(() => ({ ...DEFAULT_STATE, ...state }));
  }

  get watcherCount(): number {
    return this.listeners.size;
  }

  watchOrientation(onSample: (sample: OrientationSample) => void, onUnavailable: () => void): Unsubscribe {
    if (!this.store.getState().hasCompass) {
      const timeout = setTimeout(onUnavailable);
      return () => clearTimeout(timeout);
    }
    if (this.listeners.size === 0) {
      this.timer = setInterval(() => this.emitSample(), SAMPLE_INTERVAL_MS);
    }
    this.listeners.add(onSample);
    return () => {
      this.listeners.delete(onSample);
      if (this.listeners.size === 0) {
        clearInterval(this.timer);
      }
    };
  }

  /** Applies `changes` and emits one sample at once. */
  emitSample(changes?: Partial<PhoneState>): void {
    if (changes) {
      this.store.setState(changes);
    }
    const { headingDeg, pitchDeg, rollDeg, headingErrorDeg, headingAccuracyDeg, fieldMicrotesla } =
      this.store.getState();
    this.timestampMs += SAMPLE_INTERVAL_MS;
    const pose = { headingDeg: headingDeg + headingErrorDeg, pitchDeg, rollDeg };
    const sample = { pose, headingAccuracyDeg, fieldMicrotesla, timestampMs: this.timestampMs };
    this.listeners.forEach(listener => listener(sample));
  }
}
