import { useEffect, useState } from "react";
import { AppState } from "react-native";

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
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => editor.updateDraft({ values }),
    });
    const appState = AppState.addEventListener("change", () => void editor.flushChanges());
    return () => {
      unsubscribe();
      appState.remove();
      void editor.flushChanges();
    };
  }, [editor, form]);

  return { editor, hasSaveFailed: !isSaved };
}
