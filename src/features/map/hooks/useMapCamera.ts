import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { EMIRATE_CAMERAS } from '../domain/emirates';
import type { MapCamera, Size, Viewport } from '../domain/viewport';

export interface MapCameraState {
  /** What the map showed when it last came to rest. */
  viewport: Viewport;
  targetCamera: MapCamera;
  /** Its identity is stable, so that markers do not render again after each pan. */
  moveCamera(createCamera: (viewport: Viewport) => MapCamera): void;
  setIdleCamera(camera: MapCamera): void;
  setViewSize(size: Size): void;
}

export function useMapCamera(): MapCameraState {
  const windowSize = useWindowDimensions();
  const [viewSize, setViewSize] = useState<Size | null>(null);
  const [targetCamera, setTargetCamera] = useState(EMIRATE_CAMERAS.DXB);
  const [idleCamera, setIdleCamera] = useState(targetCamera);
  // An inactive tab can be laid out with no size.
  const { width, height } = viewSize?.height ? viewSize : windowSize;
  const viewport = useMemo(() => ({ ...idleCamera, width, height }), [idleCamera, width, height]);

  const viewportRef = useRef(viewport);
  useEffect(() => {
    viewportRef.current = viewport;
  }, [viewport]);

  const moveCamera = useCallback<MapCameraState['moveCamera']>(
    createCamera => setTargetCamera({ ...createCamera(viewportRef.current) }),
    [],
  );

  return { viewport, targetCamera, moveCamera, setIdleCamera, setViewSize };
}
