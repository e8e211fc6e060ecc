import { act, fireEvent, screen } from "expo-router/testing-library";

import { TextField } from "~/components/ui/text-field";

import { advanceTime, openForm, submitAndGetAnswers, submitForm } from "../support/fill-form";
import { enterText, pressButton } from "../support/render-app";

// A spy around the real component, to count renders.
jest.mock("~/components/ui/text-field", () => ({
  TextField: jest.fn(jest.requireActual("~/components/ui/text-field").TextField),
}));

const HOSES = {
  key: "hoses",
  type: "choice",
  label: "Hoses",
  options: ["Pass", "Fail"],
  flaggedOptions: ["Fail"],
};
const DEFECT = {
  key: "defect",
  type: "text",
  label: "Defect",
  required: true,
  visibleWhen: { fieldKey: "hoses", operator: "equals", value: "Fail" },
};
const CREW = {
  key: "crew",
  type: "group",
  label: "Crew",
  required: true,
  fields: [{ key: "name", type: "text", label: "Name", required: true }],
};

async function addCrewMember(name) {
  await pressButton("Add an entry: Crew");
  await act(async () => fireEvent.changeText(screen.getAllByLabelText("Name").at(-1), name));
}

it("submits 0 and an unticked checkbox as answers", async () => {
  const { api } = await openForm([
    { key: "hours", type: "number", label: "Hours", required: true },
    { key: "closed", type: "checkbox", label: "Closed" },
  ]);
  await enterText("Hours", "0");

  expect(await submitAndGetAnswers(api)).toEqual({ hours: 0, closed: false });
});

it("keeps an ambiguous number in its field with a message", async () => {
  await openForm([{ key: "hours", type: "number", label: "Hours" }]);
  await enterText("Hours", "1,234.5");

  await submitForm();

  expect(await screen.findByLabelText("Hours")).toHaveDisplayValue("1,234.5");
  expect(screen.getByText(/without thousands separators/)).toBeOnTheScreen();
});

it("drops the stale answer of a hidden required field", async () => {
  const { api } = await openForm([HOSES, DEFECT]);
  await pressButton("Fail", "radio");
  await enterText("Defect", "Weeping");
  await pressButton("Pass", "radio");

  expect(await submitAndGetAnswers(api)).toEqual({ hoses: "Pass" });
});

it("blocks a date and time without its date", async () => {
  await openForm([{ key: "start", type: "date", dateMode: "dateTime", label: "Start" }]);
  await enterText("Time: Start", "830");

  await submitForm();

  expect(await screen.findByText(/Complete this answer/)).toBeOnTheScreen();
});

describe("a repeating group", () => {
  it("submits the rows that remain after one is removed", async () => {
    const { api } = await openForm([CREW]);
    for (const name of ["Ana", "Bo", "Cy"]) await addCrewMember(name);
    await pressButton("Remove entry 2: Crew");
    await pressButton("Remove");

    expect(await submitAndGetAnswers(api)).toEqual({ crew: [{ name: "Ana" }, { name: "Cy" }] });
  });

  it("asks for a row when it is required", async () => {
    await openForm([CREW]);

    await submitForm();

    expect(await screen.findByText("Add at least one entry")).toBeOnTheScreen();
  });

  it("jumps to an error in a row on an earlier page", async () => {
    await openForm([CREW, { key: "end", type: "page", label: "End" }, HOSES]);
    await addCrewMember("Ana");
    await addCrewMember("");
    await pressButton("Next");

    await submitForm();

    const inputs = await screen.findAllByLabelText("Name");
    expect(inputs.map((input) => input.props["aria-invalid"])).toEqual([false, true]);
  });
});

describe("typing in a form of 200 fields", () => {
  const fields = Array.from({ length: 200 }, (_, index) => ({
    key: `field${index}`,
    type: "text",
    label: `Field ${index}`,
    required: true,
  }));
  fields[101].visibleWhen = { fieldKey: "field100", operator: "isNotEmpty" };

  async function listRenderedLabels(label) {
    await screen.findByLabelText("Field 0");
    // A page renders eight fields a frame.
    for (let frame = 0; frame < 25; frame++) await advanceTime(40);
    TextField.mockClear();
    await enterText(label, "a");
    await advanceTime(1000);
    return [...new Set(TextField.mock.calls.map(([props]) => props.label))];
  }

  it("renders only that field, autosave included", async () => {
    await openForm(fields);

    expect(await listRenderedLabels("Field 7")).toEqual(["Field 7"]);
  });

  it("also renders the field that depends on it", async () => {
    await openForm(fields);

    expect(await listRenderedLabels("Field 100")).toEqual(["Field 100", "Field 101"]);
  });

  it("renders only that field while every field shows an error", async () => {
    await openForm(fields);
    await submitForm();

    expect(await listRenderedLabels("Field 7")).toEqual(["Field 7"]);
  });
});
