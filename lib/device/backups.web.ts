/** Browsers copy no site storage to a cloud backup. */
export async function excludeFromBackups(): Promise<void> {}
