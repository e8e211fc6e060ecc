import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { SignOutSheet } from "~/components/shell/sign-out-sheet";
import { SiteSelector } from "~/components/sites/site-selector";
import { SyncNowButton } from "~/components/sync/sync-now-button";
import { SyncSummary } from "~/components/sync/sync-summary";
import { Avatar } from "~/components/ui/avatar";
import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { DetailRow } from "~/components/ui/detail-row";
import { ListRow } from "~/components/ui/list-row";
import { Section } from "~/components/ui/section";
import { useCurrentUser } from "~/providers/account";
import { useActiveSites } from "~/services/sites";

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const hasSites = useActiveSites().length > 0;
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen title={t("modules.settings")}>
      <RowGroup>
        <ListRow title={user.name} subtitle={user.email} leading={<Avatar name={user.name} />} />
        <DetailRow label={t("account.organisationName")}>{user.organisationName}</DetailRow>
        <DetailRow label={t("team.role")}>{t(`roles.${user.role}`)}</DetailRow>
        {hasSites && (
          <DetailRow label={t("sites.site")}>
            <SiteSelector />
          </DetailRow>
        )}
      </RowGroup>
      <Section title={t("modules.sync")}>
        <SyncSummary />
        <SyncNowButton />
      </Section>
      <Button
        variant="dangerOutline"
        icon="logout"
        label={t("shell.signOut")}
        onPress={() => setIsSigningOut(true)}
        className="mt-3"
      />
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
