import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import { Notice } from "~/components/ui/notice";
import type { Tone } from "~/components/ui/tones";
import type { QualificationWarning, SubmissionDetail } from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { i18n } from "~/lib/i18n";
import { useSubmissionLinksQuery } from "~/services/record-links";

const MAX_SUMMARY_LINES = 5;

export function describeWarning({ code, courseName, since }: QualificationWarning): string {
  return i18n.t(`recordLinks.warnings.${code}`, {
    course: courseName,
    date: since && formatDate(since),
  });
}

export function getWarningTone({ code }: QualificationWarning): Tone {
  return code === "outOfService" ? "danger" : "warning";
}

export function WarningBadge({
  warning,
  isShort,
}: {
  warning: QualificationWarning;
  isShort?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const label = isShort ? t(`recordLinks.shortWarnings.${warning.code}`) : describeWarning(warning);
  return <Badge tone={getWarningTone(warning)} icon="alert-outline" label={label} />;
}

/** A submission's stored warnings, so that a reviewer sees them without scrolling to each answer. */
export function WarningSummary({
  submission: { id, fields },
}: {
  submission: SubmissionDetail;
}): ReactElement {
  const { t } = useTranslation();
  const hasLinks = fields.some((field) =>
    [field, ...(field.fields ?? [])].some(({ type }) => type === "recordLink"),
  );
  const lines = (useSubmissionLinksQuery(hasLinks ? id : null).data ?? []).flatMap(
    ({ name, warnings }) => warnings.map((warning) => joinDetails(name, describeWarning(warning))),
  );
  return (
    <Notice
      tone="warning"
      title={t("answers.warnings", { count: lines.length })}
      message={[...new Set(lines)].slice(0, MAX_SUMMARY_LINES).join("\n")}
    />
  );
}
