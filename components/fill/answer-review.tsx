import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AnswerList } from "~/components/answers/answer-list";
import { ScoreCard } from "~/components/answers/score-card";
import { useWarningCount } from "~/components/record-links/record-link-value";
import { Badge } from "~/components/ui/badge";
import { Notice } from "~/components/ui/notice";
import { Text } from "~/components/ui/text";
import { evaluateValues, type FormValues } from "~/lib/forms/values";
import type { SubmissionItem } from "~/lib/sync/items";
import { useSiteNames } from "~/services/sites";

interface AnswerReviewProps {
  draft: SubmissionItem;
  values: FormValues;
  onEdit: (path: string) => void;
}

export function AnswerReview({ draft, values, onEdit }: AnswerReviewProps): ReactElement {
  const { t } = useTranslation();
  const { title, siteId, fields } = draft;
  const getSiteName = useSiteNames();
  const evaluation = evaluateValues(fields, values);
  const warningCount = useWarningCount(evaluation.entries);
  const violationCount = Object.keys(evaluation.violations).length;
  return (
    <>
      <View>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="muted">
          {getSiteName(siteId)}
        </Text>
      </View>
      {violationCount > 0 && <Notice message={t("fill.incomplete", { count: violationCount })} />}
      <ScoreCard score={evaluation.score} flagCount={evaluation.flaggedPaths.length}>
        {warningCount > 0 && (
          <Badge
            tone="warning"
            icon="alert-outline"
            label={t("answers.warnings", { count: warningCount })}
          />
        )}
      </ScoreCard>
      <AnswerList fields={fields} evaluation={evaluation} onEdit={onEdit} />
    </>
  );
}
