import { configureApiClient } from "~/lib/api/client";
import { listSites } from "~/lib/api/generated";

import { API_URL, createPage, FakeApi, Reply } from "../../support/fake-api";

it("returns the earlier body when the server answers 304", async () => {
  const page = createPage([{ id: "s1" }]);
  configureApiClient(API_URL, { getToken: async () => "token" });
  new FakeApi().setRoute("GET /sites", ({ headers }) =>
    headers["If-None-Match"] === "v1" ? new Reply(304, "") : new Reply(200, page, { etag: "v1" }),
  );
  await listSites();

  const { data, config } = await listSites();

  expect([config.headers["If-None-Match"], data]).toEqual(["v1", page]);
});
