import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Language } from "~/lib/languages";

interface Preferences {
  /** Null follows the device's language. */
  language: Language | null;
  /** By user id; null means all sites. */
  selectedSiteIds: Record<string, string | null>;
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ language: null, selectedSiteIds: {} }), {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
