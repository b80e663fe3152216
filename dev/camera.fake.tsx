import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';

import type { CameraPermission, CameraService } from '../src/features/ar';
import { BuildingShapes } from '../src/features/ar/components/BuildingShapes';
import { type GradientStop, VerticalGradient } from '../src/features/ar/components/VerticalGradient';
import { FALLBACK_FIELD_OF_VIEW_DEG } from '../src/features/ar/domain/lens';
import { createPerspectiveProjector, createViewport } from '../src/features/ar/domain/projection';
import { createBuildingShapes, sliceColumns } from '../src/features/ar/domain/skyline';
import { useScene } from '../src/features/ar/hooks/useScene';
import { LOCATION_SERVICE } from '../src/shared/device';
import { useService } from '../src/shared/di';
import type { Coordinate } from '../src/shared/geo';
import type { FakeMotionSensors } from './motionSensors.fake';

const DRAWN_HALF_ANGLE_DEG = 45;
const DAY_WALLS = { shadow: '#3f5670', light: '#b4c3d0', haze: '#bfd0df', floorLine: '#17293d', window: '#dbe9f5' };
const SKY_STOPS: GradientStop[] = [
  [0, '#2f74c0'],
  [0.6, '#8fbde6'],
  [1, '#e6e6df'],
];
const GROUND_STOPS: GradientStop[] = [
  [0, '#9b9a94'],
  [0.4, '#4b4f57'],
];

/** Draws, by day, what a camera at the fake position and pose would see. */
function StreetView({ sensors }: { sensors: FakeMotionSensors }) {
  const location = useService(LOCATION_SERVICE);
  const [position, setPosition] = useState<Coordinate | null>(null);
  useEffect(() => location.watchPosition(setPosition, () => {}), [location]);
  const spansByColumn = useScene(position)?.scene.spansByColumn;
  const pose = useStore(sensors.store);
  const { width, height } = useWindowDimensions();
  const viewport = createViewport(width, height, FALLBACK_FIELD_OF_VIEW_DEG);
  const project = createPerspectiveProjector(pose, viewport);
  const columns = spansByColumn
    ? sliceColumns(spansByColumn, pose.headingDeg - DRAWN_HALF_ANGLE_DEG, pose.headingDeg + DRAWN_HALF_ANGLE_DEG)
    : [];
  return (
    <View aria-hidden testID="camera-preview" className="flex-1 overflow-hidden">
      <View>
        <VerticalGradient stops={SKY_STOPS} height={Math.max(project(pose.headingDeg, 0)?.y ?? 0, 0)} />
        <VerticalGradient stops={GROUND_STOPS} height={viewport.height} />
      </View>
      <View className="absolute inset-0">
        <Svg width={width} height={viewport.height}>
          <BuildingShapes shapes={createBuildingShapes(columns, project)} palette={DAY_WALLS} />
        </Svg>
      </View>
    </View>
  );
}

export class FakeCameraService implements CameraService {
  /** What the user answers to the system's prompt. */
  promptAnswer: CameraPermission = 'granted';

  constructor(
    public permission: CameraPermission,
    private readonly sensors: FakeMotionSensors,
  ) {}

  readonly Preview = () => <StreetView sensors={this.sensors} />;

  async checkPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }
}
