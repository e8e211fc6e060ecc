import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { IconButton } from "~/components/ui/icon-button";

import type { FileContentProps } from "./file-viewer-props";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const BUTTON_SCALE_FACTOR = 1.5;

/** Zooms by pinch, double tap or button, and pans within the zoomed image. */
export function ImageContent({ uri, title, onLoad, onError }: FileContentProps): ReactElement {
  const { t } = useTranslation();
  const frame = useSharedValue({ width: 0, height: 0 });
  const viewport = useSharedValue({ scale: 1, x: 0, y: 0 });

  function moveViewport(scaleFactor: number, changeX: number, changeY: number): void {
    "worklet";
    const previous = viewport.get();
    const scale = clamp(previous.scale * scaleFactor, 1, MAX_SCALE);
    const ratio = scale / previous.scale;
    const maxX = (frame.get().width * (scale - 1)) / 2;
    const maxY = (frame.get().height * (scale - 1)) / 2;
    viewport.set({
      scale,
      x: clamp(previous.x * ratio + changeX, -maxX, maxX),
      y: clamp(previous.y * ratio + changeY, -maxY, maxY),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => moveViewport(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => moveViewport(1, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => moveViewport(viewport.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, 0, 0)),
  );
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={(event) => frame.set(event.nativeEvent.layout)}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View pointerEvents="none" style={[StyleSheet.absoluteFill, transformStyle]}>
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={title}
              contentFit="contain"
              allowDownscaling={false}
              cachePolicy="none"
              onLoad={onLoad}
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-3 right-3 flex-row rounded-full border border-border bg-surface">
        <IconButton
          variant="plain"
          icon="magnify-minus-outline"
          label={t("fileViewer.zoomOut")}
          onPress={() => moveViewport(1 / BUTTON_SCALE_FACTOR, 0, 0)}
        />
        <IconButton
          variant="plain"
          icon="magnify-plus-outline"
          label={t("fileViewer.zoomIn")}
          onPress={() => moveViewport(BUTTON_SCALE_FACTOR, 0, 0)}
        />
      </View>
    </View>
  );
}
