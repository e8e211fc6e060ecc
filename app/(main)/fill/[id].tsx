import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { FillForm } from "~/components/fill/fill-form";
import type { NewFormParams } from "~/components/fill/use-start-form";
import { Screen } from "~/components/shell/screen";
import { QueryState, UnavailableState } from "~/components/ui/query-state";
import { SkeletonRows } from "~/components/ui/skeleton";
import { createDraft } from "~/lib/sync/drafts";
import type { SubmissionItem } from "~/lib/sync/items";
import { useOutboxServices } from "~/providers/outbox";
import { useFormsQuery } from "~/services/forms";

export default function FillRoute(): ReactElement {
  const { id, formId, siteId } = useLocalSearchParams<{ id: string } & Partial<NewFormParams>>();
  const { outbox } = useOutboxServices();
  const isLoaded = useStore(outbox.store, (state) => state.isLoaded);
  const forms = useFormsQuery();
  // Resolved once, so that a new form version or a status change never replaces an open draft.
  const [draft, setDraft] = useState<SubmissionItem | null>(null);

  function resolveDraft(): SubmissionItem | null {
    const stored = outbox.getItem(id);
    if (stored?.type === "submission")
      return ["draft", "refused"].includes(stored.status) ? stored : null;
    const form = forms.data?.find((candidate) => candidate.id === formId);
    return form && siteId ? createDraft(id, form, siteId) : null;
  }

  if (draft) return <FillForm draft={draft} />;
  const resolved = isLoaded ? resolveDraft() : null;
  if (resolved) setDraft(resolved);
  return (
    <Screen title="">
      <QueryState query={forms}>
        {() => (isLoaded ? <UnavailableState reason="notFound" /> : <SkeletonRows />)}
      </QueryState>
    </Screen>
  );
}
