import type { ReactElement } from "react";
import { Platform } from "react-native";

import { PhotoInput } from "~/components/media/photo-input";
import { DateField } from "~/components/ui/date-field";
import { TextField } from "~/components/ui/text-field";
import { CheckboxField } from "~/components/ui/toggles";

import { useFillEnvironment } from "../fill-context";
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

export function DateAnswer({ frame, value, onChange }: InputProps<string>): ReactElement {
  return <DateField {...frame} value={value} onChange={onChange} />;
}

export function CheckboxAnswer({ frame, value, onChange }: InputProps<boolean>): ReactElement {
  return <CheckboxField {...frame} value={value ?? false} onChange={onChange} />;
}

export function PhotoAnswer({ frame, value, onChange }: InputProps<string[]>): ReactElement {
  const { addFile } = useFillEnvironment();
  return <PhotoInput {...frame} ids={value ?? []} onChange={onChange} onAddFile={addFile} />;
}
