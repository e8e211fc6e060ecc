import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "~/components/ui/card";
import { DetailRow } from "~/components/ui/detail-row";
import { FieldError } from "~/components/ui/field-frame";
import { IconButton } from "~/components/ui/icon-button";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import type { FormField, RowField } from "~/lib/api/generated";
import { joinDetails } from "~/lib/format/text";
import { describeViolation } from "~/lib/format/violations";
import { isRowList, type Answers, type Evaluation } from "~/lib/forms/evaluation";
import { isQuestion, splitIntoPages } from "~/lib/forms/pages";

import { AnswerValue } from "./answer-value";

interface AnswerListProps {
  fields: FormField[];
  evaluation: Evaluation;
  /** Adds a pencil to each answer. */
  onEdit?: (path: string) => void;
}

/** Ends a card after each repeating group, so that later answers do not read as part of it. */
function splitIntoCards(questions: FormField[]): FormField[][] {
  const cards: FormField[][] = [];
  questions.forEach((field, index) => {
    if (index === 0 || questions[index - 1]?.type === "group") cards.push([]);
    cards.at(-1)?.push(field);
  });
  return cards;
}

/** The visible answers of a form, page by page. */
export function AnswerList({ fields, evaluation, onEdit }: AnswerListProps): ReactElement {
  const { t } = useTranslation();
  const visiblePaths = new Set(evaluation.visiblePaths);

  function renderAnswer(field: RowField, path: string, value: unknown): ReactElement {
    const violation = evaluation.violations[path];
    const editButton = onEdit && (
      <IconButton
        variant="plain"
        icon="pencil-outline"
        label={t("answers.edit", { label: field.label })}
        onPress={() => onEdit(path)}
      />
    );
    return (
      <DetailRow key={path} label={field.label} trailing={editButton}>
        {violation ? (
          <FieldError message={describeViolation(field, violation)} />
        ) : (
          <AnswerValue field={field} path={path} value={value} />
        )}
      </DetailRow>
    );
  }

  function renderRow(group: FormField, row: Answers, index: number): ReactElement[] {
    const prefix = `${group.key}.${index}.`;
    const heading = (
      <Text
        key={prefix}
        variant="captionStrong"
        color="primary"
        className="bg-primary-tint px-3.5 py-2"
      >
        {joinDetails(group.label, t("answers.row", { number: index + 1 }))}
      </Text>
    );
    const answers = (group.fields ?? [])
      .filter((field) => isQuestion(field) && visiblePaths.has(prefix + field.key))
      .map((field) => renderAnswer(field, prefix + field.key, row[field.key]));
    return [heading, ...answers];
  }

  function renderField(field: FormField): ReactElement | ReactElement[] {
    const value = evaluation.answers[field.key];
    return field.type === "group" && isRowList(value) && value.length > 0
      ? value.flatMap((row, index) => renderRow(field, row, index))
      : renderAnswer(field, field.key, value);
  }

  return (
    <>
      {splitIntoPages(fields, evaluation.visiblePaths).map((page, index) => {
        const questions = page.fields.filter(isQuestion);
        if (questions.length === 0) return null;
        const cards = splitIntoCards(questions).map((cardFields, cardIndex) => (
          <RowGroup key={cardIndex}>{cardFields.flatMap(renderField)}</RowGroup>
        ));
        return (
          <Fragment key={index}>
            {page.title ? <Section title={page.title}>{cards}</Section> : cards}
          </Fragment>
        );
      })}
    </>
  );
}
