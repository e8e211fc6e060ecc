import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { describeQuestion, findFlaggedAnswers } from "~/components/submissions/answer-findings";
import { RowGroup } from "~/components/ui/card";
import { ListRow } from "~/components/ui/list-row";
import { Notice } from "~/components/ui/notice";
import type { Option } from "~/components/ui/option";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import type { SubmissionDetail } from "~/lib/api/generated";
import { describeError } from "~/lib/format/errors";
import { evaluateAnswers } from "~/lib/forms/evaluation";
import { STAFF_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";
import { useSubmissionActionsQuery } from "~/services/actions";

import { describeActionRow, openActionRow, useActionRows } from "./action-rows";
import { RaiseSheet } from "./raise-sheet";

interface SubmissionActionsProps {
  submission: SubmissionDetail;
  onAdd: () => void;
}

interface SubmissionActionSheetProps {
  submission: SubmissionDetail;
  onClose: () => void;
}

function listFlaggedAnswers({ fields, answers }: SubmissionDetail): Option[] {
  return findFlaggedAnswers(evaluateAnswers(fields, answers)).map(({ entry: { path, field } }) => ({
    value: path,
    label: describeQuestion(fields, path, field),
  }));
}

/** Raises an action for a submission, starting at its first failed item without one. */
export function SubmissionActionSheet({
  submission,
  onClose,
}: SubmissionActionSheetProps): ReactElement {
  const { data } = useSubmissionActionsQuery(submission.id);
  const answerOptions = listFlaggedAnswers(submission);
  const unaddressed = answerOptions.find(
    ({ value }) => !data?.some(({ answerPath }) => answerPath === value),
  );
  return (
    <RaiseSheet
      submissionId={submission.id}
      answerOptions={answerOptions}
      initialValues={{ siteId: submission.siteId, answerPath: unaddressed?.value ?? "" }}
      onClose={onClose}
    />
  );
}

function ActionSection({ submission, onAdd }: SubmissionActionsProps): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useSubmissionActionsQuery(submission.id);
  const rows = useActionRows(data ?? [], (unsent) => unsent.submissionId === submission.id);
  return (
    <Section
      title={t("modules.actions")}
      action={{ label: t("actions.add"), icon: "plus", onPress: onAdd }}
    >
      {rows.length > 0 && (
        <RowGroup>
          {rows.map((row) => (
            <ListRow key={row.id} {...describeActionRow(row)} onPress={() => openActionRow(row)} />
          ))}
        </RowGroup>
      )}
      {data && rows.length === 0 && (
        <Text variant="caption" color="muted">
          {t("actions.noneForSubmission")}
        </Text>
      )}
      {!data && error && (
        <Notice
          tone="neutral"
          message={describeError(error)}
          action={{ label: t("common.retry"), onPress: () => void refetch() }}
        />
      )}
    </Section>
  );
}

/** A submission's corrective actions, with a button to raise one. Staff only. */
export function SubmissionActions(props: SubmissionActionsProps): ReactElement | null {
  return useHasRole(STAFF_ROLES) ? <ActionSection {...props} /> : null;
}
