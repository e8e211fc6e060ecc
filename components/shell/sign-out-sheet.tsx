import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { useDeviceServices } from "~/providers/device";
import { useOutboxItems } from "~/services/outbox";

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { session } = useDeviceServices();
  const count = useOutboxItems().length;
  return (
    <ConfirmSheet
      isDestructive
      title={t("shell.signOutTitle")}
      description={[count > 0 && t("shell.signOutUnsent", { count }), t("shell.signOutMessage")]
        .filter(Boolean)
        .join(" ")}
      confirmLabel={t("shell.signOut")}
      onConfirm={() => void session.signOut()}
      onClose={onClose}
    />
  );
}
