import { formatTimeInput } from "~/lib/forms/times";

it.each([
  ["0830", "08:30"],
  ["830", "08:30"],
  ["1:30", "01:30"],
  ["14:305", "14:30"],
  ["14:", "14"],
  ["", ""],
])("formats the typed time %p as %p", (text, expected) => {
  expect(formatTimeInput(text)).toBe(expected);
});
