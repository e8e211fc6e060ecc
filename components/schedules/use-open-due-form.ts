import { router } from "expo-router";

import { openNewForm } from "~/components/fill/use-start-form";
import type { DueItem } from "~/lib/schedules/due-items";
import { isNewDraft } from "~/lib/sync/drafts";
import { useLocalSubmissions } from "~/services/outbox";

/** The returned function resumes the form's draft at `siteId`, or else starts the form. */
export function useOpenDueForm(): (item: DueItem, siteId: string) => void {
  const drafts = useLocalSubmissions().filter(isNewDraft);
  return ({ schedule: { formId } }, siteId) => {
    const draft = drafts.find((item) => item.templateId === formId && item.siteId === siteId);
    if (draft) router.push(`/fill/${draft.id}`);
    else openNewForm({ formId, siteId });
  };
}
