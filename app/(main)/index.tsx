import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PhoneDashboard, WideDashboard } from "~/components/home/dashboard";
import { Screen } from "~/components/shell/screen";
import { SiteSelector } from "~/components/sites/site-selector";
import { Logo } from "~/components/ui/logo";
import { Text } from "~/components/ui/text";
import { getFirstName } from "~/lib/format/text";
import { useIsWide } from "~/lib/hooks/use-is-wide";
import { useCurrentUser } from "~/providers/account";

function getDayPeriod(): "morning" | "afternoon" | "evening" {
  const hour = new Date().getHours();
  if (hour < 12) return "morning";
  return hour < 18 ? "afternoon" : "evening";
}

export default function HomeRoute(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isWide = useIsWide();
  const queryClient = useQueryClient();
  const greeting = t(`home.greetings.${getDayPeriod()}`, { name: getFirstName(user.name) });
  return (
    <Screen
      title={isWide ? greeting : ""}
      subtitle={user.organisationName}
      leading={isWide ? false : <Logo size={40} />}
      actions={
        isWide ? (
          <View>
            <SiteSelector />
          </View>
        ) : undefined
      }
      documentTitle={t("modules.home")}
      layout="scroll"
      onRefresh={() => queryClient.invalidateQueries()}
    >
      {isWide ? (
        <WideDashboard />
      ) : (
        <>
          <View className="gap-1">
            <Text role="heading" variant="title">
              {greeting}
            </Text>
            <SiteSelector />
          </View>
          <PhoneDashboard />
        </>
      )}
    </Screen>
  );
}
