import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnswerList } from "~/components/answers/answer-list";
import { ScoreCard } from "~/components/answers/score-card";
import { useWarningCount } from "~/components/record-links/record-link-value";
import { Badge } from "~/components/ui/badge";
import { Notice } from "~/components/ui/notice";
import type { FormField } from "~/lib/api/generated";
import { evaluateValues, type FormValues } from "~/lib/forms/values";

interface AnswerReviewProps {
  fields: FormField[];
  values: FormValues;
  onEdit: (path: string) => void;
}

export function AnswerReview({ fields, values, onEdit }: AnswerReviewProps): ReactElement {
  const { t } = useTranslation();
  const evaluation = evaluateValues(fields, values);
  const warningCount = useWarningCount(evaluation.entries);
  const violationCount = Object.keys(evaluation.violations).length;
  return (
    <>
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
