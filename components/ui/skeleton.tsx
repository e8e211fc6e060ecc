import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowGroup } from "./card";

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("states.loading")}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-3.5 py-3">
            <View className="h-11 w-11 rounded-xl bg-control" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-3/5 rounded-full bg-control" />
              <View className="h-3 w-2/5 rounded-full bg-control" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
