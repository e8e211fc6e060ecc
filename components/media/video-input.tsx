import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FieldFrame } from "~/components/ui/field-frame";
import { MAX_VIDEO_SECONDS, VIDEO_LIMITS } from "~/lib/forms/media-limits";

import { AttachmentCard, type AttachmentProps } from "./attachment-card";
import type { MediaInputProps } from "./media-props";
import { useFileReplacement } from "./use-file-replacement";
import { VideoCapture } from "./video-capture";
import { VideoPlayerModal } from "./video-player";

export function VideoAttachment({ id, ...props }: AttachmentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AttachmentCard
      {...props}
      icon="play"
      name={t("media.video")}
      hint={t("media.playVideo")}
      renderViewer={(close) => <VideoPlayerModal id={id} title={props.title} onClose={close} />}
    />
  );
}

export function VideoInput(props: MediaInputProps): ReactElement {
  const { t } = useTranslation();
  const { id, label, error, onChange } = props;
  const storeVideo = useFileReplacement("video", props);
  return (
    <FieldFrame {...props}>
      {id ? (
        <VideoAttachment id={id} title={label} onRemove={() => onChange(null)} />
      ) : (
        <VideoCapture
          label={t("media.addVideo", { label })}
          hint={t("media.videoLimits", {
            seconds: MAX_VIDEO_SECONDS,
            megabytes: VIDEO_LIMITS.megabytes,
          })}
          hasError={Boolean(error)}
          onCapture={storeVideo}
        />
      )}
    </FieldFrame>
  );
}
