import { useEffect, useImperativeHandle } from "react";

export const cameraPermission = { granted: true };

export function useCameraPermissions() {
  return [cameraPermission, async () => cameraPermission];
}

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: "file:///cache/a.jpg" }),
  }));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the camera becomes ready once
  useEffect(() => onCameraReady?.(), []);
  return null;
}
