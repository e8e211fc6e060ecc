import { CameraView, useCameraPermissions } from "expo-camera";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { PermissionPrompt } from "~/components/media/permission-prompt";
import { IconButton } from "~/components/ui/icon-button";
import { Notice } from "~/components/ui/notice";

/** In a browser, expo-camera would load its barcode decoder from a CDN. */
export const CAN_SCAN = Platform.OS !== "web";

interface LabelCameraProps {
  /** Selects the wording. */
  subject: "equipment" | "team";
  onScan: (code: string) => void;
}

/** A viewfinder that reports each new QR code or barcode once. */
export function LabelCamera({ subject, onScan }: LabelCameraProps): ReactElement | null {
  const { t } = useTranslation();
  const [permission] = useCameraPermissions({ request: true });
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastCode = useRef<string | null>(null);

  function reportCode({ data }: { data: string }): void {
    if (data === lastCode.current) return;
    lastCode.current = data;
    onScan(data);
  }

  if (!permission) return null;
  if (!permission.granted) return <PermissionPrompt message={t(`${subject}.scan.cameraDenied`)} />;
  if (isUnavailable) return <Notice tone="warning" message={t(`${subject}.scan.cameraFailed`)} />;
  return (
    <View className="h-64 overflow-hidden rounded-2xl bg-black">
      <CameraView
        accessibilityLabel={t(`${subject}.scan.viewfinder`)}
        style={{ flex: 1 }}
        enableTorch={isTorchOn}
        barcodeScannerSettings={{ barcodeTypes: ["qr", "datamatrix", "code128", "code39"] }}
        onBarcodeScanned={reportCode}
        onMountError={() => setIsUnavailable(true)}
      />
      <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
        <View className="h-44 w-44 rounded-2xl border-2 border-accent" />
      </View>
      <View className="absolute bottom-3 right-3">
        <IconButton
          icon={isTorchOn ? "flashlight-off" : "flashlight"}
          label={t(isTorchOn ? "equipment.scan.torchOff" : "equipment.scan.torchOn")}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}
