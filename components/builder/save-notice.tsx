import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { Notice } from "~/components/ui/notice";
import { Sheet } from "~/components/ui/sheet";
import { showErrorToast, showToast } from "~/components/ui/toast";
import { getForm } from "~/lib/api/generated";
import { describeError } from "~/lib/format/errors";

import { useBuilder, useFormDraft } from "./builder-session";

/** Reports a failed autosave, and lets the admin settle a conflict with another admin's edits. */
export function SaveNotice(): ReactElement | null {
  const { t } = useTranslation();
  const builder = useBuilder();
  const status = useFormDraft((state) => state.status);
  const error = useFormDraft((state) => state.error);
  const id = useFormDraft((state) => state.stored.id);
  const [isResolving, setIsResolving] = useState(false);

  // The notice may be scrolled out of view, or covered by a field's sheet.
  useEffect(() => {
    if (status === "conflict") showToast(t("builder.conflict.notSaved"), "warning");
  }, [status, t]);

  function resolveConflict(winner: "local" | "remote"): void {
    setIsResolving(false);
    getForm({ path: { id } })
      .then(({ data }) => builder.autosave.resolveConflict(data, winner))
      .then(() => builder.resetView(), showErrorToast);
  }

  if (status === "failed") {
    const retry = { label: t("common.retry"), onPress: () => builder.autosave.flushChanges() };
    return <Notice title={t("builder.saveFailed")} message={describeError(error)} action={retry} />;
  }
  if (status !== "conflict") return null;
  return (
    <>
      <Notice
        tone="warning"
        title={t("builder.conflict.title")}
        message={t("builder.conflict.message")}
        action={{ label: t("builder.conflict.resolve"), onPress: () => setIsResolving(true) }}
      />
      {isResolving && (
        <Sheet
          title={t("builder.conflict.question")}
          description={t("builder.conflict.consequence")}
          onClose={() => setIsResolving(false)}
        >
          <Button
            label={t("builder.conflict.useTheirs")}
            onPress={() => resolveConflict("remote")}
          />
          <Button
            variant="dangerOutline"
            label={t("builder.conflict.keepMine")}
            onPress={() => resolveConflict("local")}
          />
        </Sheet>
      )}
    </>
  );
}
