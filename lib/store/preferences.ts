import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

interface Preferences {
  /** By user id; null means all sites. */
  selectedSiteIds: Record<string, string | null>;
}

export const usePreferencesStore = create<Preferences>()(
  persist(() => ({ selectedSiteIds: {} }), {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
