import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { IconButton } from "~/components/ui/icon-button";
import { STAFF_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";
import { useEquipmentCatalogueQuery } from "~/services/record-links";

import { SCAN_ACTION_KEY, ScanSheet } from "./scan-sheet";

/** Opens the item whose label is scanned. Hidden while the user has no equipment. */
export function ScanButton({ isIconOnly }: { isIconOnly?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { data } = useEquipmentCatalogueQuery({ enabled: useHasRole(STAFF_ROLES) });
  const [isOpen, setIsOpen] = useState(false);
  if (!data?.records.length) return null;
  const action = {
    icon: "qrcode-scan",
    label: t(SCAN_ACTION_KEY),
    onPress: () => setIsOpen(true),
  } as const;
  return (
    <>
      {isIconOnly ? <IconButton {...action} /> : <Button variant="outline" {...action} />}
      {isOpen && (
        <ScanSheet
          onFind={(item) => router.push(`/equipment/${item.id}`)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
