import type { PropsWithChildren, ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Pinch or double-tap to zoom, and drag to pan. Unzoomed, a swipe calls `onTurn` with 1 or -1. */
export function ZoomablePage({
  onTurn,
  children,
}: PropsWithChildren<{ onTurn: (offset: number) => void }>): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function settleAtScale(target: number): void {
    "worklet";
    const overflow = (target - 1) / 2;
    scale.set(withTiming(target));
    x.set(withTiming(clamp(x.get(), -width * overflow, width * overflow)));
    y.set(withTiming(clamp(y.get(), -height * overflow, height * overflow)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => settleAtScale(scale.get()));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      x.set(x.get() + changeX);
      if (scale.get() > 1) y.set(y.get() + changeY);
    })
    .onEnd(({ translationX }, isCompleted) => {
      const isSwipe =
        isCompleted && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onTurn, translationX < 0 ? 1 : -1);
      settleAtScale(scale.get());
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(() => settleAtScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
  const transform = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={{ flex: 1 }}>
        <Animated.View pointerEvents="none" style={[{ flex: 1 }, transform]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
