import { evaluateAnswers } from "~/lib/forms/evaluation";

import cases from "../../form-rule-cases.json";

it.each(cases)("$name", ({ fields, answers, expected }) => {
  const evaluation = evaluateAnswers(fields, answers);

  const actual = Object.fromEntries(Object.keys(expected).map((name) => [name, evaluation[name]]));
  expect(actual).toEqual(expected);
});
