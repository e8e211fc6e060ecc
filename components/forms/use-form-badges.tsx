import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useDueItems } from "~/components/schedules/use-due-items";
import { useNow } from "~/components/schedules/use-now";
import { Badge } from "~/components/ui/badge";
import type { PublishedForm } from "~/lib/api/generated";
import { isNewDraft } from "~/lib/sync/drafts";
import { useLocalSubmissions } from "~/services/outbox";
import { useSiteSelection } from "~/services/sites";

/** Returns a function that marks a form which is overdue, has a draft or is due, in that order. */
export function useFormBadges(): (form: PublishedForm) => ReactElement | undefined {
  const { t } = useTranslation();
  const { selectedSite } = useSiteSelection();
  const isSelected = (siteId: string): boolean => !selectedSite || selectedSite.id === siteId;
  const dueItems = useDueItems(useNow()).filter(({ siteIds }) => siteIds.some(isSelected));
  const drafts = useLocalSubmissions().filter(
    (item) => isNewDraft(item) && isSelected(item.siteId),
  );
  return function renderBadge({ id }) {
    const formDueItems = dueItems.filter(({ schedule }) => schedule.formId === id);
    if (formDueItems.some(({ isOverdue }) => isOverdue)) {
      return <Badge tone="danger" label={t("forms.badges.overdue")} />;
    }
    if (drafts.some(({ templateId }) => templateId === id)) {
      return <Badge label={t("forms.badges.draft")} />;
    }
    return formDueItems.length > 0 ? (
      <Badge tone="primary" label={t("forms.badges.due")} />
    ) : undefined;
  };
}
