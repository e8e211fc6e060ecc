import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { showErrorToast } from "~/components/ui/toast";
import { useDownload } from "~/services/downloads";

interface LabelButtonProps {
  label: string;
  /** Empty for the labels of all of the user's sites. */
  filter: { siteId?: string } | { equipmentId: string };
  variant: "outline" | "link";
  className?: string;
}

/** Downloads or shares a PDF of QR labels. */
export function LabelButton({ filter, ...button }: LabelButtonProps): ReactElement {
  const { t } = useTranslation();
  const download = useDownload();
  const path = `/equipment/labels?${new URLSearchParams(filter).toString()}`;
  const fileName = `${t("equipment.labelsFileName")}.pdf`;
  return (
    <Button
      {...button}
      size="compact"
      icon="printer-outline"
      isLoading={download.isPending}
      onPress={() => download.mutate({ path, fileName }, { onError: showErrorToast })}
    />
  );
}
