import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "~/components/ui/empty-state";

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon="file-search-outline"
        title={t("states.notFoundTitle")}
        message={t("states.notFoundMessage")}
        action={{ label: t("shell.goHome"), onPress: () => router.replace("/") }}
      />
    </View>
  );
}
