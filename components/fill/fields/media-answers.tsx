import type { ComponentType, ReactElement } from "react";

import { FileInput } from "~/components/media/file-input";
import type { MediaInputProps } from "~/components/media/media-props";
import { PhotoInput } from "~/components/media/photo-input";
import { SignatureInput } from "~/components/media/signature-input";
import { VideoInput } from "~/components/media/video-input";

import { useFillEnvironment } from "../fill-context";
import type { InputProps } from "./input-props";

export function PhotoAnswer({ frame, value, onChange }: InputProps<string[]>): ReactElement {
  const { addFile } = useFillEnvironment();
  return <PhotoInput {...frame} ids={value ?? []} onChange={onChange} onAddFile={addFile} />;
}

function createMediaAnswer(
  Input: ComponentType<MediaInputProps>,
): ComponentType<InputProps<string>> {
  return function MediaAnswer({ frame, value, onChange }) {
    const { addFile } = useFillEnvironment();
    return <Input {...frame} id={value} onChange={onChange} onAddFile={addFile} />;
  };
}

export const VideoAnswer = createMediaAnswer(VideoInput);
export const SignatureAnswer = createMediaAnswer(SignatureInput);
export const FileAnswer = createMediaAnswer(FileInput);
