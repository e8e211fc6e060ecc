import { format as formatDateAs } from "date-fns/format";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { Notice } from "~/components/ui/notice";
import { ProgressBar } from "~/components/ui/progress-bar";
import { SegmentedControl } from "~/components/ui/segmented-control";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import { showToast } from "~/components/ui/toast";
import type { ExportFormat, ReportQuery, ReportRow } from "~/lib/api/generated";
import { describeError } from "~/lib/format/errors";
import { useDownload } from "~/services/downloads";

const MAX_EXPORT_ROW_COUNT = 50_000;
const MAX_ESTIMATED_FRACTION = 0.95;
const FORMATS = ["csv", "json"] as const;

interface ExportSheetProps {
  name: string;
  query: ReportQuery;
  rowCount: number;
  /** The loaded rows, which give an estimate of the file's size: a stream has no known length. */
  sampleRows: ReportRow[];
  onClose: () => void;
}

function estimateRowBytes(rows: ReportRow[], format: ExportFormat): number {
  const texts = rows.map(({ values }) =>
    format === "json" ? JSON.stringify(values) : Object.values(values).join(),
  );
  return Math.max(texts.join().length / Math.max(rows.length, 1), 1);
}

export function ExportSheet({
  name,
  query,
  rowCount,
  sampleRows,
  onClose,
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const download = useDownload();
  const [format, setFormat] = useState<ExportFormat>("csv");
  const [fraction, setFraction] = useState(0);
  const title = t("reports.export.title", { count: rowCount });

  async function exportReport(): Promise<void> {
    const expectedBytes = estimateRowBytes(sampleRows, format) * Math.max(rowCount, 1);
    setFraction(0);
    try {
      await download.mutateAsync({
        path: `/reports/export?format=${format}`,
        body: query,
        fileName: `${name} ${formatDateAs(new Date(), "yyyy-MM-dd")}.${format}`,
        onProgress: (bytes) => setFraction(Math.min(bytes / expectedBytes, MAX_ESTIMATED_FRACTION)),
      });
      showToast(t("reports.export.done"));
      onClose();
    } catch {
      // The sheet shows the reason, and the toast also reaches someone who has closed it.
      showToast(t("reports.export.failed"), "danger");
    }
  }

  if (rowCount > MAX_EXPORT_ROW_COUNT) {
    const button = (
      <Button label={t("reports.export.narrow")} onPress={onClose} className="flex-1" />
    );
    return (
      <Sheet title={title} onClose={onClose} footer={button}>
        <Notice tone="warning" message={t("errors.export_too_large")} />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title={title}
      confirmLabel={t(download.isError ? "common.retry" : "reports.export.action")}
      isLoading={download.isPending}
      onConfirm={() => void exportReport()}
      onClose={onClose}
    >
      <SegmentedControl
        options={FORMATS.map((value) => ({ value, label: t(`reports.export.formats.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      <Text color="muted">{t(`reports.export.hints.${format}`)}</Text>
      {download.isPending && (
        <View className="gap-2">
          <ProgressBar fraction={fraction} label={t("reports.export.inProgress")} />
          <Text variant="caption" color="muted">
            {t("reports.export.inProgress")}
          </Text>
        </View>
      )}
      <Notice
        title={t("reports.export.noFile")}
        message={download.error && describeError(download.error)}
      />
    </ConfirmSheet>
  );
}
