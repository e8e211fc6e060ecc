import { useMemo, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";

import { AnswerList } from "~/components/answers/answer-list";
import { AnswerValue } from "~/components/answers/answer-value";
import { SubmissionLinksProvider } from "~/components/record-links/record-link-value";
import { Card } from "~/components/ui/card";
import { Text } from "~/components/ui/text";
import type { FormField, SubmissionDetail } from "~/lib/api/generated";
import { evaluateAnswers } from "~/lib/forms/evaluation";

import { describeQuestion, findFlaggedAnswers, type FlaggedAnswer } from "./answer-findings";

function FlaggedCard({
  fields,
  entry,
  followUps,
}: FlaggedAnswer & { fields: FormField[] }): ReactElement {
  return (
    <Card variant="danger">
      <View className="flex-row items-start justify-between gap-3">
        <Text variant="label" className="min-w-0 flex-1">
          {describeQuestion(fields, entry.path, entry.field)}
        </Text>
        <View className="max-w-[50%]">
          <AnswerValue {...entry} />
        </View>
      </View>
      {followUps.map((followUp) => (
        <View key={followUp.path} className="gap-1">
          <Text variant="caption" color="muted">
            {followUp.field.label}
          </Text>
          <AnswerValue {...followUp} />
        </View>
      ))}
    </Card>
  );
}

/** Failed items with their follow-ups, then `children`, then the other answers in form order. */
export function SubmissionAnswers({
  submission: { id, fields, answers },
  children,
}: PropsWithChildren<{ submission: SubmissionDetail }>): ReactElement {
  const evaluation = useMemo(() => evaluateAnswers(fields, answers), [fields, answers]);
  const flagged = findFlaggedAnswers(evaluation);
  const shownPaths = new Set(flagged.flatMap((item) => item.followUps.map(({ path }) => path)));
  const visiblePaths = evaluation.visiblePaths.filter((path) => !shownPaths.has(path));
  return (
    <SubmissionLinksProvider submissionId={id}>
      {flagged.map((item) => (
        <FlaggedCard key={item.entry.path} fields={fields} {...item} />
      ))}
      {children}
      <AnswerList fields={fields} evaluation={{ ...evaluation, visiblePaths }} />
    </SubmissionLinksProvider>
  );
}
