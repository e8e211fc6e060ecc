import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { IconButton } from "~/components/ui/icon-button";

import type { Drawing } from "./drawing-canvas";

export function DrawingTools({ drawing }: { drawing: Drawing }): ReactElement {
  const { t } = useTranslation();
  const isEmpty = drawing.strokes.length === 0;
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="undo"
        label={t("media.undo")}
        disabled={isEmpty}
        onPress={drawing.undoStroke}
      />
      <IconButton
        icon="redo"
        label={t("media.redo")}
        disabled={!drawing.canRedo}
        onPress={drawing.redoStroke}
      />
      <Button
        variant="link"
        size="compact"
        icon="eraser"
        label={t("common.clear")}
        disabled={isEmpty}
        onPress={drawing.clearStrokes}
        className="ml-auto"
      />
    </View>
  );
}
