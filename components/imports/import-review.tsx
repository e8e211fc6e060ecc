import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SiteSheet } from "~/components/sites/site-sheet";
import type { ButtonAction } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { Notice } from "~/components/ui/notice";
import { SelectField } from "~/components/ui/select-field";
import { SkeletonRows } from "~/components/ui/skeleton";
import { showErrorToast, showToast } from "~/components/ui/toast";
import { isConnectionFailure } from "~/lib/api/errors";
import type { ImportKind } from "~/lib/api/generated";
import { describeError } from "~/lib/format/errors";
import { useApplyImport, useImportPreviewQuery, type ImportRequest } from "~/services/imports";

import { ColumnMatches } from "./column-matches";
import { ImportFrame, leaveImport } from "./import-frame";
import { ImportChanges, ImportProblems } from "./import-outcome";

const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;

interface ImportReviewProps {
  kind: ImportKind;
  file: { name: string; uri: string };
  onChooseFile: () => void;
}

export function ImportReview({ kind, file, onChooseFile }: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const [options, setOptions] = useState<ImportRequest["options"]>({});
  const [newSiteName, setNewSiteName] = useState<string | null>(null);
  const request = { kind, uri: file.uri, options };
  const { data: preview, error, isFetching, refetch } = useImportPreviewQuery(request);
  const applyImport = useApplyImport();
  const count = preview ? preview.addedCount + preview.updatedCount : 0;
  const retry: ButtonAction = { label: t("common.retry"), onPress: refetch };

  function importRows(): void {
    applyImport.mutateAsync(request).then(({ addedCount, updatedCount }) => {
      showToast(t("imports.done", { addedCount, updatedCount }));
      leaveImport(kind);
    }, showErrorToast);
  }

  function closeSiteSheet(): void {
    setNewSiteName(null);
    void refetch();
  }

  const apply = {
    label: preview?.canApply && count > 0 ? t("imports.apply", { count }) : t("imports.title"),
    disabled: !preview?.canApply || count === 0,
    isLoading: isFetching || applyImport.isPending,
    onPress: importRows,
  };
  return (
    <ImportFrame kind={kind} action={apply}>
      <RowGroup>
        <ListRow
          title={file.name}
          subtitle={t("imports.chooseAnother")}
          leading={<IconTile icon="file-table-outline" />}
          onPress={onChooseFile}
        />
      </RowGroup>
      {error && (
        <Notice
          message={describeError(error)}
          action={isConnectionFailure(error) ? retry : undefined}
        />
      )}
      {!preview && !error && <SkeletonRows />}
      {preview && (
        <>
          <ColumnMatches
            kind={kind}
            preview={preview}
            onChange={(columns) => setOptions({ ...options, columns })}
          />
          {(preview.ambiguousDate !== null || options.dateOrder) && (
            <SelectField
              isRequired
              label={t("imports.dateOrder")}
              error={
                preview.ambiguousDate
                  ? t("imports.ambiguousDate", { date: preview.ambiguousDate })
                  : undefined
              }
              options={DATE_ORDERS.map((value) => ({ value, label: t(`imports.${value}`) }))}
              value={options.dateOrder}
              onChange={(dateOrder) => setOptions({ ...options, dateOrder })}
            />
          )}
          {preview.problemCount > 0 && (
            <ImportProblems kind={kind} preview={preview} onAddSite={setNewSiteName} />
          )}
          {preview.canApply && <ImportChanges kind={kind} preview={preview} />}
        </>
      )}
      {newSiteName && <SiteSheet initialName={newSiteName} onClose={closeSiteSheet} />}
    </ImportFrame>
  );
}
