import { getDocumentAsync, type DocumentPickerAsset } from "expo-document-picker";

export const DOCUMENT_MIME_TYPES = ["application/pdf", "image/jpeg", "image/png"];

/** Opens the system's file picker. Resolves to a temporary copy, or to null when cancelled. */
export async function pickFile(mimeTypes: string[]): Promise<DocumentPickerAsset | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  return assets?.[0] ?? null;
}
