import { CameraView } from "expo-camera";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "~/components/ui/button";
import { IconButton } from "~/components/ui/icon-button";
import { Notice } from "~/components/ui/notice";
import { capturePhoto } from "~/lib/device/photos";

interface CameraModalProps {
  /** Receives the URI of a temporary file. */
  onCapture: (uri: string) => Promise<void>;
  onClose: () => void;
}

export function CameraModal({ onCapture, onClose }: CameraModalProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const camera = useRef<CameraView>(null);
  const [status, setStatus] = useState<"starting" | "ready" | "capturing">("starting");
  const [error, setError] = useState<string | null>(null);

  async function takePhoto(): Promise<void> {
    if (!camera.current) return;
    setStatus("capturing");
    try {
      await onCapture(await capturePhoto(camera.current));
      onClose();
    } catch {
      setError(t("media.captureFailed"));
      setStatus("ready");
    }
  }

  return (
    <Modal aria-label={t("media.camera")} onRequestClose={onClose}>
      <View className="flex-1 bg-black">
        <CameraView
          ref={camera}
          style={{ flex: 1 }}
          onCameraReady={() => setStatus("ready")}
          onMountError={() => setError(t("media.cameraUnavailable"))}
        />
        <View className="absolute left-4" style={{ top: top + 12 }}>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </View>
        <View className="gap-3 bg-background p-4" style={{ paddingBottom: bottom + 16 }}>
          <Notice message={error} />
          <Button
            icon="camera-outline"
            label={t("media.takePhoto")}
            disabled={status === "starting"}
            isLoading={status === "capturing"}
            onPress={takePhoto}
          />
        </View>
      </View>
    </Modal>
  );
}
