import { router } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { useMainAction } from "~/components/shell/use-screen-buttons";
import type { ButtonAction } from "~/components/ui/button";
import { IconButton } from "~/components/ui/icon-button";
import type { ImportKind } from "~/lib/api/generated";

export function leaveImport(kind: ImportKind): void {
  router.dismissTo(kind === "equipment" ? "/equipment" : "/roster");
}

/** The import has no menu item, so it has a back button on a wide screen too. */
export function ImportFrame({
  kind,
  action,
  children,
}: PropsWithChildren<{
  kind: ImportKind;
  action: ButtonAction & { disabled?: boolean };
}>): ReactElement {
  const { t } = useTranslation();
  const mainAction = useMainAction(action);
  const backButton = (
    <IconButton icon="chevron-left" label={t("common.back")} onPress={() => leaveImport(kind)} />
  );
  return (
    <Screen title={t(`imports.kinds.${kind}`)} leading={backButton} layout="scroll" {...mainAction}>
      {children}
    </Screen>
  );
}
