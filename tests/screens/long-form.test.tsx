import { screen } from "expo-router/testing-library";

import { advanceTime, openForm, submitAndGetAnswers, submitForm } from "../support/fill-form";
import { enterText } from "../support/render-app";

function buildFields(overridesOfLast = {}) {
  return Array.from({ length: 30 }, (_, index) => ({
    key: `q${index + 1}`,
    type: "text",
    label: `Question ${index + 1}`,
    ...(index === 29 && overridesOfLast),
  }));
}

it("renders every field of a long page in the end", async () => {
  const { api } = await openForm(buildFields());
  await screen.findByLabelText("Question 1");
  for (let batch = 0; batch < 3; batch++) await advanceTime(100);

  await enterText("Question 30", "Last");

  expect(await submitAndGetAnswers(api)).toEqual({ q30: "Last" });
});

it("shows an error at the end of a long page at once", async () => {
  await openForm(buildFields({ required: true }));

  await submitForm();

  expect(screen.getByText("Answer this question")).toBeOnTheScreen();
});
