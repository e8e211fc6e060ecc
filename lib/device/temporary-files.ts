import { Directory, Paths } from "expo-file-system";

export const SHARED_DIRECTORY_NAME = "shared";
/** Where expo-camera, expo-image-manipulator, expo-document-picker and `saveFile` write. */
const DIRECTORY_NAMES = ["Camera", "ImageManipulator", "DocumentPicker", SHARED_DIRECTORY_NAME];

/** Deletes camera originals, picked files and exports. Drafts keep their files elsewhere. */
export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
