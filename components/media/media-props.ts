import type { FieldProps } from "~/components/ui/field-frame";
import type { LocalFile } from "~/lib/device/types";
import type { MediaSource } from "~/services/media";

/** The props of an input that holds one file. */
export interface MediaInputProps extends FieldProps {
  id: string | null;
  onChange: (id: string | null) => void;
  /** Called before `onChange` for each new file, which the owner uploads or deletes. */
  onAddFile: (file: LocalFile) => void;
}

export interface VideoCaptureProps {
  label: string;
  hint: string;
  hasError: boolean;
  /** Receives the URI of a temporary file. */
  onCapture: (uri: string) => Promise<void>;
}

export interface VideoSurfaceProps {
  source: MediaSource;
  label: string;
  onError: () => void;
}
