import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ClientSection } from "~/components/companies/client-section";
import { ScanButton } from "~/components/equipment/scan-button";
import { AttentionList } from "~/components/home/attention-list";
import { ModuleTiles } from "~/components/home/module-tiles";
import { SetupSteps } from "~/components/home/setup-steps";
import { UnreadNewsSection } from "~/components/news/unread-section";
import { ExpiringSection } from "~/components/roster/expiring-section";
import { DueSection } from "~/components/schedules/due-section";
import { Screen } from "~/components/shell/screen";
import { SiteSelector } from "~/components/sites/site-selector";
import { UnsentBanner } from "~/components/sync/unsent-banner";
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
      layout="scroll"
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <View className="gap-1">
        {!isWide && (
          <Text role="heading" variant="title">
            {greeting}
          </Text>
        )}
        <SiteSelector />
      </View>
      <View className="gap-3 lg:flex-row lg:items-start lg:gap-6">
        <View className="gap-3 lg:flex-1">
          <UnsentBanner />
          {user.role === "admin" && <SetupSteps />}
          <DueSection />
          <AttentionList />
          <ExpiringSection />
          {user.role === "client" && <ClientSection />}
          <UnreadNewsSection />
        </View>
        <View className="gap-3 lg:flex-1">
          <ScanButton />
          <ModuleTiles />
        </View>
      </View>
    </Screen>
  );
}
