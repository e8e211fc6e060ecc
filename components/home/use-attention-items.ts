import { useActionAttentionItems } from "~/components/actions/use-attention-items";
import { useDocumentAttentionItems } from "~/components/documents/use-attention-items";
import { useTrainingAttentionItems } from "~/components/roster/use-attention-items";
import { useSubmissionAttentionItems } from "~/components/submissions/use-attention-items";

import type { AttentionItem } from "./attention-item";

export function useAttentionItems(): AttentionItem[] {
  return [
    ...useSubmissionAttentionItems(),
    ...useActionAttentionItems(),
    ...useDocumentAttentionItems(),
    ...useTrainingAttentionItems(),
  ];
}
