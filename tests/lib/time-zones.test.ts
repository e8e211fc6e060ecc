import { getDateInZone } from "~/lib/time-zones";

it.each([
  ["2027-01-01T03:00:00Z", "America/Los_Angeles", "2026-12-31"],
  ["2027-03-04T18:15:00Z", "Asia/Kathmandu", "2027-03-05"],
  ["2027-07-01T23:30:00Z", "Europe/London", "2027-07-02"],
  ["2027-01-01T23:30:00Z", "Europe/London", "2027-01-01"],
])("reads %s in %s as %s", (instant, timeZone, expectedDate) => {
  expect(getDateInZone(Date.parse(instant), timeZone)).toBe(expectedDate);
});

it("uses the device's date for a zone that the device does not know", () => {
  expect(getDateInZone(new Date(2027, 2, 4, 23, 30).getTime(), "America/Unknown")).toBe(
    "2027-03-04",
  );
});
