import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { mergeClasses } from "~/lib/theme/class-names";

const textVariants = cva("", {
  variants: {
    variant: {
      title: "font-inter-bold text-[26px] leading-8 tracking-tight",
      heading: "font-inter-bold text-lg leading-6",
      label: "font-inter-semibold text-base leading-[22px]",
      value: "font-inter-medium text-base leading-[22px]",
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

export function Text({ variant, color, className, ...props }: TextProps): ReactElement {
  return (
    <NativeText className={mergeClasses(textVariants({ variant, color }), className)} {...props} />
  );
}
