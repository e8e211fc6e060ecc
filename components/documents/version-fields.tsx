import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { z } from "zod";

import { BoundField } from "~/components/ui/bound-field";
import { DateField } from "~/components/ui/date-field";
import { FieldFrame, getControlClasses } from "~/components/ui/field-frame";
import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import { documentStore } from "~/lib/device/document-store";
import { DOCUMENT_MIME_TYPES, pickFile } from "~/lib/device/file-picker";
import { describeFieldCode } from "~/lib/format/errors";

const MAX_DOCUMENT_BYTES = 50 * 1024 * 1024;

export const versionSchema = z.object({
  file: z
    .object({ uri: z.string(), name: z.string() })
    .nullable()
    .transform((file, context) => {
      if (!file) context.addIssue("document_file_required");
      return file ?? z.NEVER;
    }),
  /** Null means today in the organisation's time zone. */
  effectiveOn: z.string().nullable(),
});

type VersionValues = z.input<typeof versionSchema>;

/** The code of the reason to refuse a picked file, found before any of it is uploaded. */
async function findFileErrorCode(uri: string, byteCount = 0): Promise<string | null> {
  if (byteCount > MAX_DOCUMENT_BYTES) return "document_too_large";
  const { mime, close } = await documentStore.openLocalFile(uri);
  close();
  return mime ? null : "document_unsupported";
}

export function FileField({ onPick }: { onPick?: (name: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { setError, clearErrors } = useFormContext<VersionValues>();
  const { field, fieldState } = useController<VersionValues, "file">({ name: "file" });
  const error = fieldState.error?.message && describeFieldCode(fieldState.error.message);
  const text = field.value?.name ?? t("documents.chooseFile");

  async function chooseFile(): Promise<void> {
    const asset = await pickFile(DOCUMENT_MIME_TYPES);
    if (!asset) return;
    const errorCode = await findFileErrorCode(asset.uri, asset.size);
    if (errorCode) return setError("file", { message: errorCode });
    clearErrors("file");
    field.onChange({ uri: asset.uri, name: asset.name });
    onPick?.(asset.name);
  }

  return (
    <FieldFrame label={t("documents.file")} helpText={t("documents.fileHint")} error={error}>
      <Pressable
        role="button"
        aria-label={text}
        onPress={() => chooseFile().catch(() => setError("file", { message: "unknown" }))}
        className={`${getControlClasses(error)} gap-2 py-2 active:opacity-70`}
      >
        <Icon name={field.value ? "file-check-outline" : "file-upload-outline"} />
        <Text variant="value" color="primary" numberOfLines={2} className="flex-1">
          {text}
        </Text>
      </Pressable>
    </FieldFrame>
  );
}

export function EffectiveDateField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<VersionValues>();
  return (
    <BoundField
      control={control}
      name="effectiveOn"
      render={(field) => (
        <DateField
          label={t("documents.effectiveDate")}
          helpText={t("documents.effectiveDateHint")}
          {...field}
        />
      )}
    />
  );
}
