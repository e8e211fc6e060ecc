import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";

/**
 * Keeps the document directory, which holds captured files, documents and the SQLite cache, out of
 * iCloud. AsyncStorage excludes itself, and app.config.js turns Android's backups off.
 */
export async function excludeFromBackups(): Promise<void> {
  if (Platform.OS === "ios") await BlobUtil.ios.excludeFromBackupKey(BlobUtil.fs.dirs.DocumentDir);
}
