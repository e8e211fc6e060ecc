import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/button";
import { showErrorToast } from "~/components/ui/toast";
import type { SubmissionSummary } from "~/lib/api/generated";
import { formatDate } from "~/lib/format/dates";
import { useDownload } from "~/services/downloads";

// File systems allow 255 bytes a name, and a character can take four.
const MAX_FILE_TITLE_LENGTH = 55;

interface PdfButtonProps {
  submission: SubmissionSummary;
  variant: "link" | "outline";
}

export function PdfButton({ submission, variant }: PdfButtonProps): ReactElement {
  const { t } = useTranslation();
  const download = useDownload();

  function savePdf(): void {
    const title = [...submission.title].slice(0, MAX_FILE_TITLE_LENGTH).join("");
    const date = formatDate(submission.submittedAt);
    const fileName = t("submissions.pdfFileName", { title, date });
    download
      .mutateAsync({ path: `/submissions/${submission.id}/pdf`, fileName })
      .catch(showErrorToast);
  }

  return (
    <Button
      variant={variant}
      size="compact"
      icon="export-variant"
      label={t("submissions.pdf")}
      aria-label={t("submissions.savePdf")}
      isLoading={download.isPending}
      onPress={savePdf}
    />
  );
}
