import { useCameraPermissions } from "expo-camera";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable } from "react-native";

import { FieldFrame, type FieldProps } from "~/components/ui/field-frame";
import { Icon } from "~/components/ui/icon";
import type { LocalFile } from "~/lib/device/types";
import { MAX_PHOTO_COUNT } from "~/lib/forms/value-rules";
import { useImportFile } from "~/services/media";

import { CameraModal } from "./camera-modal";
import { getCaptureClasses } from "./capture-button";
import { PermissionPrompt } from "./permission-prompt";
import { PhotoStrip } from "./photo-strip";

interface PhotoInputProps extends FieldProps {
  ids: string[];
  onChange: (ids: string[]) => void;
  /** Called before `onChange` for each new file, which the owner uploads or deletes. */
  onAddFile: (file: LocalFile) => void;
}

export function PhotoInput({ ids, onChange, onAddFile, ...field }: PhotoInputProps): ReactElement {
  const { t } = useTranslation();
  const importFile = useImportFile();
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [cameraState, setCameraState] = useState<"closed" | "open" | "denied">("closed");
  // By the id of a marked-up photo. The owner keeps a replaced file until the form is sent.
  const [originalIds, setOriginalIds] = useState<Record<string, string>>({});

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    const { granted } = await requestPermission();
    setCameraState(granted ? "open" : "denied");
  }

  async function storePhoto(uri: string): Promise<string> {
    const file = await importFile("photo", uri);
    onAddFile(file);
    return file.id;
  }

  async function addPhoto(uri: string): Promise<void> {
    onChange([...ids, await storePhoto(uri)]);
  }

  function replaceId(replacedId: string, newId: string): void {
    onChange(ids.map((id) => (id === replacedId ? newId : id)));
  }

  async function replacePhoto(id: string, uri: string): Promise<void> {
    const newId = await storePhoto(uri);
    setOriginalIds({ ...originalIds, [newId]: originalIds[id] ?? id });
    replaceId(id, newId);
  }

  function getRestoreAction(id: string): (() => void) | undefined {
    const originalId = originalIds[id];
    return originalId ? () => replaceId(id, originalId) : undefined;
  }

  function removePhoto(removedId: string): void {
    onChange(ids.filter((id) => id !== removedId));
  }

  return (
    <FieldFrame {...field}>
      <PhotoStrip
        ids={ids}
        onRemove={removePhoto}
        onReplace={replacePhoto}
        getRestoreAction={getRestoreAction}
      >
        {ids.length < MAX_PHOTO_COUNT && (
          <Pressable
            role="button"
            aria-label={t("media.addPhoto", { label: field.label })}
            onPress={openCamera}
            className={`h-[76px] w-[76px] items-center justify-center ${getCaptureClasses(Boolean(field.error))}`}
          >
            <Icon name="camera-plus-outline" size={26} />
          </Pressable>
        )}
      </PhotoStrip>
      {cameraState === "denied" && <PermissionPrompt message={t("media.cameraDenied")} />}
      {cameraState === "open" && (
        <CameraModal
          ids={ids}
          onCapture={addPhoto}
          onRemove={removePhoto}
          onClose={() => setCameraState("closed")}
        />
      )}
    </FieldFrame>
  );
}
