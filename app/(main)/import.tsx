import type { DocumentPickerAsset } from "expo-document-picker";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ImportReview } from "~/components/imports/import-review";
import { ImportStart } from "~/components/imports/import-start";
import { RoleGate } from "~/components/shell/role-gate";
import { showErrorToast, showToast } from "~/components/ui/toast";
import { pickFile } from "~/lib/device/file-picker";

const KINDS = ["employees", "training", "equipment"] as const;
const MAX_FILE_BYTES = 10 * 1024 * 1024;
// Windows and Android label CSV files with several types.
const SPREADSHEET_MIME_TYPES = [
  "text/*",
  "text/csv",
  "application/csv",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

export default function ImportRoute(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = KINDS.find((name) => name === params.kind) ?? "employees";
  const [file, setFile] = useState<DocumentPickerAsset | null>(null);

  function chooseFile(): void {
    pickFile(SPREADSHEET_MIME_TYPES).then((picked) => {
      if ((picked?.size ?? 0) > MAX_FILE_BYTES) showToast(t("errors.import_too_large"), "danger");
      else if (picked) setFile(picked);
    }, showErrorToast);
  }

  return (
    <RoleGate roles={["admin"]}>
      {file ? (
        <ImportReview key={file.uri} kind={kind} file={file} onChooseFile={chooseFile} />
      ) : (
        <ImportStart kind={kind} onChooseFile={chooseFile} />
      )}
    </RoleGate>
  );
}
