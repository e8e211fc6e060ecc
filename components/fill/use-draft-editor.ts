import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { showToast } from "~/components/ui/toast";
import { i18n } from "~/lib/i18n";
import { DraftEditor } from "~/lib/sync/draft-editor";
import type { SubmissionItem } from "~/lib/sync/items";
import { useOutboxServices } from "~/providers/outbox";

import type { AnswerForm } from "./fill-context";

/** Autosaves `form` after each change, on backgrounding and on leaving the screen. */
export function useDraftEditor(
  draft: SubmissionItem,
  form: AnswerForm,
): { editor: DraftEditor; hasSaveFailed: boolean } {
  const { outbox } = useOutboxServices();
  const [isSaved, setIsSaved] = useState(true);
  const [editor] = useState(() => new DraftEditor(draft, outbox, setIsSaved));

  useEffect(() => {
    let previousJson = JSON.stringify(form.getValues());
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback({ values }) {
        // A repeating group also reports its values when it mounts, which is not a change.
        const json = JSON.stringify(values);
        if (json !== previousJson) editor.updateDraft({ values });
        previousJson = json;
      },
    });
    const appState = AppState.addEventListener("change", () => void editor.flushChanges());
    return () => {
      unsubscribe();
      appState.remove();
      void editor.flushChanges().then((isFlushed) => {
        if (!isFlushed) showToast(i18n.t("fill.saveFailed"), "danger");
      });
    };
  }, [editor, form]);

  return { editor, hasSaveFailed: !isSaved };
}
