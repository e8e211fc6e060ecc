import { focusManager, onlineManager, useQueryClient } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { QueryState } from "~/components/ui/query-state";
import { showToast } from "~/components/ui/toast";
import { updateForm, type FormDetail } from "~/lib/api/generated";
import { invalidateTags } from "~/lib/api/query-cache";
import { DraftAutosave, type DraftBackup } from "~/lib/builder/autosave";
import { i18n } from "~/lib/i18n";
import { useDeviceServices } from "~/providers/device";
import { useFormDraftQuery } from "~/services/form-builder";

import { BuilderContext, BuilderSession } from "./builder-session";
import { FormEditor } from "./form-editor";

interface LoadedDraft {
  stored: FormDetail;
  backup: DraftBackup | null;
  backupKey: string;
}

function BuilderProvider({ draft }: { draft: LoadedDraft }): ReactElement {
  const { cacheStorage } = useDeviceServices();
  const queryClient = useQueryClient();
  const [session] = useState(
    () =>
      new BuilderSession(
        new DraftAutosave({
          ...draft,
          storage: cacheStorage,
          sendDraft: async (body) =>
            (await updateForm({ path: { id: draft.stored.id }, body })).data,
        }),
      ),
  );

  useEffect(() => {
    const flushChanges = (): void => void session.autosave.flushChanges();
    flushChanges();
    const subscriptions = [
      onlineManager.subscribe(flushChanges),
      focusManager.subscribe(flushChanges),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      void session.autosave.flushChanges().then((isSaved) => {
        if (isSaved) void invalidateTags(queryClient, ["forms"]);
        else showToast(i18n.t("builder.keptOnDevice"), "warning");
      });
    };
  }, [queryClient, session]);

  return (
    <BuilderContext value={session}>
      <FormEditor />
    </BuilderContext>
  );
}

export function BuilderScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFormDraftQuery(id);
  if (query.data) return <BuilderProvider key={id} draft={query.data} />;
  return (
    <Screen layout="list" title={t("modules.builder")}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
