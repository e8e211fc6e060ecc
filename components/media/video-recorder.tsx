import { CameraView, type CameraRecordingOptions } from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "~/components/ui/notice";
import { ProgressBar } from "~/components/ui/progress-bar";
import { Text } from "~/components/ui/text";
import { MAX_VIDEO_SECONDS, MEBIBYTE, VIDEO_LIMITS } from "~/lib/forms/media-limits";

import { FlashButton, ShutterButton } from "./camera-controls";
import { MediaModal } from "./media-modal";
import { useCaptureTask } from "./use-capture-task";

// About 19 MB a minute.
const VIDEO_BITS_PER_SECOND = 2_500_000;
const RECORDING_OPTIONS: CameraRecordingOptions = {
  maxDuration: MAX_VIDEO_SECONDS,
  // A recorder stops shortly after its limit, and then appends the file's index.
  maxFileSize: (VIDEO_LIMITS.megabytes - 5) * MEBIBYTE,
  // iOS applies the bitrate only with a codec, and every browser plays H.264.
  codec: "avc1",
};

function Countdown(): ReactElement {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(MAX_VIDEO_SECONDS);
  useEffect(() => {
    const endsAt = Date.now() + MAX_VIDEO_SECONDS * 1000;
    const timer = setInterval(
      () => setSeconds(Math.max(Math.round((endsAt - Date.now()) / 1000), 0)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);
  const label = t("media.secondsLeft", { count: seconds });
  return (
    <View className="absolute inset-x-4 top-4 gap-2 rounded-xl bg-surface p-3">
      <Text variant="label" color="danger" className="text-center">
        {label}
      </Text>
      <ProgressBar fraction={seconds / MAX_VIDEO_SECONDS} label={label} />
    </View>
  );
}

interface VideoRecorderProps {
  onCapture: (uri: string) => Promise<void>;
  onClose: () => void;
}

export function VideoRecorder({ onCapture, onClose }: VideoRecorderProps): ReactElement {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<"starting" | "ready" | "failed">("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { isRunning: isRecording, hasFailed, runTask } = useCaptureTask();
  const stopRecording = (): void => camera.current?.stopRecording();
  // A screen that locks after 30 seconds without a touch would end the recording.
  useKeepAwake();

  async function recordVideo(): Promise<void> {
    const video = await camera.current?.recordAsync(RECORDING_OPTIONS);
    if (!video) throw new Error("recordAsync returned no file");
    await onCapture(video.uri);
    onClose();
  }

  const footer = (
    <>
      {hasFailed && <Notice message={t("media.videoFailed")} />}
      {cameraState === "failed" && <Notice message={t("media.cameraUnavailable")} />}
      <ShutterButton
        label={t(isRecording ? "media.stopRecording" : "media.startRecording")}
        shape={isRecording ? "stop" : "record"}
        disabled={cameraState !== "ready"}
        onPress={isRecording ? stopRecording : () => void runTask(recordVideo)}
      />
    </>
  );
  return (
    <MediaModal
      title={t("media.recordVideo")}
      actions={<FlashButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      footer={footer}
      // Closing during a recording keeps what was recorded.
      onClose={isRecording ? stopRecording : onClose}
    >
      <CameraView
        ref={camera}
        mode="video"
        videoQuality="720p"
        videoBitrate={VIDEO_BITS_PER_SECOND}
        enableTorch={isTorchOn}
        style={{ flex: 1 }}
        onCameraReady={() => setCameraState("ready")}
        onMountError={() => setCameraState("failed")}
      />
      {isRecording && <Countdown />}
    </MediaModal>
  );
}
