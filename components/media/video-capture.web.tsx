import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "~/components/ui/notice";
import { pickFile } from "~/lib/device/file-picker";
import {
  checkFile,
  MAX_VIDEO_SECONDS,
  VIDEO_LIMITS,
  type FileRefusal,
} from "~/lib/forms/media-limits";

import { CaptureButton } from "./capture-button";
import type { VideoCaptureProps } from "./media-props";

/** Resolves to 0 when this browser cannot tell, which leaves the check to the server. */
function readDurationSeconds(uri: string): Promise<number> {
  return new Promise((resolve) => {
    const video = document.createElement("video");
    video.preload = "metadata";
    video.onloadedmetadata = () => resolve(Number.isFinite(video.duration) ? video.duration : 0);
    video.onerror = () => resolve(0);
    video.src = uri;
  });
}

/** expo-camera records no video in a browser. A phone's file input offers its camera. */
export function VideoCapture({ onCapture, ...button }: VideoCaptureProps): ReactElement {
  const { t } = useTranslation();
  const [errorCode, setErrorCode] = useState<FileRefusal | "videoTooLong" | "videoFailed" | null>(
    null,
  );

  async function chooseVideo(): Promise<void> {
    const asset = await pickFile(VIDEO_LIMITS.mimeTypes);
    if (!asset) return;
    const refusal = checkFile(asset, VIDEO_LIMITS);
    if (refusal) return setErrorCode(refusal);
    const seconds = Math.round(await readDurationSeconds(asset.uri));
    if (seconds > MAX_VIDEO_SECONDS) return setErrorCode("videoTooLong");
    await onCapture(asset.uri);
  }

  const limits = { seconds: MAX_VIDEO_SECONDS, megabytes: VIDEO_LIMITS.megabytes };
  return (
    <>
      <CaptureButton
        {...button}
        icon="video-plus-outline"
        title={t("media.chooseVideo")}
        onPress={() => chooseVideo().catch(() => setErrorCode("videoFailed"))}
      />
      {errorCode && <Notice message={t(`media.${errorCode}`, limits)} />}
    </>
  );
}
