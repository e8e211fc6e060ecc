function loadConfig(appUrl) {
  jest.replaceProperty(process, "env", { ...process.env, APP_URL: appUrl });
  jest.resetModules();
  return jest.requireActual("~/app.config");
}

it("claims the links of an https APP_URL on both platforms", () => {
  const { ios, android } = loadConfig("https://crewmark.example");

  expect(ios.associatedDomains).toEqual(["applinks:crewmark.example"]);
  expect(android.intentFilters[0].data).toContainEqual({
    scheme: "https",
    host: "crewmark.example",
    pathPrefix: "/join",
  });
});

it.each([undefined, "http://localhost:8081"])("claims no links when APP_URL is %s", (appUrl) => {
  const { ios, android } = loadConfig(appUrl);

  expect([ios.associatedDomains, android.intentFilters]).toEqual([[], []]);
});
