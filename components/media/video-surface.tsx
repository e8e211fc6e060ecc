import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import type { ReactElement } from "react";

import type { VideoSurfaceProps } from "./media-props";

/** The system's player, which seeks in a server's video with Range requests. */
export function VideoSurface({ source, label, onError }: VideoSurfaceProps): ReactElement {
  const player = useVideoPlayer(source, (created) => created.play());
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onError();
  });
  return <VideoView player={player} nativeControls aria-label={label} style={{ flex: 1 }} />;
}
