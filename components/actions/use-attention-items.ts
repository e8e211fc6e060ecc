import type { AttentionItem } from "~/components/home/attention-item";

export function useActionAttentionItems(): AttentionItem[] {
  return []; // SCAFFOLD
}
