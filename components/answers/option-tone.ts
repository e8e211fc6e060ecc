import type { IconName } from "~/components/ui/icon";
import type { Tone } from "~/components/ui/tones";
import type { RowField } from "~/lib/api/generated";

/** How a selected option looks: a fail, a pass, or an ordinary choice. */
export function getOptionAppearance(
  field: RowField,
  option: string,
): { tone: Tone; icon: IconName } {
  if (field.flaggedOptions?.includes(option)) return { tone: "danger", icon: "close" };
  const isPass = field.flaggedOptions?.length && !field.unscoredOptions?.includes(option);
  return { tone: isPass ? "success" : "primary", icon: "check" };
}
