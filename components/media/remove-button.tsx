import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { IconButton } from "~/components/ui/icon-button";

interface RemoveButtonProps {
  label: string;
  question: string;
  description?: string;
  variant?: "filled" | "plain";
  onRemove: () => void;
}

/** A bin button that asks first. */
export function RemoveButton({
  label,
  question,
  description,
  variant = "plain",
  onRemove,
}: RemoveButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <IconButton
        variant={variant}
        icon="trash-can-outline"
        label={label}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          isDestructive
          title={question}
          description={description}
          confirmLabel={t("media.remove")}
          onConfirm={() => {
            setIsAsking(false);
            onRemove();
          }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
