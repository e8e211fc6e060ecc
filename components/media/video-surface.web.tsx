import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { FIXED_COLORS } from "~/lib/theme/colors";

import type { VideoSurfaceProps } from "./media-props";

/** A video element cannot send an Authorization header, so the file is fetched first. */
export function VideoSurface({ source, label, onError }: VideoSurfaceProps): ReactElement {
  const [objectUrl, setObjectUrl] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    async function loadVideo(): Promise<void> {
      const response = await fetch(source.uri, { headers: source.headers, signal });
      if (!response.ok) throw new Error(`the video request returned status=${response.status}`);
      const url = URL.createObjectURL(await response.blob());
      signal.addEventListener("abort", () => URL.revokeObjectURL(url));
      setObjectUrl(url);
    }
    loadVideo().catch(() => signal.aborted || reportError());
    return () => controller.abort();
  }, [source]);

  if (!objectUrl)
    return (
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={FIXED_COLORS.white}
        style={{ flex: 1 }}
      />
    );
  return (
    <video
      src={objectUrl}
      aria-label={label}
      controls
      autoPlay
      playsInline
      onError={onError}
      style={{ width: "100%", height: "100%" }}
    />
  );
}
