/** In a browser, temporary files are object URLs, which last only as long as the page. */
export async function deleteTemporaryFiles(): Promise<void> {}
