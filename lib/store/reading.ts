import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Lists of record ids, by user id. */
interface ReadingState {
  /** Documents that the user chose to keep offline. */
  keptDocumentIds: Record<string, string[]>;
  /** Posts that the user read, until the server has confirmed it. */
  unsentReadPostIds: Record<string, string[]>;
}

const NO_IDS: string[] = [];

const useReadingStore = create<ReadingState>()(
  persist(() => ({ keptDocumentIds: {}, unsentReadPostIds: {} }), {
    name: "reading",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useReadingIds(list: keyof ReadingState, userId: string): string[] {
  return useReadingStore((state) => state[list][userId] ?? NO_IDS);
}

export function updateReadingIds(
  list: keyof ReadingState,
  userId: string,
  update: (ids: string[]) => string[],
): void {
  useReadingStore.setState((state) => ({
    [list]: { ...state[list], [userId]: update(state[list][userId] ?? NO_IDS) },
  }));
}
