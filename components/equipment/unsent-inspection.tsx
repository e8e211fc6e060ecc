import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "~/components/ui/notice";
import type { EquipmentOutput } from "~/lib/api/generated";
import { formatDateTime } from "~/lib/format/dates";
import { evaluateAnswers } from "~/lib/forms/evaluation";
import { useOutboxItems } from "~/services/outbox";

/** The item's latest inspection that is still on this device, which its status does not reflect. */
export function UnsentInspection({ item }: { item: EquipmentOutput }): ReactElement | null {
  const { t } = useTranslation();
  const inspection = useOutboxItems()
    .filter((unsent) => unsent.type === "submission")
    .filter(({ status, templateId }) => status !== "draft" && templateId === item.inspectionFormId)
    .find(({ answers }) => Object.values(answers).includes(item.id));
  if (!inspection?.submittedAt) return null;

  const hasFailed = evaluateAnswers(inspection.fields, inspection.answers).flaggedPaths.length > 0;
  const outcome = hasFailed ? "failed" : "passed";
  return (
    <Notice
      tone={hasFailed ? "danger" : "primary"}
      icon="cloud-upload-outline"
      title={t(`equipment.unsent.${outcome}Title`)}
      message={t(`equipment.unsent.${outcome}Message`, {
        time: formatDateTime(inspection.submittedAt),
      })}
    />
  );
}
