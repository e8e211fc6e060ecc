import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "~/components/ui/notice";
import { useMediaSource } from "~/services/media";

import { MediaModal } from "./media-modal";
import { VideoSurface } from "./video-surface";

interface VideoPlayerModalProps {
  id: string;
  title: string;
  onClose: () => void;
}

export function VideoPlayerModal({ id, title, onClose }: VideoPlayerModalProps): ReactElement {
  const { t } = useTranslation();
  const source = useMediaSource({ id, kind: "video" });
  const [hasFailed, setHasFailed] = useState(false);
  const retry = { label: t("common.retry"), onPress: () => setHasFailed(false) };
  return (
    <MediaModal
      title={title}
      footer={hasFailed && <Notice message={t("media.videoUnplayable")} action={retry} />}
      onClose={onClose}
    >
      {source && !hasFailed && (
        <VideoSurface source={source} label={title} onError={() => setHasFailed(true)} />
      )}
    </MediaModal>
  );
}
