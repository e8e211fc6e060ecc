import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { RowGroup } from "./card";

const PULSE_STYLE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-in-out",
} as const;

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("states.loading")}
      style={!isMotionReduced && PULSE_STYLE}
    >
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-3.5 py-3">
            <View className="h-11 w-11 rounded-xl bg-border" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-3/5 rounded-full bg-border" />
              <View className="h-3 w-2/5 rounded-full bg-control" />
            </View>
          </View>
        ))}
      </RowGroup>
    </Animated.View>
  );
}
