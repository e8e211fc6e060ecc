/** The limits that the server enforces, checked at capture so that a refusal is immediate. */
export const MEBIBYTE = 1024 * 1024;
export const MAX_VIDEO_SECONDS = 60;

export type FileRefusal = "fileWrongType" | "fileTooLarge";

export interface FileLimits {
  mimeTypes: string[];
  megabytes: number;
}

export const VIDEO_LIMITS: FileLimits = {
  mimeTypes: ["video/mp4", "video/quicktime", "video/webm"],
  megabytes: 100,
};

export const MAX_DOCUMENT_MEGABYTES = 50;

/** An unknown type or size passes; the server reads both from the content. */
export function checkFile(
  { mimeType, size = 0 }: { mimeType?: string; size?: number },
  { mimeTypes, megabytes }: FileLimits,
): FileRefusal | null {
  if (mimeType && !mimeTypes.includes(mimeType)) return "fileWrongType";
  return size > megabytes * MEBIBYTE ? "fileTooLarge" : null;
}
