import { parseNumber } from "~/lib/forms/numbers";
import { evaluateValues } from "~/lib/forms/values";

it.each([
  ["1,5", ",", 1.5],
  ["1,5", ".", 1.5],
  ["1,500", ",", 1.5],
  ["0,125", ".", 0.125],
  [" -4 ", ".", -4],
  [".5", ".", 0.5],
  ["1,500", ".", null],
  ["1.500", ",", null],
  ["1,234.5", ".", null],
  ["12abc", ".", null],
])("reads %p with the decimal key %p as %p", (text, decimalSeparator, expected) => {
  expect(parseNumber(text, decimalSeparator)).toBe(expected);
});

it("reports ambiguous input in an optional number field", () => {
  const fields = [{ key: "hours", type: "number", label: "Hours" }];

  expect(evaluateValues(fields, { hours: "1,234.5" }).violations).toEqual({ hours: "invalid" });
});
