import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FileViewerModal } from "~/components/media/file-viewer";
import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { DetailRow } from "~/components/ui/detail-row";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { Notice } from "~/components/ui/notice";
import { Sheet } from "~/components/ui/sheet";
import type { Certification } from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";
import { describeError } from "~/lib/format/errors";
import { MANAGER_ROLES } from "~/lib/roles";
import { useHasRole } from "~/providers/account";
import { useDeleteTrainingRecord, type Holder } from "~/services/training";

import { CertificationBadge } from "./compliance-badge";
import { TrainingSheet } from "./training-sheet";
import { useExpiry } from "./use-expiry";

interface CertificationSheetProps {
  record: Certification;
  /** Given when the user may change the holder's records. */
  holder?: Holder;
  onClose: () => void;
}

export function CertificationSheet({
  record,
  holder,
  onClose,
}: CertificationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getStatus } = useExpiry();
  const canDelete = useHasRole(MANAGER_ROLES);
  const deleteRecord = useDeleteTrainingRecord();
  const [step, setStep] = useState<"view" | "renew" | "correct" | "delete" | null>(null);
  const { courseName, expiresOn, certificateMediaId, isCurrent } = record;
  const footer = holder && (
    <>
      <Button
        variant="outline"
        label={t("training.correct")}
        onPress={() => setStep("correct")}
        className="flex-1"
      />
      {isCurrent && (
        <Button label={t("training.renew")} onPress={() => setStep("renew")} className="flex-1" />
      )}
    </>
  );
  return (
    <Sheet title={courseName} footer={footer} onClose={onClose}>
      {!isCurrent && <Notice tone="neutral" message={t("training.replaced")} />}
      <RowGroup>
        <DetailRow label={t(`training.${holder?.companyId ? "vendor" : "employee"}.completedOn`)}>
          {formatDate(record.completedOn)}
        </DetailRow>
        <DetailRow
          label={t("training.expiresOn")}
          trailing={isCurrent && <CertificationBadge status={getStatus(expiresOn)} />}
        >
          {expiresOn ? formatDate(expiresOn) : t("training.noExpiry")}
        </DetailRow>
        {certificateMediaId && (
          <ListRow
            title={t("training.viewCertificate")}
            leading={<IconTile icon="file-certificate-outline" />}
            onPress={() => setStep("view")}
          />
        )}
      </RowGroup>
      {canDelete && holder && (
        <Button
          variant="dangerOutline"
          size="compact"
          icon="trash-can-outline"
          label={t("training.delete")}
          onPress={() => setStep("delete")}
        />
      )}
      {step === "view" && certificateMediaId && (
        <FileViewerModal
          mediaId={certificateMediaId}
          title={courseName}
          onClose={() => setStep(null)}
        />
      )}
      {step === "renew" && (
        <TrainingSheet holder={holder} renewedRecord={record} onClose={onClose} />
      )}
      {step === "correct" && <TrainingSheet holder={holder} record={record} onClose={onClose} />}
      {step === "delete" && (
        <ConfirmSheet
          isDestructive
          title={t("training.deleteTitle", { course: courseName })}
          description={t("training.deleteMessage")}
          confirmLabel={t("training.delete")}
          isLoading={deleteRecord.isPending}
          onConfirm={() => deleteRecord.mutate({ path: { id: record.id } }, { onSuccess: onClose })}
          onClose={() => setStep(null)}
          error={deleteRecord.error ? describeError(deleteRecord.error) : undefined}
        />
      )}
    </Sheet>
  );
}
