import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import { RecordList } from "~/components/ui/record-list";
import type { Column } from "~/components/ui/table";
import { showToast } from "~/components/ui/toast";
import type { ScheduleOutput } from "~/lib/api/generated";
import { joinDetails } from "~/lib/format/text";
import { useSchedulesQuery } from "~/services/schedules";
import { useSiteNames } from "~/services/sites";

import { ScheduleSheet } from "./schedule-sheet";
import { describeAssignees, describeRecurrence } from "./schedule-text";

const STATE_TONES = { running: "success", paused: "warning", stopped: "neutral" } as const;

function getScheduleState({ stoppedAt, isFormRetired }: ScheduleOutput): keyof typeof STATE_TONES {
  if (stoppedAt) return "stopped";
  return isFormRetired ? "paused" : "running";
}

export function ScheduleList({
  formId,
  onAdd,
}: {
  formId?: string;
  onAdd: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const getSiteName = useSiteNames();
  const [openSchedule, setOpenSchedule] = useState<ScheduleOutput | null>(null);
  const describeSites = ({ siteIds = [] }: ScheduleOutput): string =>
    siteIds.map(getSiteName).filter(Boolean).join(", ") || t("sites.all");
  const describeWho = (schedule: ScheduleOutput): string =>
    joinDetails(
      describeAssignees(schedule),
      schedule.completion === "onePerSite" && t("schedules.onePerSite"),
    );
  const renderState = (schedule: ScheduleOutput): ReactElement => {
    const state = getScheduleState(schedule);
    return <Badge tone={STATE_TONES[state]} label={t(`schedules.states.${state}`)} />;
  };

  const formColumn: Column<ScheduleOutput> = {
    title: t("forms.form"),
    flex: 2,
    render: (schedule) => schedule.formTitle,
  };

  function editSchedule(schedule: ScheduleOutput): void {
    if (schedule.stoppedAt) showToast(t("errors.schedule_stopped"), "neutral");
    else if (!schedule.canEdit) showToast(t("schedules.adminOnly"), "neutral");
    else setOpenSchedule(schedule);
  }

  return (
    <>
      <RecordList
        query={useSchedulesQuery(formId)}
        describeRow={(schedule) => ({
          title: formId ? describeRecurrence(schedule.recurrence) : schedule.formTitle,
          subtitle: [
            !formId && describeRecurrence(schedule.recurrence),
            joinDetails(describeWho(schedule), describeSites(schedule)),
          ]
            .filter(Boolean)
            .join("\n"),
          trailing: getScheduleState(schedule) === "running" ? undefined : renderState(schedule),
        })}
        columns={[
          ...(formId ? [] : [formColumn]),
          {
            title: t("schedules.frequency"),
            flex: 2,
            render: (schedule) => describeRecurrence(schedule.recurrence),
          },
          { title: t("schedules.who"), flex: 2, render: describeWho },
          { title: t("modules.sites"), flex: 2, render: describeSites },
          { title: t("common.status"), render: renderState },
        ]}
        onPressItem={editSchedule}
        empty={{
          icon: "calendar-check-outline",
          title: t("schedules.emptyTitle"),
          message: t(formId ? "schedules.emptyForForm" : "schedules.emptyMessage"),
          action: {
            label: t(formId ? "schedules.addForForm" : "schedules.add"),
            icon: "plus",
            onPress: onAdd,
          },
        }}
      />
      {openSchedule && (
        <ScheduleSheet initial={openSchedule} onClose={() => setOpenSchedule(null)} />
      )}
    </>
  );
}
