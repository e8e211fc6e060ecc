const URL_LIFETIME_MS = 60_000;

/** Downloads `chunks` as a file, once all of them have arrived. */
export async function saveFile(
  fileName: string,
  mimeType: string,
  chunks: AsyncIterable<Uint8Array<ArrayBuffer>>,
): Promise<void> {
  const parts: BlobPart[] = [];
  for await (const chunk of chunks) parts.push(chunk);
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
