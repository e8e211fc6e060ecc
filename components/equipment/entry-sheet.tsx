import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "~/components/ui/card";
import { DetailRow } from "~/components/ui/detail-row";
import { Sheet } from "~/components/ui/sheet";
import { formatDateTime } from "~/lib/format/dates";
import { formatCoordinates } from "~/lib/format/gps";

import { useHistoryRows, type HistoryEntry } from "./history-rows";
import { getEventPosition } from "./use-event-location";

/** The details of a history entry that has no screen of its own. */
export function EntrySheet({
  entry,
  onClose,
}: {
  entry: HistoryEntry;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { title } = useHistoryRows()(entry);
  const rows: [string, string | null | undefined][] = [
    [t("equipment.history.when"), formatDateTime(entry.at)],
  ];
  if (entry.kind === "serviceChange") {
    rows.push(
      [t("equipment.history.who"), entry.userName],
      [t("equipment.service.reason"), entry.reason],
    );
  } else if (entry.kind === "deviceEvent") {
    const position = getEventPosition(entry);
    rows.push(
      [t("deviceEvents.source"), t(`deviceEvents.sources.${entry.source}`)],
      [t("deviceEvents.device"), entry.deviceId],
      [t("equipment.tag"), entry.tagId],
      [t("deviceEvents.position"), position && formatCoordinates(position)],
    );
  }
  const description = entry.kind === "inspection" ? t("equipment.history.private") : undefined;
  return (
    <Sheet title={title} description={description} onClose={onClose}>
      <RowGroup>
        {rows
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <DetailRow key={label} label={label}>
              {value}
            </DetailRow>
          ))}
      </RowGroup>
    </Sheet>
  );
}
