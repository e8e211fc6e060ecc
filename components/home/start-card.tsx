import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDueItems } from "~/components/schedules/use-due-items";
import { useNow } from "~/components/schedules/use-now";
import { RowGroup } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { Notice } from "~/components/ui/notice";
import { useHasRole } from "~/providers/account";
import { useSiteFormsQuery } from "~/services/forms";
import { useDueSchedulesQuery } from "~/services/schedules";
import { useActiveSites } from "~/services/sites";

import { useAttentionItems } from "./use-attention-items";

/** What to do next, for a user with no site or with no open work. An admin has `SetupSteps`. */
export function StartCard(): ReactElement | null {
  const { t } = useTranslation();
  const isAdmin = useHasRole(["admin"]);
  const isClient = useHasRole(["client"]);
  const hasSite = useActiveSites().length > 0;
  const forms = useSiteFormsQuery().data;
  const { isSuccess: isDueKnown } = useDueSchedulesQuery();
  const openCount = useDueItems(useNow()).length + useAttentionItems().length;
  if (!forms || (isAdmin && forms.length === 0)) return null;
  if (!hasSite) {
    return (
      <Notice
        tone="primary"
        icon="map-marker-outline"
        title={t("forms.noSiteTitle")}
        message={t(isClient ? "home.noSiteClientMessage" : "forms.noSiteMessage")}
      />
    );
  }
  if (isClient || !isDueKnown || openCount > 0) return null;
  return (
    <RowGroup>
      <ListRow
        title={t("home.nothingDue")}
        subtitle={t(forms.length > 0 ? "home.startForm" : "forms.emptyMessage")}
        leading={<IconTile icon="check" tone="success" />}
        onPress={forms.length > 0 ? () => router.push("/forms") : undefined}
      />
    </RowGroup>
  );
}
