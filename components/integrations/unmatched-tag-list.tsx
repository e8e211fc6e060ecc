import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SOURCE_ICONS } from "~/components/equipment/use-event-location";
import { Badge } from "~/components/ui/badge";
import { IconTile } from "~/components/ui/icon-tile";
import { RecordList } from "~/components/ui/record-list";
import { Text } from "~/components/ui/text";
import type { UnmatchedTag } from "~/lib/api/generated";
import { flattenPages } from "~/lib/api/pagination";
import { formatDateTime } from "~/lib/format/dates";
import { useUnmatchedTagsQuery } from "~/services/device-events";

import { AssignTagSheet } from "./assign-tag-sheet";

export function UnmatchedTagList(): ReactElement {
  const { t } = useTranslation();
  const query = useUnmatchedTagsQuery();
  const [openTag, setOpenTag] = useState<UnmatchedTag | null>(null);
  const renderCount = ({ eventCount: count }: UnmatchedTag): ReactElement => (
    <Badge label={t("integrations.eventCount", { count })} />
  );
  const describeOrigin = ({ tag, deviceId, source }: UnmatchedTag): string =>
    deviceId === tag ? t(`deviceEvents.sources.${source}`) : deviceId;
  const hint = (
    <Text variant="caption" color="muted" className="pb-3">
      {t("integrations.unmatchedHint")}
    </Text>
  );
  return (
    <>
      <RecordList
        query={query}
        header={flattenPages(query.data).length > 0 ? hint : undefined}
        describeRow={(group) => ({
          title: group.tag,
          subtitle: `${describeOrigin(group)}\n${formatDateTime(group.lastSeenAt)}`,
          leading: <IconTile icon={SOURCE_ICONS[group.source]} />,
          trailing: renderCount(group),
        })}
        columns={[
          { title: t("equipment.tag"), flex: 2, render: (group) => group.tag },
          {
            title: t("deviceEvents.source"),
            render: ({ source }) => t(`deviceEvents.sources.${source}`),
          },
          { title: t("deviceEvents.device"), flex: 2, render: (group) => group.deviceId },
          {
            title: t("deviceEvents.lastSeen"),
            render: (group) => formatDateTime(group.lastSeenAt),
          },
          { title: t("integrations.events"), render: renderCount },
        ]}
        onPressItem={setOpenTag}
        empty={{
          icon: "tag-check-outline",
          title: t("integrations.noUnmatchedTitle"),
          message: t("integrations.noUnmatchedMessage"),
        }}
      />
      {openTag && <AssignTagSheet group={openTag} onClose={() => setOpenTag(null)} />}
    </>
  );
}
