import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ClientSection } from "~/components/companies/client-section";
import { ScanButton } from "~/components/equipment/scan-button";
import { UnreadNewsSection } from "~/components/news/unread-section";
import { ExpiringSection } from "~/components/roster/expiring-section";
import { SubmissionSection } from "~/components/roster/submission-section";
import { DueSection } from "~/components/schedules/due-section";
import { UnsentBanner } from "~/components/sync/unsent-banner";
import { Section } from "~/components/ui/section";
import { useHasRole } from "~/providers/account";
import { useSiteSelection } from "~/services/sites";

import { AttentionList } from "./attention-list";
import { LoadStatus } from "./load-status";
import { ModuleTiles } from "./module-tiles";
import { SetupSteps, useHasPublishedForm } from "./setup-steps";
import { StartCard } from "./start-card";
import { VendorSetup } from "./vendor-setup";
import { WeeklyFigures } from "./weekly-figures";

function OpenWork(): ReactElement {
  return (
    <>
      <LoadStatus />
      {useHasRole(["admin"]) && <SetupSteps />}
      <StartCard />
      {useHasRole(["vendor"]) && <VendorSetup />}
      <DueSection />
      <AttentionList />
    </>
  );
}

function Shortcuts(): ReactElement {
  return (
    <>
      <ModuleTiles />
      <ScanButton />
    </>
  );
}

/** What the user has to do, then the modules, then what is only worth knowing. */
export function PhoneDashboard(): ReactElement {
  // Renewing certificates is a vendor's main task.
  const isVendor = useHasRole(["vendor"]);
  return (
    <>
      <UnsentBanner />
      <OpenWork />
      {isVendor && <ExpiringSection />}
      <Shortcuts />
      {!isVendor && <ExpiringSection />}
      <UnreadNewsSection />
      {useHasRole(["client"]) && <ClientSection />}
    </>
  );
}

/** Figures of zero would push a new admin's first steps down. */
function AdminFigures(): ReactElement | null {
  return useHasPublishedForm() === false ? null : <WeeklyFigures />;
}

export function WideDashboard(): ReactElement {
  const { t } = useTranslation();
  const siteId = useSiteSelection().selectedSite?.id;
  const isClient = useHasRole(["client"]);
  return (
    <View className="max-w-[1400px] gap-3">
      <UnsentBanner />
      {useHasRole(["supervisor"]) && <WeeklyFigures />}
      {useHasRole(["admin"]) && <AdminFigures />}
      <View className="flex-row items-start gap-6">
        <View className="flex-[3] gap-3">
          <OpenWork />
          {isClient ? (
            <ClientSection />
          ) : (
            <SubmissionSection
              title={t("home.latestSubmissions")}
              emptyMessage={t("home.noSubmissions")}
              filter={{ siteId }}
            />
          )}
        </View>
        <View className="flex-[2] gap-3">
          <Section title={t("home.shortcuts")}>
            <Shortcuts />
          </Section>
          <ExpiringSection />
          <UnreadNewsSection />
        </View>
      </View>
    </View>
  );
}
