import { parseChecklist, parseOptions } from "~/lib/builder/pasted-lines";

it.each([
  ["1. Tyres\r\n2) Brakes\r\n\r\n(c) Horn\niv. Lights", ["Tyres", "Brakes", "Horn", "Lights"]],
  [
    "•\tTyres\no\tBrakes\n\uf0b7 Horn\n- Lights\n☐ Mirrors",
    ["Tyres", "Brakes", "Horn", "Lights", "Mirrors"],
  ],
  ["2.1 Tyres\n2.1.3 brakes\n4.Horn\n5. ☐ Lights", ["Tyres", "brakes", "Horn", "Lights"]],
  ["1\tTyres\tYes\tNo\n2\tBrakes\t\t", ["Tyres", "Brakes"]],
  ['1\t"Tyres and\n""spare"""\tYes', ['Tyres and "spare"']],
  [
    "1.5 m guardrail\n3 points of contact\n-5 °C limit",
    ["1.5 m guardrail", "3 points of contact", "-5 °C limit"],
  ],
  ["1. 灭火器\n-----\n7.", ["灭火器"]],
])("parses the checklist %j", (text, expectedLabels) => {
  expect(parseChecklist(text)).toEqual(expectedLabels);
});

it("keeps numeric and one-letter options and drops repeated ones", () => {
  expect(parseOptions("1\n2.5\nA\n• A\n<10\n")).toEqual(["1", "2.5", "A", "<10"]);
});
