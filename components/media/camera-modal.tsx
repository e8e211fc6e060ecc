import { CameraView } from "expo-camera";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { IconButton } from "~/components/ui/icon-button";
import { Notice } from "~/components/ui/notice";
import { capturePhoto } from "~/lib/device/photos";
import { MAX_PHOTO_COUNT } from "~/lib/forms/value-rules";

import { FlashButton, ShutterButton } from "./camera-controls";
import { MediaModal } from "./media-modal";
import { PhotoThumbnail } from "./photo-strip";
import { useCaptureTask } from "./use-capture-task";

interface CameraModalProps {
  /** The field's photos, including those taken since the camera opened. */
  ids: string[];
  /** Receives the URI of a temporary file. */
  onCapture: (uri: string) => Promise<void>;
  onRemove: (id: string) => void;
  onClose: () => void;
}

/** Stays open for several photos in a row. Each is stored as soon as it is taken. */
export function CameraModal({ ids, onCapture, onRemove, onClose }: CameraModalProps): ReactElement {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<"starting" | "ready" | "failed">("starting");
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const [initialCount] = useState(ids.length);
  const { isRunning, hasFailed, runTask } = useCaptureTask();
  const latestId = ids.slice(initialCount).at(-1);

  async function takePhoto(): Promise<void> {
    if (camera.current) await onCapture(await capturePhoto(camera.current));
  }

  const actions = (
    <>
      <FlashButton isOn={isFlashOn} onChange={setIsFlashOn} />
      <IconButton
        icon="camera-flip-outline"
        label={t("media.switchCamera")}
        onPress={() => setIsFrontFacing(!isFrontFacing)}
      />
    </>
  );
  const footer = (
    <>
      {hasFailed && <Notice message={t("media.captureFailed")} />}
      {cameraState === "failed" && <Notice message={t("media.cameraUnavailable")} />}
      <View className="flex-row items-center gap-4">
        <View className="flex-1">
          {latestId && (
            <Button
              variant="outline"
              label={t("media.retake")}
              disabled={isRunning}
              onPress={() => onRemove(latestId)}
              className="px-2"
            />
          )}
        </View>
        <ShutterButton
          label={t("media.takePhoto")}
          shape="photo"
          disabled={cameraState !== "ready" || isRunning || ids.length >= MAX_PHOTO_COUNT}
          onPress={() => runTask(takePhoto)}
        />
        <View className="flex-1">
          {latestId && (
            <Button
              label={t("common.done")}
              isLoading={isRunning}
              onPress={onClose}
              className="px-2"
            />
          )}
        </View>
      </View>
    </>
  );
  return (
    <MediaModal
      title={
        ids.length > 0
          ? t("media.photoCount", { number: ids.length, total: MAX_PHOTO_COUNT })
          : t("media.camera")
      }
      {...{ actions, footer }}
      // Unmounting the camera would lose the photo that it is still taking.
      onClose={() => !isRunning && onClose()}
    >
      <CameraView
        ref={camera}
        facing={isFrontFacing ? "front" : "back"}
        flash={isFlashOn ? "on" : "off"}
        style={{ flex: 1 }}
        onCameraReady={() => setCameraState("ready")}
        onMountError={() => setCameraState("failed")}
      />
      {latestId && (
        <View className="absolute bottom-4 left-4 rounded-[14px] border-2 border-white">
          <PhotoThumbnail id={latestId} label={t("media.photo", { number: ids.length })} />
        </View>
      )}
    </MediaModal>
  );
}
