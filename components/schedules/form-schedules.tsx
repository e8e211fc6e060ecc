import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { EmptyState } from "~/components/ui/empty-state";
import type { FormStatus } from "~/lib/api/generated";
import { flattenPages } from "~/lib/api/pagination";
import { useSchedulesQuery } from "~/services/schedules";

import { ScheduleList } from "./schedule-list";
import { ScheduleSheet } from "./schedule-sheet";

/** The builder's Schedule tab. */
export function FormSchedules({
  formId,
  formStatus,
}: {
  formId: string;
  formStatus: FormStatus;
}): ReactElement {
  const { t } = useTranslation();
  const hasSchedules = flattenPages(useSchedulesQuery(formId).data).length > 0;
  const [isAdding, setIsAdding] = useState(false);
  const addSchedule = (): void => setIsAdding(true);
  const isLive = formStatus === "published";
  if (!isLive && !hasSchedules) {
    return (
      <EmptyState
        icon="calendar-check-outline"
        title={t(formStatus === "retired" ? "schedules.retiredTitle" : "schedules.notLiveTitle")}
        message={t("schedules.notLiveMessage")}
      />
    );
  }
  return (
    <>
      {isLive && hasSchedules && (
        <Button
          variant="outline"
          size="compact"
          icon="plus"
          label={t("schedules.addForForm")}
          onPress={addSchedule}
          className="lg:self-start"
        />
      )}
      <ScheduleList formId={formId} onAdd={addSchedule} />
      {isAdding && <ScheduleSheet initial={{ formId }} onClose={() => setIsAdding(false)} />}
    </>
  );
}
