import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatusBadge } from "~/components/submissions/status";
import { RowGroup } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { Section } from "~/components/ui/section";
import type { ListSubmissionsData } from "~/lib/api/generated";
import { flattenPages } from "~/lib/api/pagination";
import { formatDay } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { useSubmissionsQuery } from "~/services/submissions";

import { EmptyNote } from "./empty-note";
import { SectionState } from "./section-state";

const ROW_COUNT_STEP = 5;

interface SubmissionSectionProps {
  title: string;
  emptyMessage: string;
  filter: ListSubmissionsData["query"];
}

/** The latest submissions that match `filter`, a few at a time. */
export function SubmissionSection({
  title,
  emptyMessage,
  filter,
}: SubmissionSectionProps): ReactElement {
  const { t } = useTranslation();
  const query = useSubmissionsQuery(filter);
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);
  const submissions = flattenPages(query.data);
  const hasMore = submissions.length > rowCount || query.hasNextPage;

  function showMore(): void {
    if (rowCount >= submissions.length) void query.fetchNextPage();
    setRowCount(rowCount + ROW_COUNT_STEP);
  }

  return (
    <Section
      title={title}
      action={hasMore ? { label: t("roster.showMore"), onPress: showMore } : undefined}
    >
      <SectionState query={query}>
        {() =>
          submissions.length === 0 ? (
            <EmptyNote message={emptyMessage} />
          ) : (
            <RowGroup>
              {submissions.slice(0, rowCount).map((submission) => (
                <ListRow
                  key={submission.id}
                  title={submission.title}
                  subtitle={joinDetails(submission.siteName, formatDay(submission.submittedAt))}
                  leading={<IconTile icon="clipboard-text-outline" />}
                  trailing={<StatusBadge status={submission.status} />}
                  onPress={() => router.push(`/submissions/${submission.id}`)}
                />
              ))}
            </RowGroup>
          )
        }
      </SectionState>
    </Section>
  );
}
