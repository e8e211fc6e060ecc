import type { AttentionItem } from "~/components/home/attention-item";

export function useDocumentAttentionItems(): AttentionItem[] {
  return []; // SCAFFOLD
}
