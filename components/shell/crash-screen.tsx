import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ScrollableEmptyState } from "~/components/ui/empty-state";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-background">
      <ScrollableEmptyState
        icon="alert-circle-outline"
        title={t("states.errorTitle")}
        message={t("states.crashMessage")}
        action={{ label: t("common.retry"), icon: "refresh", onPress: retry }}
      />
    </View>
  );
}
