import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";

import { Notice } from "~/components/ui/notice";

/** A page cannot open a browser's settings, so the web explains where they are. */
export function PermissionPrompt({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  if (Platform.OS === "web") {
    return <Notice tone="warning" title={message} message={t("media.allowInBrowser")} />;
  }
  const action = { label: t("media.openSettings"), onPress: () => void Linking.openSettings() };
  return <Notice tone="warning" message={message} action={action} />;
}
