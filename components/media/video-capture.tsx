import { useCameraPermissions, useMicrophonePermissions } from "expo-camera";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CaptureButton } from "./capture-button";
import type { VideoCaptureProps } from "./media-props";
import { PermissionPrompt } from "./permission-prompt";
import { VideoRecorder } from "./video-recorder";

export function VideoCapture({ onCapture, ...button }: VideoCaptureProps): ReactElement {
  const { t } = useTranslation();
  const [, requestCamera] = useCameraPermissions({ get: false });
  const [, requestMicrophone] = useMicrophonePermissions({ get: false });
  const [state, setState] = useState<"closed" | "open" | "cameraDenied" | "microphoneDenied">(
    "closed",
  );

  async function openRecorder(): Promise<void> {
    if (!(await requestCamera()).granted) return setState("cameraDenied");
    setState((await requestMicrophone()).granted ? "open" : "microphoneDenied");
  }

  return (
    <>
      <CaptureButton
        {...button}
        icon="video-plus-outline"
        title={t("media.recordVideo")}
        onPress={openRecorder}
      />
      {(state === "cameraDenied" || state === "microphoneDenied") && (
        <PermissionPrompt message={t(`media.${state}`)} />
      )}
      {state === "open" && (
        <VideoRecorder onCapture={onCapture} onClose={() => setState("closed")} />
      )}
    </>
  );
}
