import { copyField, listConditionSources, moveField } from "~/lib/builder/field-tree";
import { replaceOptions } from "~/lib/builder/options";

const buildField = (key, settings = {}) => ({ key, type: "text", label: key, ...settings });
const buildCondition = (fieldKey) => ({ fieldKey, operator: "equals", value: "Fail" });
const listKeys = (fields) => fields.map(({ key }) => key);

const RESULT = buildField("result", {
  type: "choice",
  options: ["Pass", "Fail"],
  flaggedOptions: ["Fail"],
});
const GROUP = buildField("rows", {
  type: "group",
  fields: [
    buildField("name", { visibleWhen: buildCondition("result") }),
    buildField("note", { visibleWhen: buildCondition("name") }),
  ],
});
const FIELDS = [buildField("page", { type: "page" }), RESULT, GROUP, buildField("last")];

it("moves a child within its group", () => {
  expect(listKeys(moveField(FIELDS, "note", 0)[2].fields)).toEqual(["note", "name"]);
});

it("points a copied group's inner conditions at the copies", () => {
  const [name, note] = copyField(GROUP).fields;

  expect(name.key).not.toBe("name");
  expect([name.visibleWhen.fieldKey, note.visibleWhen.fieldKey]).toEqual(["result", name.key]);
});

it.each([
  ["note", ["result", "name"]],
  ["last", ["result", "rows"]],
])("offers only earlier questions in scope as sources for %s", (key, expectedKeys) => {
  expect(listKeys(listConditionSources(FIELDS, key))).toEqual(expectedKeys);
});

it("renames an option in its flags, conditions and triggers", () => {
  const definition = { fields: FIELDS, triggers: [{ fieldKey: "result", equals: "Fail" }] };

  const { fields, triggers } = replaceOptions(definition, RESULT, ["Pass", "Defect"]);

  expect([
    fields[1].flaggedOptions,
    fields[2].fields[0].visibleWhen.value,
    triggers[0].equals,
  ]).toEqual([["Defect"], "Defect", "Defect"]);
});

it("drops the flag of a removed option", () => {
  expect(replaceOptions({ fields: FIELDS }, RESULT, ["Pass"]).fields[1].flaggedOptions).toEqual([]);
});
