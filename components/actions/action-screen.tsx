import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { useScreenButtons } from "~/components/shell/use-screen-buttons";
import { Button } from "~/components/ui/button";
import { Notice } from "~/components/ui/notice";
import { QueryState } from "~/components/ui/query-state";
import { showToast } from "~/components/ui/toast";
import { describeErrorCode } from "~/lib/format/errors";
import type { RequestItem } from "~/lib/sync/items";
import { useActionQuery, useUnsentActions, useUpdateAction } from "~/services/actions";

import { ActionSheet, type ActionValues } from "./action-sheet";
import { ActionView } from "./action-view";
import { CloseSheet } from "./close-sheet";

function UnsentClosureNotice({ closure }: { closure: RequestItem }): ReactElement {
  const { t } = useTranslation();
  const action = { label: t("modules.sync"), onPress: () => router.push("/sync") };
  if (closure.status === "queued") {
    return (
      <Notice
        tone="warning"
        icon="cloud-upload-outline"
        message={t("actions.closureQueued")}
        action={action}
      />
    );
  }
  return (
    <Notice
      title={t("sync.couldNotSend")}
      message={describeErrorCode(closure.failure?.code ?? "unknown")}
      action={action}
    />
  );
}

export function ActionScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { buttonLayout, buildScreenProps } = useScreenButtons();
  const query = useActionQuery(id);
  const updateAction = useUpdateAction();
  const closure = useUnsentActions().closures.find((item) => item.id === id);
  const [openSheet, setOpenSheet] = useState<"edit" | "close" | null>(null);
  const action = query.data;
  const closeSheet = (): void => setOpenSheet(null);

  async function saveChanges({
    description,
    assigneeId,
    dueOn,
    priority,
  }: ActionValues): Promise<void> {
    await updateAction.mutateAsync({
      path: { id },
      body: { description, assigneeId, dueOn, priority },
    });
    showToast(t("actions.saved"));
  }

  const buttons = action?.status === "open" && !closure && (
    <>
      {action.canEdit && (
        <Button
          variant="outline"
          size={buttonLayout.size}
          icon="pencil-outline"
          label={t("actions.editShort")}
          onPress={() => setOpenSheet("edit")}
        />
      )}
      <Button
        icon="check"
        label={t("actions.close")}
        onPress={() => setOpenSheet("close")}
        {...buttonLayout}
      />
    </>
  );
  return (
    <Screen title={t("actions.title")} onRefresh={query.refetch} {...buildScreenProps(buttons)}>
      {closure && <UnsentClosureNotice closure={closure} />}
      <QueryState query={query}>
        {(data) => <ActionView action={data} hasUnsentClosure={closure !== undefined} />}
      </QueryState>
      {action && openSheet === "close" && <CloseSheet action={action} onClose={closeSheet} />}
      {action && openSheet === "edit" && (
        <ActionSheet
          title={t("actions.edit")}
          initialValues={{ ...action, answerPath: "" }}
          onSave={saveChanges}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
