import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PhotoInput } from "~/components/media/photo-input";
import type { LocalFile } from "~/lib/device/types";
import { useDeviceServices } from "~/providers/device";
import { useOutboxServices } from "~/providers/outbox";

interface PhotosFieldProps {
  ids: string[];
  onChange: (ids: string[]) => void;
}

/** When its sheet closes, deletes the photos that no queued item has taken over. */
export function PhotosField({ ids, onChange }: PhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useDeviceServices();
  const { outbox } = useOutboxServices();
  const [capturedFiles] = useState(() => new Set<LocalFile>());

  useEffect(
    () => () => {
      const usedIds = outbox.listItems().flatMap((item) => item.attachmentIds);
      const unusedFiles = [...capturedFiles].filter(({ id }) => !usedIds.includes(id));
      void Promise.allSettled(unusedFiles.map((file) => fileStore.deleteFile(file)));
    },
    [capturedFiles, fileStore, outbox],
  );

  return (
    <PhotoInput
      label={t("actions.photos")}
      ids={ids}
      onChange={onChange}
      onAddFile={(file) => capturedFiles.add(file)}
    />
  );
}
