import { computeExpiryStatus, getToday } from "~/lib/expiry";

afterEach(() => jest.useRealTimers());

it.each([
  ["Pacific/Kiritimati", "2025-03-11"],
  ["Pacific/Pago_Pago", "2025-03-09"],
])("takes today from the time zone %s", (timezone, expected) => {
  jest.useFakeTimers({ now: new Date("2025-03-10T10:30:00Z") });

  expect(getToday(timezone)).toBe(expected);
});

it.each([
  ["2025-03-10", "expired"],
  ["2025-03-11", "expiring"],
  ["2025-04-10", "expiring"],
  ["2025-04-11", "ok"],
  [null, "ok"],
])("rates an expiry of %s as %s on 11 March 2025", (expiresOn, expected) => {
  expect(computeExpiryStatus(expiresOn, "2025-03-11")).toBe(expected);
});
