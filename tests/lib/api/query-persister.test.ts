import { HttpError } from "~/lib/api/errors";
import { createQueryClient } from "~/lib/api/query-cache";
import { MAX_UNUSED_QUERY_COUNT, QueryPersister } from "~/lib/api/query-persister";
import { useSessionStore } from "~/lib/store/session";

import { createFakeDevice } from "../../support/fake-device";

const FORMS_KEY = [{ _id: "listForms" }];

async function startCache(device, userId = "sam") {
  useSessionStore.setState({ user: { id: userId } });
  const queryClient = createQueryClient();
  const persister = new QueryPersister(queryClient, device.cacheStorage, userId);
  await persister.restoreQueries();
  return { queryClient, persister };
}

async function createCachedDevice() {
  const device = createFakeDevice();
  const cache = await startCache(device);
  cache.queryClient.setQueryData(FORMS_KEY, ["Gate check"]);
  cache.persister.writeChanges();
  return { device, ...cache };
}

it("restores a stored query", async () => {
  const { device } = await createCachedDevice();

  const { queryClient } = await startCache(device);

  expect(queryClient.getQueryData(FORMS_KEY)).toEqual(["Gate check"]);
});

it("writes only the queries whose data changed", async () => {
  const { device, queryClient, persister } = await createCachedDevice();
  const setItem = jest.spyOn(device.cacheStorage, "setItem");

  queryClient.setQueryData(FORMS_KEY, ["Gate check"]);
  queryClient.setQueryData([{ _id: "listSites" }], ["Riverside"]);
  persister.writeChanges();

  expect(setItem.mock.calls).toEqual([[expect.anything(), expect.stringContaining("Riverside")]]);
});

it("deletes what another user's interrupted sign-out left behind", async () => {
  const { device } = await createCachedDevice();

  const { queryClient } = await startCache(device, "lee");

  expect([queryClient.getQueryData(FORMS_KEY), device.cache.size]).toEqual([undefined, 0]);
});

it("restores the other queries when one is unreadable", async () => {
  const { device } = await createCachedDevice();
  device.cache.set(`${[...device.cache.keys()][0]}-other`, "{");

  const { queryClient } = await startCache(device);

  expect(queryClient.getQueryData(FORMS_KEY)).toEqual(["Gate check"]);
});

it("stores no response that arrives after sign-out", async () => {
  const device = createFakeDevice();
  const { queryClient, persister } = await startCache(device);
  useSessionStore.setState({ user: null });

  queryClient.setQueryData(FORMS_KEY, ["Gate check"]);
  persister.writeChanges();

  expect(device.cache.size).toBe(0);
});

it.each([
  ["the API's 404", new HttpError(404, { code: "not_found" }), 0],
  ["a proxy's 404", new HttpError(404, "<html>"), 1],
  ["a lost connection", new Error("offline"), 1],
])("after %s, holds the expected number of copies", async (_, error, expectedCount) => {
  const { device, queryClient, persister } = await createCachedDevice();

  const queryFn = () => Promise.reject(error);
  await queryClient.prefetchQuery({ queryKey: FORMS_KEY, queryFn, staleTime: 0 });
  persister.writeChanges();

  expect(device.cache.size).toBe(expectedCount);
});

it("evicts the least recently fetched query past the limit", async () => {
  const { device, queryClient, persister } = await createCachedDevice();

  for (let id = 0; id < MAX_UNUSED_QUERY_COUNT; id++) {
    queryClient.setQueryData([{ id }], id, { updatedAt: Date.now() + 1 });
  }
  persister.writeChanges();

  expect([queryClient.getQueryData(FORMS_KEY), device.cache.size]).toEqual([undefined, 300]);
});
