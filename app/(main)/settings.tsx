import Constants from "expo-constants";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LanguagePicker } from "~/components/settings/language-picker";
import { formatTimezone, OrganisationSheet } from "~/components/settings/organisation-sheet";
import { PasswordSheet } from "~/components/settings/password-sheet";
import { ProfileSheet } from "~/components/settings/profile-sheet";
import { Screen } from "~/components/shell/screen";
import { SignOutSheet } from "~/components/shell/sign-out-sheet";
import { SiteSelector } from "~/components/sites/site-selector";
import { SyncNowButton } from "~/components/sync/sync-now-button";
import { SyncSummary } from "~/components/sync/sync-summary";
import { Avatar } from "~/components/ui/avatar";
import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { joinDetails } from "~/lib/format/text";
import { useCurrentUser } from "~/providers/account";
import { useActiveSites } from "~/services/sites";

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const hasSites = useActiveSites().length > 0;
  const [sheet, setSheet] = useState<"profile" | "password" | "organisation" | "signOut" | null>(
    null,
  );
  const closeSheet = (): void => setSheet(null);
  return (
    <Screen title={t("modules.settings")}>
      <RowGroup>
        <ListRow
          title={user.name}
          subtitle={user.email}
          leading={<Avatar name={user.name} />}
          onPress={() => setSheet("profile")}
        />
        <ListRow
          title={t("settings.changePassword")}
          leading={<IconTile icon="lock-outline" />}
          onPress={() => setSheet("password")}
        />
        <LanguagePicker variant="row" />
      </RowGroup>
      <Section title={t("account.organisationName")}>
        <RowGroup>
          <ListRow
            title={user.organisationName}
            subtitle={joinDetails(
              t(`roles.${user.role}`),
              t("settings.timezoneNamed", { name: formatTimezone(user.timezone) }),
            )}
            leading={<IconTile icon="domain" />}
            onPress={user.role === "admin" ? () => setSheet("organisation") : undefined}
          />
          {hasSites && (
            <ListRow
              title={t("sites.site")}
              leading={<IconTile icon="map-marker-outline" />}
              trailing={
                <View className="max-w-full">
                  <SiteSelector />
                </View>
              }
            />
          )}
        </RowGroup>
      </Section>
      <Section
        title={t("modules.sync")}
        action={{ label: t("settings.syncDetails"), onPress: () => router.push("/sync") }}
      >
        <SyncSummary />
        <SyncNowButton className="lg:max-w-60" />
      </Section>
      <Button
        variant="dangerOutline"
        icon="logout"
        label={t("shell.signOut")}
        onPress={() => setSheet("signOut")}
        className="mt-3 lg:max-w-60"
      />
      <Text variant="small" color="muted" className="pt-1 text-center lg:text-left">
        {t("settings.version", { version: Constants.expoConfig?.version })}
      </Text>
      {sheet === "profile" && <ProfileSheet onClose={closeSheet} />}
      {sheet === "password" && <PasswordSheet onClose={closeSheet} />}
      {sheet === "organisation" && <OrganisationSheet onClose={closeSheet} />}
      {sheet === "signOut" && <SignOutSheet onClose={closeSheet} />}
    </Screen>
  );
}
