/** Formats digits as they are typed: `830` and `0830` both become `08:30`. */
export function formatTimeInput(text: string): string {
  const padded = text.replace(/^(\d\D|[3-9])/, "0$1");
  const digits = padded.replace(/\D/g, "").slice(0, 4);
  return digits.length > 2 ? `${digits.slice(0, 2)}:${digits.slice(2)}` : digits;
}

/** An incomplete value is kept, so that validation reports it. */
export function joinDateTime(date: string | null, time: string): string | null {
  return date || time ? `${date ?? ""}T${time}` : null;
}
