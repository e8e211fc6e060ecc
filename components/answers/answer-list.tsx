import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "~/components/ui/card";
import { DetailRow } from "~/components/ui/detail-row";
import { FieldError } from "~/components/ui/field-frame";
import { IconButton } from "~/components/ui/icon-button";
import { Section } from "~/components/ui/section";
import type { FormField } from "~/lib/api/generated";
import { describeViolation } from "~/lib/format/violations";
import type { Evaluation } from "~/lib/forms/evaluation";
import { splitIntoPages } from "~/lib/forms/pages";

import { AnswerValue } from "./answer-value";

interface AnswerListProps {
  fields: FormField[];
  evaluation: Evaluation;
  /** Adds a pencil to each answer. */
  onEdit?: (path: string) => void;
}

/** The visible answers of a form, page by page. */
export function AnswerList({ fields, evaluation, onEdit }: AnswerListProps): ReactElement {
  const { t } = useTranslation();

  function renderAnswer(field: FormField): ReactElement {
    const violation = evaluation.violations[field.key];
    const editButton = onEdit && (
      <IconButton
        variant="plain"
        icon="pencil-outline"
        label={t("answers.edit", { label: field.label })}
        onPress={() => onEdit(field.key)}
      />
    );
    return (
      <DetailRow key={field.key} label={field.label} trailing={editButton}>
        {violation ? (
          <FieldError message={describeViolation(field, violation)} />
        ) : (
          <AnswerValue field={field} value={evaluation.answers[field.key]} />
        )}
      </DetailRow>
    );
  }

  return (
    <>
      {splitIntoPages(fields, evaluation.visiblePaths).map((page, index) => {
        const questions = page.fields.filter((field) => field.type !== "instruction");
        if (questions.length === 0) return null;
        const rows = <RowGroup>{questions.map(renderAnswer)}</RowGroup>;
        return (
          <Fragment key={index}>
            {page.title ? <Section title={page.title}>{rows}</Section> : rows}
          </Fragment>
        );
      })}
    </>
  );
}
