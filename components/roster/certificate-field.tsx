import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { FieldFrame } from "~/components/ui/field-frame";
import { IconButton } from "~/components/ui/icon-button";
import { IconTile } from "~/components/ui/icon-tile";
import { ListRow } from "~/components/ui/list-row";
import { DOCUMENT_MIME_TYPES, pickFile } from "~/lib/device/file-picker";
import { useImportFile } from "~/services/media";

/** `isLocal` is true until the file has been uploaded. */
export const certificateSchema = z
  .object({ id: z.string(), name: z.string(), isLocal: z.boolean() })
  .nullable();

type Certificate = z.infer<typeof certificateSchema>;

interface CertificateFieldProps {
  value: Certificate;
  onChange: (certificate: Certificate) => void;
}

export function CertificateField({ value, onChange }: CertificateFieldProps): ReactElement {
  const { t } = useTranslation();
  const importFile = useImportFile();
  const picker = useMutation({
    async mutationFn() {
      const asset = await pickFile(DOCUMENT_MIME_TYPES);
      if (!asset) return;
      const { id } = await importFile("document", asset.uri);
      onChange({ id, name: asset.name, isLocal: true });
    },
  });
  return (
    <FieldFrame
      label={t("training.certificate")}
      helpText={t("training.certificateHint")}
      error={picker.isError ? t("training.unreadableFile") : undefined}
    >
      {value ? (
        <RowGroup>
          <ListRow
            title={value.name}
            leading={<IconTile icon="file-certificate-outline" />}
            trailing={
              <IconButton
                variant="plain"
                icon="close"
                label={t("training.removeFile")}
                onPress={() => onChange(null)}
              />
            }
          />
        </RowGroup>
      ) : (
        <Button
          variant="outline"
          icon="paperclip"
          label={t("training.chooseFile")}
          onPress={picker.mutate}
        />
      )}
    </FieldFrame>
  );
}
