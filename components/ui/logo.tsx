import type { ReactElement } from "react";
import Svg, { G, Path, Rect } from "react-native-svg";

import { FIXED_COLORS } from "~/lib/theme/colors";

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={26} fill={FIXED_COLORS.navy} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M66.5 31.5A25 25 0 1 0 74 57" stroke={FIXED_COLORS.white} strokeWidth={7.5} />
        <Path d="M38.5 50l10.5 10.5L75 34.5" stroke={FIXED_COLORS.orange} strokeWidth={8} />
      </G>
    </Svg>
  );
}
