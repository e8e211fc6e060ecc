import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/badge";
import { RowGroup } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { ProgressBar } from "~/components/ui/progress-bar";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { flattenPages } from "~/lib/api/pagination";
import { STAFF_ROLES } from "~/lib/roles";
import { useFormSummariesQuery } from "~/services/form-builder";
import { useSitesQuery } from "~/services/sites";
import { useInvitesQuery, useUsersQuery } from "~/services/users";

/** For admins only. Undefined while the forms load. */
export function useHasPublishedForm(): boolean | undefined {
  return useFormSummariesQuery().data?.some((form) => form.version > 0);
}

/** A new admin's first steps. Renders nothing once all are done. */
export function SetupSteps(): ReactElement | null {
  const { t } = useTranslation();
  const sites = useSitesQuery().data;
  const invites = useInvitesQuery().data;
  const users = useUsersQuery().data;
  const hasForm = useHasPublishedForm();
  if (!sites || !invites || !users || hasForm === undefined) return null;

  // The admin is one of them.
  const staff = [...invites, ...flattenPages(users)].filter(({ role }) =>
    STAFF_ROLES.includes(role),
  );
  const hasTeam = staff.length > 1;
  const steps = [
    { name: "site", href: "/sites", icon: "map-marker-outline", isDone: sites.length > 0 },
    { name: "team", href: "/team", icon: "account-plus-outline", isDone: hasTeam },
    { name: "form", href: "/builder", icon: "form-select", isDone: hasForm },
  ] as const;
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;
  const progress = t("home.setup.progress", { done: doneCount, total: steps.length });
  return (
    <Section title={t("home.setup.title")}>
      <RowGroup>
        <View className="gap-2 p-3.5">
          <Text variant="caption" color="muted">
            {progress}
          </Text>
          <ProgressBar fraction={doneCount / steps.length} label={progress} />
        </View>
        {steps.map(({ name, href, icon, isDone }) => (
          <ListRow
            key={name}
            title={t(`home.setup.${name}`)}
            subtitle={t(`home.setup.${name}Hint`)}
            leading={
              <IconTile icon={isDone ? "check" : icon} tone={isDone ? "success" : "primary"} />
            }
            trailing={isDone ? <Badge tone="success" label={t("common.done")} /> : undefined}
            onPress={() => router.push(href)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
