import { Image, type ImageContentFit } from "expo-image";
import { useState, type ReactElement } from "react";
import { Platform, View } from "react-native";

import { Icon } from "~/components/ui/icon";
import type { MediaSource } from "~/services/media";

interface MediaImageProps {
  source: MediaSource | null;
  label: string;
  contentFit?: ImageContentFit;
}

/** Fills its parent. Shows an icon in place of an image that cannot be loaded. */
export function MediaImage({ source, label, contentFit = "cover" }: MediaImageProps): ReactElement {
  const [failedSource, setFailedSource] = useState<MediaSource | null>(null);
  if (!source || source === failedSource) {
    return (
      <View accessible role="img" aria-label={label} className="flex-1 items-center justify-center">
        <Icon name={source ? "image-off-outline" : "image-outline"} color="muted" />
      </View>
    );
  }
  return (
    <Image
      source={source}
      // VoiceOver skips the label without this. TalkBack would stop twice on a thumbnail with it.
      accessible={Platform.OS === "ios"}
      accessibilityLabel={label}
      contentFit={contentFit}
      // A disk cache would keep one user's images after sign-out.
      cachePolicy="memory"
      onError={() => setFailedSource(source)}
      style={{ flex: 1 }}
    />
  );
}
