import type { ReactElement } from "react";
import { Platform } from "react-native";

import { Notice } from "~/components/ui/notice";
import { TextField } from "~/components/ui/text-field";
import { CheckboxField } from "~/components/ui/toggles";

import type { InputProps } from "./input-props";

export function TextAnswer({ field, frame, value, onChange }: InputProps<string>): ReactElement {
  return (
    <TextField {...frame} multiline={field.multiline} value={value ?? ""} onChangeText={onChange} />
  );
}

export function NumberAnswer({ field, frame, value, onChange }: InputProps<string>): ReactElement {
  // The iOS decimal pad has no minus sign; Android's `numeric` keyboard has one.
  const allowsNegative = (field.min ?? -1) < 0;
  const signedKeyboard = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
  return (
    <TextField
      {...frame}
      keyboardType={allowsNegative ? signedKeyboard : "decimal-pad"}
      suffix={field.unit}
      value={value ?? ""}
      onChangeText={onChange}
    />
  );
}

export function CheckboxAnswer({ frame, value, onChange }: InputProps<boolean>): ReactElement {
  return <CheckboxField {...frame} value={value ?? false} onChange={onChange} />;
}

export function Instruction({ field: { label, helpText } }: InputProps<unknown>): ReactElement {
  return <Notice tone="primary" title={helpText ? label : undefined} message={helpText || label} />;
}
