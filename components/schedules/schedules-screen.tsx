import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/shell/screen";
import { SegmentedControl } from "~/components/ui/segmented-control";

import { OccurrenceList } from "./occurrence-list";
import { ScheduleList } from "./schedule-list";
import { ScheduleSheet } from "./schedule-sheet";

const TABS = ["progress", "schedules"] as const;

export function SchedulesScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>("progress");
  const [isAdding, setIsAdding] = useState(false);
  const addSchedule = (): void => setIsAdding(true);
  return (
    <Screen
      title={t("modules.schedules")}
      layout="list"
      primaryAction={{ label: t("schedules.add"), onPress: addSchedule }}
    >
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`schedules.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === "progress" ? (
        <OccurrenceList onAdd={addSchedule} />
      ) : (
        <ScheduleList onAdd={addSchedule} />
      )}
      {isAdding && <ScheduleSheet initial={{}} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
