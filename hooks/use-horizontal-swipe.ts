import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 60;

export interface HorizontalSwipe {
  gesture: PanGesture;
  /** In a browser the end of a drag also presses the element under it, which must ignore that. */
  isSwiping: boolean;
}

/** Calls `onSwipe` with 1 for a swipe to the left and -1 for a swipe to the right. */
export function useHorizontalSwipe(onSwipe: (direction: -1 | 1) => void): HorizontalSwipe {
  const [isSwiping, setIsSwiping] = useState(false);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => setIsSwiping(true))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
      setTimeout(() => setIsSwiping(false));
    });
  return { gesture, isSwiping };
}
