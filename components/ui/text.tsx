import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";

import { useFontScale } from "~/lib/hooks/use-font-scale";
import { mergeClasses } from "~/lib/theme/class-names";

const textVariants = cva("", {
  variants: {
    variant: {
      title: "font-inter-bold text-[1.625rem] leading-8 tracking-tight",
      heading: "font-inter-bold text-lg leading-6",
      label: "font-inter-semibold text-base leading-[1.375rem]",
      value: "font-inter-medium text-base leading-[1.375rem]",
      body: "font-inter text-base leading-6",
      captionStrong: "font-inter-semibold text-sm",
      caption: "font-inter text-sm",
      smallStrong: "font-inter-semibold text-xs",
      small: "font-inter text-xs",
    },
    color: {
      foreground: "text-foreground",
      muted: "text-muted",
      primary: "text-primary",
      success: "text-success",
      warning: "text-warning",
      danger: "text-danger",
      "on-fill": "text-on-fill",
    },
  },
  defaultVariants: { variant: "body", color: "foreground" },
});

type TextProps = NativeTextProps & VariantProps<typeof textVariants>;
export type TextColor = NonNullable<TextProps["color"]>;

/** React Native for Web ignores `maxFontSizeMultiplier`. */
function ScaleLimitedText({ style, ...props }: NativeTextProps): ReactElement {
  const zoom = Math.min(1, (props.maxFontSizeMultiplier ?? Infinity) / useFontScale());
  return <NativeText {...props} style={[style, { zoom } as TextStyle]} />;
}

export function Text({ variant, color, className, ...props }: TextProps): ReactElement {
  const classes = mergeClasses(textVariants({ variant, color }), className);
  if (Platform.OS === "web" && props.maxFontSizeMultiplier)
    return <ScaleLimitedText className={classes} {...props} />;
  return <NativeText className={classes} {...props} />;
}
