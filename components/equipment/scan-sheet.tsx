import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { ListRow } from "~/components/ui/list-row";
import { Sheet } from "~/components/ui/sheet";
import { TextField } from "~/components/ui/text-field";
import type { EquipmentOutput } from "~/lib/api/generated";
import { findItemsByCode } from "~/lib/equipment/lookup";
import { getRecordName } from "~/lib/record-links/catalogue";
import { useEquipmentCatalogueQuery } from "~/services/record-links";
import { useSiteNames } from "~/services/sites";

import { CAN_SCAN, LabelCamera } from "./label-camera";

const MAX_LISTED_MATCHES = 20;
export const SCAN_ACTION_KEY = CAN_SCAN ? "equipment.scan.action" : "equipment.scan.typedAction";

interface ScanSheetProps {
  refusesRetired?: boolean;
  onFind: (item: EquipmentOutput) => void;
  onClose: () => void;
}

/** Finds an item on the device by its label, tag or identifier. */
export function ScanSheet({ refusesRetired, onFind, onClose }: ScanSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useEquipmentCatalogueQuery();
  const getSiteName = useSiteNames();
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const [matches, setMatches] = useState<EquipmentOutput[]>([]);

  function selectItem(item: EquipmentOutput): void {
    if (refusesRetired && !item.active) {
      setError(t("equipment.scan.retired", { name: getRecordName(item) }));
      return;
    }
    onClose();
    onFind(item);
  }

  async function findItem(code: string): Promise<void> {
    const catalogue = query.data ?? (await query.refetch()).data;
    const found = findItemsByCode(catalogue?.records ?? [], code);
    setMatches(found.length > 1 ? found.slice(0, MAX_LISTED_MATCHES) : []);
    if (!catalogue) setError(t("states.offlineMessage"));
    else setError(found.length === 0 ? t("equipment.scan.notFound") : undefined);
    if (found[0] && found.length === 1) selectItem(found[0]);
  }

  const findButton = (
    <Button
      label={t("equipment.scan.find")}
      disabled={text.trim() === ""}
      onPress={() => findItem(text)}
      className="flex-1"
    />
  );
  return (
    <Sheet title={t(SCAN_ACTION_KEY)} footer={findButton} onClose={onClose}>
      {CAN_SCAN && <LabelCamera subject="equipment" onScan={findItem} />}
      <TextField
        label={t("equipment.scan.code")}
        helpText={t("equipment.scan.codeHint")}
        error={error}
        value={text}
        onChangeText={(value) => {
          setText(value);
          setError(undefined);
        }}
        onSubmitEditing={() => findItem(text)}
        autoFocus={!CAN_SCAN}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {matches.length > 0 && (
        <RowGroup>
          {matches.map((item) => (
            <ListRow
              key={item.id}
              title={getRecordName(item)}
              subtitle={getSiteName(item.siteId)}
              onPress={() => selectItem(item)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
