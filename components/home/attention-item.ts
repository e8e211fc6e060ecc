import type { Href } from "expo-router";

import type { IconName } from "~/components/ui/icon";
import type { Tone } from "~/components/ui/tones";

/** A row of Home's "Needs you" card. Each area contributes its rows through one hook. */
export interface AttentionItem {
  title: string;
  subtitle: string;
  icon: IconName;
  tone?: Tone;
  href: Href;
}
