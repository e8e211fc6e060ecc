import type { AttentionItem } from "~/components/home/attention-item";

export function useTrainingAttentionItems(): AttentionItem[] {
  return []; // SCAFFOLD
}
