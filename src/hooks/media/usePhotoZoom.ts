import type { LayoutChangeEvent } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;
const SWIPE_DISTANCE = 60;

/** Pinch, drag and double tap. Dragging a photo that is not zoomed calls onSwipe with 1 or -1. */
export function usePhotoZoom(onSwipe: (indexChange: number) => void) {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });
  const center = useSharedValue({ x: 0, y: 0 });

  /** Keeps the photo's frame covering the view. */
  function setTransform(scale: number, x: number, y: number): void {
    'worklet';
    const maxX = center.get().x * (scale - 1);
    const maxY = center.get().y * (scale - 1);
    transform.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  }

  function toggleZoom(): void {
    'worklet';
    const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
    transform.set(withTiming({ scale, x: 0, y: 0 }));
  }

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      const nextScale = clamp(scale * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale;
      const focus = { x: focalX - center.get().x, y: focalY - center.get().y };
      setTransform(nextScale, focus.x + (x - focus.x) * ratio, focus.y + (y - focus.y) * ratio);
    },
  });
  const panGesture = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      setTransform(scale, x + changeX, y + changeY);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (canceled || transform.get().scale > 1 || Math.abs(translationX) < SWIPE_DISTANCE) return;
      scheduleOnRN(onSwipe, -Math.sign(translationX));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: toggleZoom,
  });

  return {
    gesture: useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture),
    zoomStyle: useAnimatedStyle(() => {
      const { scale, x, y } = transform.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    toggleZoom,
    resetZoom: () => transform.set({ scale: 1, x: 0, y: 0 }),
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      center.set({ x: layout.width / 2, y: layout.height / 2 }),
  };
}
