import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AnswerList } from "~/components/answers/answer-list";
import { ScoreCard } from "~/components/answers/score-card";
import { RowGroup } from "~/components/ui/card";
import { ListRow } from "~/components/ui/list-row";
import { Notice } from "~/components/ui/notice";
import { SegmentedControl } from "~/components/ui/segmented-control";
import { Text } from "~/components/ui/text";
import type { SubmissionDetail } from "~/lib/api/generated";
import { formatDateTime } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { evaluateAnswers } from "~/lib/forms/evaluation";

import { StatusBadge, StatusTile } from "./status";

const TABS = ["answers", "history"] as const;

export function SubmissionView({ submission }: { submission: SubmissionDetail }): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>("answers");
  const { fields, answers, userName, siteName, submittedAt } = submission;
  return (
    <>
      <View>
        <View className="flex-row items-center gap-3">
          <Text variant="heading" className="flex-1">
            {submission.title}
          </Text>
          <StatusBadge status={submission.status} />
        </View>
        <Text variant="caption" color="muted">
          {joinDetails(userName, siteName, formatDateTime(submittedAt))}
        </Text>
      </View>
      <Notice title={t("submissions.rejectedTitle")} message={submission.rejectReason} />
      {submission.clockSkewed && <Notice tone="warning" message={t("submissions.clockSkewed")} />}
      <SegmentedControl
        options={TABS.map((name) => ({ value: name, label: t(`submissions.tabs.${name}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === "answers" ? (
        <>
          <ScoreCard score={submission.score} flagCount={submission.flagCount} />
          <AnswerList fields={fields} evaluation={evaluateAnswers(fields, answers)} />
        </>
      ) : (
        <RowGroup>
          {submission.history.map((entry) => (
            <ListRow
              key={`${entry.revision}:${entry.status}`}
              title={t(`statuses.${entry.status}`)}
              subtitle={joinDetails(entry.userName, formatDateTime(entry.at), entry.reason)}
              leading={<StatusTile status={entry.status} />}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
