import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "~/components/ui/badge";
import type { Tone } from "~/components/ui/tones";
import type { QualificationWarning } from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";
import { i18n } from "~/lib/i18n";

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
