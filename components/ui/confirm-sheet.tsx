import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./button";
import { Sheet } from "./sheet";

export interface ConfirmSheetProps {
  title: string;
  description?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  confirmLabel,
  isDestructive,
  isLoading,
  onConfirm,
  ...sheet
}: PropsWithChildren<ConfirmSheetProps>): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        variant="outline"
        label={t("common.cancel")}
        onPress={sheet.onClose}
        className="flex-1"
      />
      <Button
        variant={isDestructive ? "danger" : "primary"}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
        className="flex-1"
      />
    </>
  );
  return <Sheet {...sheet} footer={footer} />;
}
