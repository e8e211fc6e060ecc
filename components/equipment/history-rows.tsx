import type { Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "~/components/ui/icon";
import { IconTile } from "~/components/ui/icon-tile";
import { Text } from "~/components/ui/text";
import type { Tone } from "~/components/ui/tones";
import type { EquipmentHistory } from "~/lib/api/generated";
import { formatTime } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";

import { SOURCE_ICONS, useEventLocation } from "./use-event-location";

export type HistoryEntry = EquipmentHistory["items"][number];

interface HistoryRow {
  title: string;
  subtitle?: string;
  leading: ReactElement;
  trailing: ReactElement;
}

/** Undefined for an entry that has no screen, or none that the user may open. */
export function getEntryHref(entry: HistoryEntry): Href | undefined {
  if (entry.kind === "action") return `/actions/${entry.id}`;
  const isSubmission = entry.kind === "inspection" || entry.kind === "submission";
  return isSubmission && entry.userName !== null ? `/submissions/${entry.id}` : undefined;
}

/** Returns a function that gives the `ListRow` props of a history entry. */
export function useHistoryRows(): (entry: HistoryEntry) => HistoryRow {
  const { t } = useTranslation();
  const describeLocation = useEventLocation();

  function describeEntry(entry: HistoryEntry): {
    title: string;
    subtitle?: string;
    icon: IconName;
    tone: Tone;
  } {
    switch (entry.kind) {
      case "inspection":
        return {
          title: t(entry.failed ? "equipment.history.failed" : "equipment.history.passed"),
          subtitle: entry.userName ?? undefined,
          icon: entry.failed ? "clipboard-alert-outline" : "clipboard-check-outline",
          tone: entry.failed ? "danger" : "success",
        };
      case "submission":
        return {
          title: entry.title,
          subtitle: entry.userName,
          icon: "clipboard-text-outline",
          tone: "primary",
        };
      case "action":
        return {
          title: entry.description,
          subtitle: t(`equipment.history.actionStatuses.${entry.status}`),
          icon: "wrench-outline",
          tone: entry.status === "open" ? "warning" : "neutral",
        };
      case "serviceChange":
        return {
          title: t(`equipment.service.${entry.outOfService ? "takeOut" : "return"}.done`),
          subtitle: joinDetails(entry.userName, entry.reason),
          icon: entry.outOfService ? "cancel" : "check-circle-outline",
          tone: entry.outOfService ? "danger" : "success",
        };
      case "deviceEvent":
        return {
          title: describeLocation(entry),
          subtitle: joinDetails(
            t(`deviceEvents.sources.${entry.source}`),
            entry.lat !== null && entry.deviceId,
          ),
          icon: SOURCE_ICONS[entry.source],
          tone: "primary",
        };
    }
  }

  return (entry) => {
    const { icon, tone, ...text } = describeEntry(entry);
    const trailing = (
      <Text variant="caption" color="muted">
        {formatTime(entry.at)}
      </Text>
    );
    return { ...text, leading: <IconTile icon={icon} tone={tone} />, trailing };
  };
}
