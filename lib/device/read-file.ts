import { File } from "expo-file-system";

export async function readFileBytes(uri: string): Promise<ArrayBuffer> {
  return (await new File(uri).bytes()).buffer;
}
