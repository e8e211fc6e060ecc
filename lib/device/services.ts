import { cacheStorage } from "./cache-storage";
import { fileStore } from "./file-store";
import type { PushService } from "./push";
import { pushService } from "./push-service";
import { tokenStorage } from "./token-storage";
import type { FileStore, KeyValueStorage, TokenStorage } from "./types";

/** What an entry point hands to the app. */
export interface DeviceServices {
  apiUrl: string;
  tokenStorage: TokenStorage;
  fileStore: FileStore;
  pushService: PushService;
  /** Holds the query cache, apart from drafts so that it can never crowd one out. */
  cacheStorage: KeyValueStorage;
}

export function createDeviceServices(apiUrl: string): DeviceServices {
  return { apiUrl, tokenStorage, fileStore, cacheStorage, pushService };
}
