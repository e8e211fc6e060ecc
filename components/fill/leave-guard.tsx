import { useFocusEffect, useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform } from "react-native";

import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import type { DraftEditor } from "~/lib/sync/draft-editor";

interface LeaveGuardProps {
  editor: DraftEditor;
  hasSaveFailed: boolean;
  /** What Android's back button does in place of leaving the form. */
  onHardwareBack?: () => void;
}

/** Leaving is safe after an autosave, so a back gesture is stopped only when that has failed. */
export function LeaveGuard({
  editor,
  hasSaveFailed,
  onHardwareBack,
}: LeaveGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasSaveFailed, async ({ data: { action } }) => {
    if (await editor.flushChanges()) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android" || !onHardwareBack) return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onHardwareBack();
        return true;
      });
      return () => subscription.remove();
    }, [onHardwareBack]),
  );

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={t("fill.leaveTitle")}
      description={t("fill.leaveMessage")}
      confirmLabel={t("fill.leave")}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
