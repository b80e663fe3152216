import type { Unsubscribe } from '../../../shared/di';
import { findAnchors, type LabelArea, type ViewGeometry } from '../domain/anchors';
import { clampValue, normalizeBearing, wrapAngle } from '../domain/angles';
import { DEMO_INITIAL_POSE, removeRoll, turnDemoPose } from '../domain/demo';
import { type LabelLayout, moveLabels } from '../domain/labelLayout';
import { selectLabels } from '../domain/labelSelection';
import type { Pose } from '../domain/orientation';
import { createPoseFilter, type PoseFilter } from '../domain/poseFilter';
import {
  createPanoramaProjector,
  createPerspectiveProjector,
  getHorizontalFieldOfViewDeg,
  getPointsPerDegree,
  type Viewport,
} from '../domain/projection';
import type { Target } from '../domain/scene';
import type { MotionSensors } from './ports';

const MAX_ALIGNMENT_DEG = 45;

export interface TrackerSettings {
  /** The label candidates, nearest first. */
  targets: Target[];
  viewport: Viewport;
  area: LabelArea;
  shouldShowOccluded: boolean;
}

export interface Frame {
  /** The pose of the background, which alignment does not change. */
  devicePose: Pose;
  view: ViewGeometry;
  layout: LabelLayout;
}

/** The part of a frame that React renders. It changes only when a building enters or leaves. */
export interface ViewSummary {
  /** The targets in the horizontal field of view, nearest first. */
  inView: Target[];
  labelled: Target[];
}

/** Turns sensor samples and drags into frames, outside React. */
export class ViewTracker {
  private settings: TrackerSettings | null = null;
  private devicePose: Pose | null;
  private frame: Frame | null = null;
  private labelledTargets: Target[] = [];
  private alignmentDeg = 0;
  private readonly cardWidths = new Map<string, number>();
  private readonly listeners = new Set<(frame: Frame) => void>();

  constructor(readonly isDemo: boolean) {
    this.devicePose = isDemo ? DEMO_INITIAL_POSE : null;
  }

  /** Calls `listener` with the current frame, if there is one, and with each later frame. */
  subscribe(listener: (frame: Frame) => void): Unsubscribe {
    this.listeners.add(listener);
    if (this.frame) {
      listener(this.frame);
    }
    return () => this.listeners.delete(listener);
  }

  /** Labels keep their rows unless `area` changes. */
  configure(settings: TrackerSettings): void {
    const keptLayout = settings.area === this.settings?.area ? this.frame?.layout : undefined;
    this.labelledTargets = settings.targets.filter(target => keptLayout?.has(target.buildingId));
    this.settings = settings;
    this.updateFrame();
  }

  /** The live view takes the sensors' pose. The demo takes only its changes, so it works without a compass. */
  watchSensors(sensors: MotionSensors): Unsubscribe {
    let filterPose: PoseFilter | undefined;
    let previousPose: Pose | undefined;
    return sensors.watchOrientation(
      sample => {
        const rawPose = this.isDemo ? removeRoll(sample.pose) : sample.pose;
        filterPose ??= createPoseFilter(rawPose, sample.timestampMs);
        const pose = filterPose(rawPose, sample.timestampMs);
        if (!this.isDemo) {
          this.devicePose = pose;
          this.updateFrame();
        } else if (previousPose) {
          this.turnDemo(wrapAngle(pose.headingDeg - previousPose.headingDeg), pose.pitchDeg - previousPose.pitchDeg);
        }
        previousPose = pose;
      },
      // The state machine reports a missing compass, and the demo still turns by dragging.
      () => {},
    );
  }

  /** Moves the demo's skyline by a distance in points. */
  dragSkyline(changeX: number, changeY: number): void {
    this.turnDemo(-this.convertToDegrees(changeX), this.convertToDegrees(changeY));
  }

  /** Moves the labels and the outline against the background by a distance in points. */
  dragAlignment(changeX: number): void {
    this.setAlignmentDeg(this.alignmentDeg - this.convertToDegrees(changeX));
  }

  getAlignmentDeg(): number {
    return this.alignmentDeg;
  }

  setAlignmentDeg(alignmentDeg: number): void {
    this.alignmentDeg = clampValue(alignmentDeg, -MAX_ALIGNMENT_DEG, MAX_ALIGNMENT_DEG);
    this.updateFrame();
  }

  setCardWidth(buildingId: string, width: number): void {
    this.cardWidths.set(buildingId, width);
    this.updateFrame();
  }

  /** Adds and removes labels, which frames only move. Returns null until there is a pose. */
  refreshLabels(): ViewSummary | null {
    if (!this.settings || !this.frame) {
      return null;
    }
    const { targets, shouldShowOccluded } = this.settings;
    const { view } = this.frame;
    const candidates = shouldShowOccluded ? targets : targets.filter(target => !target.isOccluded);
    const anchors = findAnchors(candidates, view, this.frame.layout);
    const layout = selectLabels(this.frame.layout, anchors, this.cardWidths, view);
    this.labelledTargets = candidates.filter(target => layout.has(target.buildingId));
    this.publishFrame({ ...this.frame, layout });

    const halfAngleDeg = getHorizontalFieldOfViewDeg(view.viewport) / 2;
    const inView = targets.filter(
      ({ buildingId, bearingDeg }) =>
        layout.has(buildingId) || Math.abs(wrapAngle(bearingDeg - view.pose.headingDeg)) <= halfAngleDeg,
    );
    return { inView, labelled: this.labelledTargets };
  }

  private convertToDegrees(points: number): number {
    return this.settings ? points / getPointsPerDegree(this.settings.viewport) : 0;
  }

  private turnDemo(headingChangeDeg: number, pitchChangeDeg: number): void {
    this.devicePose = turnDemoPose(this.devicePose ?? DEMO_INITIAL_POSE, headingChangeDeg, pitchChangeDeg);
    this.updateFrame();
  }

  private updateFrame(): void {
    const { settings, devicePose } = this;
    if (!settings || !devicePose) {
      return;
    }
    const { viewport, area } = settings;
    const pose = { ...devicePose, headingDeg: normalizeBearing(devicePose.headingDeg + this.alignmentDeg) };
    const project = (this.isDemo ? createPanoramaProjector : createPerspectiveProjector)(pose, viewport);
    const view = { pose, project, viewport, area };
    const layout = this.frame?.layout ?? new Map();
    const anchors = findAnchors(this.labelledTargets, view, layout);
    this.publishFrame({ devicePose, view, layout: moveLabels(layout, anchors, this.cardWidths, view) });
  }

  private publishFrame(frame: Frame): void {
    this.frame = frame;
    this.listeners.forEach(listener => listener(frame));
  }
}
