import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AnswerValue } from "~/components/answers/answer-value";
import { SignatureImage } from "~/components/media/signature-input";
import { Card, RowGroup } from "~/components/ui/card";
import { DetailRow } from "~/components/ui/detail-row";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import type { FormField, HistoryEntry, SubmissionDetail } from "~/lib/api/generated";
import { formatDateTime } from "~/lib/format/dates";

import { describeQuestion, findRevisionChanges, type AnswerChange } from "./answer-findings";
import { StatusTile } from "./status";

interface SubmissionProps {
  submission: SubmissionDetail;
}

function ChangeCard({
  fields,
  change,
}: {
  fields: FormField[];
  change: AnswerChange;
}): ReactElement {
  const { t } = useTranslation();
  const { path, field } = change;
  return (
    <Card variant="muted">
      <Text variant="captionStrong">{describeQuestion(fields, path, field)}</Text>
      {(["before", "after"] as const).map((side) => (
        <View key={side} className="gap-1">
          <Text variant="smallStrong" color="muted">
            {t(`submissions.${side}`)}
          </Text>
          <AnswerValue field={field} path={path} value={change[side]} />
        </View>
      ))}
    </Card>
  );
}

function HistoryRow({
  submission,
  entry,
}: SubmissionProps & { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const changes =
    entry.status === "submitted" ? findRevisionChanges(submission, entry.revision) : null;
  return (
    <View className="gap-2.5 px-3.5 py-3">
      <View className="flex-row items-center gap-3">
        <StatusTile status={entry.status} />
        <View className="flex-1">
          <Text variant="label">
            {t(`submissions.events.${changes ? "resent" : entry.status}`, { name: entry.userName })}
          </Text>
          <Text variant="caption" color="muted">
            {formatDateTime(entry.at)}
          </Text>
        </View>
      </View>
      {entry.reason ? (
        <Text selectable>{t("submissions.quote", { text: entry.reason })}</Text>
      ) : null}
      {entry.signatureMediaId ? <SignatureImage id={entry.signatureMediaId} /> : null}
      {changes?.map((change) => (
        <ChangeCard key={change.path} fields={submission.fields} change={change} />
      ))}
    </View>
  );
}

/** Each receipt and decision, newest first, with what each resend changed. */
export function SubmissionHistory({ submission }: SubmissionProps): ReactElement {
  return (
    <RowGroup>
      {[...submission.history].reverse().map((entry) => (
        <HistoryRow key={`${entry.revision}:${entry.status}`} {...{ submission, entry }} />
      ))}
    </RowGroup>
  );
}

export function RecordDetails({ submission }: SubmissionProps): ReactElement {
  const { t } = useTranslation();
  const { startedAt, submittedAt, sentAt, receivedAt, clockSkewed } = submission;
  return (
    <Section title={t("submissions.record")}>
      <RowGroup>
        <DetailRow label={t("submissions.started")}>{formatDateTime(startedAt)}</DetailRow>
        <DetailRow label={t("submissions.submittedAt")}>{formatDateTime(submittedAt)}</DetailRow>
        {clockSkewed && (
          <DetailRow label={t("submissions.deviceClock")}>{formatDateTime(sentAt)}</DetailRow>
        )}
        <DetailRow label={t("submissions.received")}>{formatDateTime(receivedAt)}</DetailRow>
        <DetailRow label={t("submissions.formVersion")}>
          {String(submission.templateVersion)}
        </DetailRow>
      </RowGroup>
    </Section>
  );
}
