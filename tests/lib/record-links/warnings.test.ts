import { computeWarnings } from "~/lib/record-links/warnings";

const TODAY = "2024-03-10";

it.each([
  ["no record", [], ["courseMissing"]],
  [
    "an expiry yesterday",
    [{ courseName: "FORKLIFT  licence", expiresOn: "2024-03-09" }],
    ["courseExpired"],
  ],
  ["an expiry today", [{ courseName: "Forklift licence", expiresOn: TODAY }], []],
  ["no expiry", [{ courseName: "Forklift licence", expiresOn: null }], []],
  [
    "only another expired course",
    [{ courseName: "First aid", expiresOn: "2020-01-01" }],
    ["courseMissing"],
  ],
])("checks a required course with %s", (_, qualifications, expected) => {
  const options = { today: TODAY, requiredCourses: ["Forklift licence"] };

  const warnings = computeWarnings({ jobTitle: "", qualifications }, options);

  expect(warnings.map(({ code }) => code)).toEqual(expected);
});

it("does not report a course that the stored catalogue does not cover as missing", () => {
  const options = { today: TODAY, requiredCourses: ["Hot work"], courseKeys: ["firstaid"] };

  expect(computeWarnings({ jobTitle: "", qualifications: [] }, options)).toEqual([]);
});

it("warns of any expired certificate of a vendor", () => {
  const qualifications = [{ courseName: "Insurance", expiresOn: "2024-03-01" }];

  expect(computeWarnings({ kind: "vendor", qualifications }, { today: TODAY })).toEqual([
    { code: "certificateExpired", courseName: "Insurance", since: "2024-03-01" },
  ]);
});

it.each([
  ["2024-03-09", ["inspectionOverdue"]],
  [TODAY, []],
  [null, []],
])("checks an item that is due on %s", (inspectionDueOn, expected) => {
  const warnings = computeWarnings({ serial: "", inspectionDueOn }, { today: TODAY });

  expect(warnings.map(({ code }) => code)).toEqual(expected);
});
