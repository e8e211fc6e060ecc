import { fetch } from "expo/fetch";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";

import { saveFile } from "~/lib/device/save-file";

import { createPage, Reply } from "../support/fake-api";
import {
  buildUser,
  createSignedInPhone,
  enterText,
  launchApp,
  pressButton,
  SITE,
} from "../support/render-app";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
jest.mock("~/lib/device/save-file", () => ({ saveFile: jest.fn() }));

function buildColumn(key, type, overrides = {}) {
  const options = { options: [], flaggedOptions: [], unscoredOptions: [] };
  const operators = ["atLeast", "isEmpty"];
  return {
    key,
    type,
    label: null,
    optionNames: {},
    unit: null,
    operators,
    isGroupable: type !== "number" && type !== "text",
    isRepeated: false,
    ...options,
    ...overrides,
  };
}

const SOURCE = {
  id: "form-1",
  title: "Forklift check",
  dateColumn: "submittedAt",
  columns: [
    buildColumn("submittedAt", "dateTime", { name: "Submitted" }),
    buildColumn("hours", "number", { name: "Hour meter", label: "Hour meter", unit: "h" }),
    buildColumn("status", "enum", { name: "Status", optionNames: { signedOff: "Signed off" } }),
  ],
};
const REPORT = {
  id: "report-1",
  name: "Forklift checks",
  source: SOURCE.id,
  formTitle: SOURCE.title,
  chart: { type: "bar", groupBy: "submittedAt" },
};
const RESULT = {
  rowCount: 338,
  nextCursor: null,
  rows: [
    {
      targetType: "submission",
      targetId: "submission-1",
      values: { submittedAt: "2026-12-27T23:41:00+13:00", hours: 0, status: "signedOff" },
    },
  ],
  chart: {
    interval: "day",
    total: 338,
    points: [
      { key: "2026-12-26", name: null, value: 300 },
      { key: "2026-12-27", name: null, value: 38 },
    ],
  },
};

async function openRoute(url, { role = "admin", routes = {} } = {}) {
  const { api, device } = await createSignedInPhone(buildUser({ role }));
  const allRoutes = {
    "GET /reports": createPage([REPORT]),
    "GET /reports/report-1": REPORT,
    "GET /reports/sources": createPage([SOURCE]),
    "GET /reports/sources/form-1": SOURCE,
    "POST /reports/run": RESULT,
    ...routes,
  };
  for (const [route, response] of Object.entries(allRoutes)) api.setRoute(route, response);
  launchApp(device, url);
  return api;
}

function openReport(result = RESULT, role = "admin") {
  return openRoute("/reports/report-1", { role, routes: { "POST /reports/run": result } });
}

function expectLastQuery(api, expected) {
  return waitFor(() =>
    expect(api.findRequests("POST /reports/run").at(-1).body).toMatchObject(expected),
  );
}

async function startExport(read) {
  fetch.mockResolvedValue({
    ok: true,
    headers: new Map([["Content-Type", "text/csv"]]),
    body: { getReader: () => ({ read }) },
  });
  saveFile.mockImplementation(async (_name, _type, chunks) => {
    while (!(await chunks.next()).done);
  });
  await openReport();
  await screen.findByText("338 rows");
  await pressButton("Export");
  fireEvent.press(screen.getAllByRole("button", { name: "Export" })[0]);
}

it("shows a row in the user's words and the organisation's time zone", async () => {
  await openReport();

  expect(await screen.findByRole("button", { name: "27 Dec 2026, 23:41" })).toHaveTextContent(
    /Hour meter0 hStatusSigned off/,
  );
});

it("shows a chart point's value on a tap", async () => {
  await openReport();

  const points = await screen.findAllByTestId("chart-point", { includeHiddenElements: true });
  fireEvent.press(points[1]);

  expect(screen.getByText("27 Dec 2026: 38")).toBeOnTheScreen();
});

it("states a chart's average in the unit of its column", async () => {
  const chart = { ...REPORT.chart, measure: "average", column: "hours" };

  await openRoute("/reports/report-1", {
    routes: { "GET /reports/report-1": { ...REPORT, chart } },
  });

  expect(await screen.findByText("338 h on average")).toBeOnTheScreen();
});

it("lists the chart's values as text", async () => {
  await openReport();

  await pressButton("Show values");

  expect(screen.getByText("300")).toBeOnTheScreen();
});

it("sends a number filter as a number", async () => {
  const api = await openReport();
  await pressButton("Add filter");
  await pressButton("Column: Choose");
  await pressButton("Hour meter", "radio");
  await enterText("Value", "1,5");

  await pressButton("Apply");

  await expectLastQuery(api, { filters: [{ column: "hours", operator: "atLeast", value: 1.5 }] });
});

it("sends the chosen columns in their new order", async () => {
  const api = await openReport();
  await pressButton("3 columns");
  await pressButton("Hour meter", "checkbox");
  await pressButton("Move Submitted down");
  await pressButton("Move Submitted down");

  await pressButton("Apply");

  await expectLastQuery(api, { columns: ["status", "submittedAt"] });
});

it("asks for narrower filters instead of exporting 50,001 rows", async () => {
  await openReport({ ...RESULT, rowCount: 50_001 });
  await screen.findByText("50,001 rows");

  await pressButton("Export");

  expect(screen.getByRole("button", { name: "Narrow the filters" })).toBeOnTheScreen();
});

it("saves a finished export under the report's name", async () => {
  await startExport(async () => ({ done: true }));

  expect(await screen.findByText("Export finished")).toBeOnTheScreen();
  expect(saveFile.mock.lastCall[0]).toMatch(/^Forklift checks \d{4}-\d\d-\d\d\.csv$/);
});

it("reports an interrupted export as failed", async () => {
  const read = jest.fn().mockResolvedValueOnce({ value: new Uint8Array(9) });

  await startExport(read.mockRejectedValue(new Error("connection reset")));

  expect(await screen.findByText("No file was saved")).toBeOnTheScreen();
});

it("asks for a narrower range when the scan is too large", async () => {
  await openReport(new Reply(422, { code: "scan_too_large" }));

  expect(await screen.findByText(/Choose a narrower date range/)).toBeOnTheScreen();
});

it("explains an empty result", async () => {
  await openReport({ ...RESULT, rowCount: 0, rows: [] });

  expect(await screen.findByText("No rows")).toBeOnTheScreen();
});

it("gives a client the shared reports without the overview", async () => {
  const api = await openRoute("/reports", { role: "client" });

  expect(await screen.findByRole("button", { name: /Forklift checks/ })).toBeOnTheScreen();
  expect(api.findRequests("GET /reports/overview")).toEqual([]);
});

it("lists the saved reports in their own tab", async () => {
  await openRoute("/reports");

  await pressButton("Saved reports", "tab");

  expect(await screen.findByRole("button", { name: /Forklift checks/ })).toBeOnTheScreen();
});

it("starts a form's report on the last 30 days", async () => {
  const api = await openRoute("/reports");
  await pressButton("New report");

  await pressButton("Forklift check");

  await expectLastQuery(api, { source: SOURCE.id, datePreset: "last30Days" });
});

it("opens the rows of an overview figure", async () => {
  const buildFigure = (count) => ({ count, countsBySite: {}, query: { source: SOURCE.id } });
  const overview = {
    submissions: buildFigure(338),
    submissionsChart: RESULT.chart,
    scheduled: buildFigure(4),
    scheduledOnTime: buildFigure(3),
    openActions: buildFigure(2),
    employees: buildFigure(0),
    compliantEmployees: buildFigure(0),
    failedItems: [],
  };
  const api = await openRoute("/reports", { routes: { "GET /reports/overview": overview } });

  await pressButton("75%");

  await expectLastQuery(api, { source: SOURCE.id, chart: { groupBy: "status" } });
});

it("shows an archive's progress", async () => {
  const archive = {
    id: "archive-1",
    siteName: SITE.name,
    requesterName: "Dana Reyes",
    dateFrom: "2026-10-01",
    dateTo: "2026-12-31",
    createdAt: "2027-01-04T09:00:00Z",
    status: "building",
    renderedCount: 12,
    submissionCount: 40,
  };

  await openRoute("/reports/archives", {
    routes: { "GET /reports/archives": createPage([archive]) },
  });

  expect(await screen.findByText("12 of 40 submissions added")).toBeOnTheScreen();
});

it("keeps an employee out", async () => {
  await openRoute("/reports", { role: "employee" });

  expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
});
