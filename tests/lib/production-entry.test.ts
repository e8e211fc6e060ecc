jest.mock("~/register-app", () => ({ registerApp: jest.fn() }));
jest.mock("~/lib/device/services", () => ({ createDeviceServices: jest.fn() }));

it("refuses an API address without TLS in a production build", () => {
  jest.replaceProperty(globalThis, "__DEV__", false);
  process.env.EXPO_PUBLIC_API_URL = "http://crewmark.example/api";

  expect(() => jest.requireActual("~/index")).toThrow("must start with https://");
});
