import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { applyPan, applyZoom, IDENTITY_ZOOM, MIN_ZOOM_SCALE } from '@/lib/rules/zoomGeometry';

const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 24;
const MIN_SWIPE_DISTANCE = 64;

interface PhotoZoom {
  gesture: ComposedGesture;
  imageStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  measureViewport: (event: LayoutChangeEvent) => void;
  toggleZoom: () => void;
  resetZoom: () => void;
}

/** Pinch, pan and double tap. A sideways swipe on the unzoomed photo calls `onSwipe`. */
export function usePhotoZoom(onSwipe: (indexOffset: number) => void): PhotoZoom {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue(IDENTITY_ZOOM);
  const isSwiping = useSharedValue(false);

  function toggleZoomAt(x: number, y: number): void {
    'worklet';
    const isZoomed = transform.get().scale > MIN_ZOOM_SCALE;
    transform.set(
      isZoomed
        ? IDENTITY_ZOOM
        : applyZoom(IDENTITY_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport.get()),
    );
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      isSwiping.set(false);
      const focalPoint = { x: focalX, y: focalY };
      transform.set(applyZoom(transform.get(), scaleChange, focalPoint, viewport.get()));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      isSwiping.set(transform.get().scale === MIN_ZOOM_SCALE);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, viewport.get()));
    },
    onDeactivate: ({ translationX }) => {
      'worklet';
      if (isSwiping.get() && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      toggleZoomAt(x, y);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const imageStyle = useAnimatedStyle<ViewStyle>(() => {
    const { scale, translateX, translateY } = transform.get();
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  return {
    gesture,
    imageStyle,
    measureViewport: ({ nativeEvent: { layout } }) =>
      viewport.set({ width: layout.width, height: layout.height }),
    toggleZoom: () => toggleZoomAt(viewport.get().width / 2, viewport.get().height / 2),
    resetZoom: () => transform.set(IDENTITY_ZOOM),
  };
}
