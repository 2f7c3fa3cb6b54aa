import { useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FITTED_CAMERA, type Camera, type Point } from '../../utils/diagram';
import { getCameraTransform, panCamera, zoomCamera, type CameraLimits } from './camera';

const ANIMATION = { duration: 260, easing: Easing.out(Easing.quad) };
/** An ease-out over `ANIMATION.duration` starts at the speed that covers its distance in this. */
const FLING_SECONDS = 0.13;
const MAX_TAP_DISTANCE = 12;

/**
 * Moves a camera on the UI thread. `settledCamera` follows it into React when a gesture or an
 * animation ends, so that nothing is rendered while the fingers move.
 */
export function useCameraGestures(
  limits: CameraLimits,
  onTap: (point: Point, camera: Camera) => void,
) {
  const camera = useSharedValue(FITTED_CAMERA);
  const [settledCamera, setSettledCamera] = useState(FITTED_CAMERA);

  const animateCamera = ({ zoom, x, y }: Camera) => {
    'worklet';
    camera.set(
      withTiming({ zoom, x, y }, ANIMATION, isFinished => {
        if (isFinished) scheduleOnRN(setSettledCamera, { zoom, x, y });
      }),
    );
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const current = camera.get();
      camera.set(zoomCamera(current, current.zoom * scaleChange, { x: focalX, y: focalY }, limits));
    },
    onDeactivate: () => {
      scheduleOnRN(setSettledCamera, camera.get());
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY }, limits));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      const change = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
      animateCamera(panCamera(camera.get(), change, limits));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 3 * MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const current = camera.get();
      const zoom = current.zoom > 1 ? 1 : limits.doubleTapZoom;
      animateCamera(zoomCamera(current, zoom, { x, y }, limits));
    },
  });

  // It does not wait for the double tap to fail, so a part is highlighted at once.
  const tap = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      scheduleOnRN(onTap, { x, y }, camera.get());
    },
  });

  // The midpoint of a pinch does not move, so a simultaneous tap gesture would activate too.
  const movements = useSimultaneousGestures(pinch, pan);
  const taps = useSimultaneousGestures(doubleTap, tap);

  return {
    gesture: useCompetingGestures(movements, taps),
    cameraStyle: useAnimatedStyle(() => ({ transform: getCameraTransform(camera.get(), limits) })),
    settledCamera,
    animateCamera,
  };
}
