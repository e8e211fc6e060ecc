import type { ReactElement } from "react";

import { AnswerList } from "~/components/answers/answer-list";
import { ScoreCard } from "~/components/answers/score-card";
import type { FormField } from "~/lib/api/generated";
import { evaluateValues, type FormValues } from "~/lib/forms/values";

interface AnswerReviewProps {
  fields: FormField[];
  values: FormValues;
  onEdit: (path: string) => void;
}

export function AnswerReview({ fields, values, onEdit }: AnswerReviewProps): ReactElement {
  const evaluation = evaluateValues(fields, values);
  return (
    <>
      <ScoreCard score={evaluation.score} flagCount={evaluation.flaggedPaths.length} />
      <AnswerList fields={fields} evaluation={evaluation} onEdit={onEdit} />
    </>
  );
}
