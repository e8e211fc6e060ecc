import { useLocalSearchParams } from "expo-router";
import { useLayoutEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { FillForm } from "~/components/fill/fill-form";
import { ResumeScreen } from "~/components/fill/resume-screen";
import type { NewFormParams } from "~/components/fill/use-start-form";
import { Screen } from "~/components/shell/screen";
import { QueryState, UnavailableState } from "~/components/ui/query-state";
import { SkeletonRows } from "~/components/ui/skeleton";
import { createDraft, findResumableDrafts, prefillEquipment } from "~/lib/sync/drafts";
import type { SubmissionItem } from "~/lib/sync/items";
import { useOutboxServices } from "~/providers/outbox";
import { useFormsQuery } from "~/services/forms";
import { useLocalSubmissions } from "~/services/outbox";

export default function FillRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Resolved once, so that a new form version or a status change never replaces an open draft.
  const [draft, setDraft] = useState<SubmissionItem | null>(null);
  return draft?.id === id ? (
    <FillForm key={id} draft={draft} />
  ) : (
    <DraftResolver id={id} onResolve={setDraft} />
  );
}

/** Finds the stored item with `id`, or starts the form in the route's parameters. */
function DraftResolver({
  id,
  onResolve,
}: {
  id: string;
  onResolve: (draft: SubmissionItem) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formId, siteId, equipmentId } = useLocalSearchParams<Partial<NewFormParams>>();
  const isLoaded = useStore(useOutboxServices().outbox.store, (state) => state.isLoaded);
  const items = useLocalSubmissions();
  const forms = useFormsQuery();
  const form = forms.data?.find((candidate) => candidate.id === formId);
  const stored = items.find((item) => item.id === id);

  const blank =
    isLoaded && !stored && form && siteId
      ? prefillEquipment(createDraft(id, form, siteId), equipmentId)
      : null;
  const resumable = blank ? findResumableDrafts(items, blank) : [];
  const editable = stored && ["draft", "refused"].includes(stored.status) ? stored : null;
  const resolved = editable ?? (resumable.length === 0 ? blank : null);
  useLayoutEffect(() => {
    if (resolved) onResolve(resolved);
  }, [resolved, onResolve]);

  if (blank && resumable.length > 0) {
    return (
      <ResumeScreen title={blank.title} drafts={resumable} onStartNew={() => onResolve(blank)} />
    );
  }
  return (
    <Screen title={t("forms.form")}>
      <QueryState query={forms}>
        {() => (isLoaded && !resolved ? <UnavailableState reason="notFound" /> : <SkeletonRows />)}
      </QueryState>
    </Screen>
  );
}
