import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { DetailRow } from "~/components/ui/detail-row";
import { EmptyState } from "~/components/ui/empty-state";
import { showErrorToast } from "~/components/ui/toast";
import type { ImportField, ImportKind } from "~/lib/api/generated";
import { joinDetails } from "~/lib/format/text";
import { useDownload } from "~/services/downloads";

import { ImportFrame } from "./import-frame";
import { getFieldLabel } from "./labels";

const COLUMNS: Record<ImportKind, Record<"required" | "optional", ImportField[]>> = {
  employees: { required: ["name", "site"], optional: ["jobTitle", "tag", "hiredOn"] },
  training: { required: ["employee", "course", "completedOn"], optional: ["expiresOn", "tag"] },
  equipment: {
    required: ["name", "site"],
    optional: ["serial", "tag", "inspectionForm", "inspectionInterval"],
  },
};

interface ImportStartProps {
  kind: ImportKind;
  onChooseFile: () => void;
}

export function ImportStart({ kind, onChooseFile }: ImportStartProps): ReactElement {
  const { t } = useTranslation();
  const download = useDownload();
  const template = {
    path: `/imports/${kind}/template`,
    fileName: `${t(`imports.kinds.${kind}`)}.xlsx`,
  };
  const chooseFile = {
    icon: "upload",
    label: t("imports.chooseFile"),
    onPress: onChooseFile,
  } as const;
  return (
    <ImportFrame kind={kind} action={chooseFile}>
      <View className="w-full gap-3 self-center lg:max-w-xl">
        <EmptyState
          icon="file-table-outline"
          title={t("imports.startTitle")}
          message={t(`imports.hints.${kind}`)}
        />
        <RowGroup>
          {(["required", "optional"] as const).map((group) => (
            <DetailRow key={group} label={t(`imports.columnGroups.${group}`)}>
              {joinDetails(...COLUMNS[kind][group].map((field) => getFieldLabel(kind, field)))}
            </DetailRow>
          ))}
        </RowGroup>
        <Button
          variant="outline"
          icon="download"
          label={t("imports.downloadTemplate")}
          isLoading={download.isPending}
          onPress={() => download.mutate(template, { onError: showErrorToast })}
        />
      </View>
    </ImportFrame>
  );
}
