import { listDueItems } from "~/lib/schedules/due-items";

const buildPeriod = (day) => ({
  startsAt: `2027-01-${day}T00:00:00Z`,
  dueAt: `2027-01-${day}T10:00:00Z`,
  endsAt: `2027-01-${day + 1}T00:00:00Z`,
  doneSiteIds: [],
});
const SCHEDULE = {
  id: "daily",
  formId: "walk",
  completion: "eachPerson",
  siteIds: ["north", "south"],
  periods: [buildPeriod(11), buildPeriod(12)],
};
const QUEUED = {
  templateId: "walk",
  revision: 1,
  siteId: "north",
  submittedAt: "2027-01-11T08:00:00Z",
};

it.each([
  ["eachPerson", []],
  ["onePerSite", [["south"]]],
])("counts a queued form for a schedule with completion=%s", (completion, expectedSiteIds) => {
  const items = listDueItems(
    [{ ...SCHEDULE, completion }],
    [QUEUED],
    Date.parse("2027-01-11T09:00:00Z"),
  );

  expect(items.map(({ siteIds }) => siteIds)).toEqual(expectedSiteIds);
});

it("shows the next day's item from the cache although yesterday's form is still queued", () => {
  expect(listDueItems([SCHEDULE], [QUEUED], Date.parse("2027-01-12T10:01:00Z"))).toMatchObject([
    { dueAt: "2027-01-12T10:00:00Z", isOverdue: true },
  ]);
});

it("does not count the correction of a rejected form", () => {
  expect(
    listDueItems([SCHEDULE], [{ ...QUEUED, revision: 2 }], Date.parse("2027-01-11T09:00:00Z")),
  ).toHaveLength(1);
});
