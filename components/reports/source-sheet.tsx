import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "~/components/ui/option-sheet";
import { QueryState } from "~/components/ui/query-state";
import { Sheet } from "~/components/ui/sheet";
import type { ReportQuery } from "~/lib/api/generated";
import { useReportSourcesQuery } from "~/services/reports";

import { getSourceName } from "./labels";
import { openReport } from "./query-param";

// These are registers rather than streams of events, so they start without a date range.
const UNDATED_ENTITIES = [
  "employees",
  "training",
  "equipment",
  "companies",
  "actions",
  "acknowledgements",
];

function buildInitialQuery(source: string): ReportQuery {
  return UNDATED_ENTITIES.includes(source) ? { source } : { source, datePreset: "last30Days" };
}

/** The first step of a new report: a form or an entity. */
export function SourceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const query = useReportSourcesQuery();
  const title = t("reports.chooseSource");
  if (!query.data) {
    return (
      <Sheet title={title} onClose={onClose}>
        <QueryState query={query}>{() => null}</QueryState>
      </Sheet>
    );
  }
  return (
    <OptionSheet
      title={title}
      options={query.data.map((source) => ({
        value: source.id,
        label: getSourceName(source),
        description: t(`reports.sourceHints.${source.title ? "form" : source.id}`, {
          defaultValue: "",
        }),
      }))}
      selectedValues={[]}
      onSelect={(source) => openReport(buildInitialQuery(source))}
      onClose={onClose}
    />
  );
}
