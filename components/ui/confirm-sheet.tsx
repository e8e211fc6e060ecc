import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsNarrow } from "~/lib/hooks/use-is-narrow";

import { Button } from "./button";
import { Sheet, type SheetProps } from "./sheet";

export interface ConfirmSheetProps extends Omit<SheetProps, "footer"> {
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  confirmLabel,
  isDestructive,
  isLoading,
  onConfirm,
  ...sheet
}: PropsWithChildren<ConfirmSheetProps>): ReactElement {
  const { t } = useTranslation();
  // The buttons stack when a label needs more than half of a narrow sheet.
  const buttonClasses = useIsNarrow() ? "min-w-[40%] max-w-full grow" : "flex-1";
  const footer = (
    <>
      <Button
        variant="outline"
        label={t("common.cancel")}
        onPress={sheet.onClose}
        className={buttonClasses}
      />
      <Button
        variant={isDestructive ? "danger" : "primary"}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
        className={buttonClasses}
      />
    </>
  );
  return <Sheet {...sheet} footer={footer} />;
}
