import { useEffect, useImperativeHandle, useRef } from "react";

export const cameraPermission = { granted: true };
export const microphonePermission = { granted: true };
/** The options of each `recordAsync` call. */
export const recordings = [];

export function resetCamera() {
  cameraPermission.granted = true;
  microphonePermission.granted = true;
  recordings.length = 0;
}

export function useCameraPermissions() {
  return [cameraPermission, async () => cameraPermission];
}

export function useMicrophonePermissions() {
  return [microphonePermission, async () => microphonePermission];
}

export function CameraView({ ref, onCameraReady }) {
  const finishRecording = useRef(null);
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: "file:///cache/a.jpg" }),
    recordAsync(options) {
      recordings.push(options);
      return new Promise((resolve) => (finishRecording.current = resolve));
    },
    stopRecording: () => finishRecording.current({ uri: "file:///cache/a.mp4" }),
  }));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the camera becomes ready once
  useEffect(() => onCameraReady?.(), []);
  return null;
}
