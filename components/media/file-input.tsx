import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FieldFrame } from "~/components/ui/field-frame";
import { Notice } from "~/components/ui/notice";
import { DOCUMENT_MIME_TYPES, pickFile } from "~/lib/device/file-picker";
import { checkFile, MAX_DOCUMENT_MEGABYTES, type FileRefusal } from "~/lib/forms/media-limits";

import { AttachmentCard, type AttachmentProps } from "./attachment-card";
import { CaptureButton } from "./capture-button";
import { FileViewerModal } from "./file-viewer";
import type { MediaInputProps } from "./media-props";
import { useFileReplacement } from "./use-file-replacement";

const LIMITS = { mimeTypes: DOCUMENT_MIME_TYPES, megabytes: MAX_DOCUMENT_MEGABYTES };

export function FileAttachment({ id, ...props }: AttachmentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AttachmentCard
      {...props}
      icon="file-document-outline"
      name={t("media.file")}
      hint={t("media.viewFile")}
      renderViewer={(close) => <FileViewerModal mediaId={id} title={props.title} onClose={close} />}
    />
  );
}

export function FileInput(props: MediaInputProps): ReactElement {
  const { t } = useTranslation();
  const { id, label, error, onChange } = props;
  const storeFile = useFileReplacement("document", props);
  const [errorCode, setErrorCode] = useState<FileRefusal | "fileFailed" | null>(null);

  async function attachFile(): Promise<void> {
    const asset = await pickFile(LIMITS.mimeTypes);
    if (!asset) return;
    const refusal = checkFile(asset, LIMITS);
    setErrorCode(refusal);
    if (!refusal) await storeFile(asset.uri);
  }

  return (
    <FieldFrame {...props}>
      {id ? (
        <FileAttachment id={id} title={label} onRemove={() => onChange(null)} />
      ) : (
        <CaptureButton
          icon="paperclip"
          title={t("media.attachFile")}
          hint={t("media.fileLimits", LIMITS)}
          label={t("media.addFile", { label })}
          hasError={Boolean(error)}
          onPress={() => attachFile().catch(() => setErrorCode("fileFailed"))}
        />
      )}
      {errorCode && <Notice message={t(`media.${errorCode}`, LIMITS)} />}
    </FieldFrame>
  );
}
