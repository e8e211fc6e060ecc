import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Option } from "~/components/ui/option";
import { showToast } from "~/components/ui/toast";
import { useIsOnline } from "~/lib/hooks/use-is-online";
import { useRaiseAction } from "~/services/actions";

import { ActionSheet, type ActionValues } from "./action-sheet";

interface RaiseSheetProps {
  initialValues: Partial<ActionValues>;
  submissionId?: string;
  answerOptions?: Option[];
  onClose: () => void;
}

/** Raises an action alone, or on a submission that the server already has. */
export function RaiseSheet({ submissionId, ...sheet }: RaiseSheetProps): ReactElement {
  const { t } = useTranslation();
  const raiseAction = useRaiseAction();
  const isOnline = useIsOnline();

  async function saveAction({ answerPath, ...values }: ActionValues): Promise<void> {
    await raiseAction({ ...values, submissionId, answerPath: answerPath || null });
    showToast(t(isOnline ? "actions.saved" : "actions.savedOffline"));
  }

  return <ActionSheet {...sheet} title={t("actions.add")} hasPhotos onSave={saveAction} />;
}
