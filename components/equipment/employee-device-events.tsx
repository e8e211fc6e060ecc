import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RowGroup } from "~/components/ui/card";
import { ListRow } from "~/components/ui/list-row";
import { RecordList } from "~/components/ui/record-list";
import { Section } from "~/components/ui/section";
import { Sheet } from "~/components/ui/sheet";
import { flattenPages } from "~/lib/api/pagination";
import { formatDateTime, formatDay } from "~/lib/format/dates";
import { MANAGER_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";
import { useEmployeeEventsQuery } from "~/services/device-events";

import { useHistoryRows } from "./history-rows";

const PREVIEW_COUNT = 3;

/** Where an employee's badge was read. Renders nothing without events, or for other roles. */
export function EmployeeDeviceEvents({ employeeId }: { employeeId: string }): ReactElement | null {
  const { t } = useTranslation();
  const query = useEmployeeEventsQuery(employeeId, { enabled: useHasRole(MANAGER_ROLES) });
  const describeRow = useHistoryRows();
  const [isOpen, setIsOpen] = useState(false);
  const events = flattenPages(query.data);
  const title = t("deviceEvents.badgeTitle");
  if (events.length === 0) return null;
  const showAll = { label: t("deviceEvents.showAll"), onPress: () => setIsOpen(true) };
  return (
    <Section title={title} action={events.length > PREVIEW_COUNT ? showAll : undefined}>
      <RowGroup>
        {events.slice(0, PREVIEW_COUNT).map((event) => (
          <ListRow
            key={event.id}
            {...describeRow(event)}
            subtitle={formatDateTime(event.at)}
            trailing={null}
          />
        ))}
      </RowGroup>
      {isOpen && (
        <Sheet title={title} isScrollable={false} onClose={() => setIsOpen(false)}>
          <View className="h-[520px] shrink gap-2">
            <RecordList
              query={query}
              describeRow={describeRow}
              getGroupTitle={(event) => formatDay(event.at)}
              empty={{ icon: "history", title, message: t("equipment.history.emptyTitle") }}
            />
          </View>
        </Sheet>
      )}
    </Section>
  );
}
