/** Changes what the API answers, to put a screen into a state that the demo does not have. */
import { expect, type Page, type Route } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { API_URL } from "../support/stack";

const USER_TEXT_KEY = /^(name|title|label|body|text|reason|serial)$|(Name|Title|Reason)$/;
const LONG_TEXT_SUFFIX = " of the north-east extension, Wolfeschlegelsteinhausenbergerdorff phase";
const MANY_ROW_COUNT = 60;

type JsonReviver = (key: string, value: unknown) => unknown;

/** Intercepts every API request except those that sign in. */
export function interceptApi(handleRequest: (route: Route) => unknown) {
  return (page: Page) =>
    page.route(
      ({ origin, pathname }) => origin === API_URL && !pathname.startsWith("/auth/"),
      handleRequest,
    );
}

const ERROR_CODES: Record<number, string> = { 403: "forbidden", 404: "not_found" };

export function failRequests(status: number) {
  const json = { code: ERROR_CODES[status] };
  return interceptApi((route) => route.fulfill({ status, json }));
}

/** Holds every API request that changes something, until `release` is called. */
export async function holdWrites(page: Page) {
  const heldRoutes: Route[] = [];
  let isReleased = false;
  await page.route(`${API_URL}/**`, (route) =>
    isReleased || route.request().method() === "GET"
      ? route.continue()
      : void heldRoutes.push(route),
  );
  return {
    waitForFirst: () => expect.poll(() => heldRoutes.length).toBeGreaterThan(0),
    async release() {
      isReleased = true;
      await Promise.all(heldRoutes.map((route) => route.continue()));
    },
  };
}

function rewriteResponses(reviver: JsonReviver) {
  return interceptApi(async (route) => {
    const response = await route.fetch();
    const isJson = response.headers()["content-type"] === "application/json";
    if (!response.ok() || !isJson) return route.fulfill({ response });
    await route.fulfill({ response, json: JSON.parse(await response.text(), reviver) });
  });
}

export const lengthenText = rewriteResponses((key, value) =>
  typeof value === "string" && USER_TEXT_KEY.test(key) ? value + LONG_TEXT_SUFFIX : value,
);

export const repeatRows = rewriteResponses((key, value) => {
  if (key === "nextCursor") return null;
  if (key !== "items" || !Array.isArray(value) || !value[0]?.id) return value;
  return Array.from(
    { length: Math.max(MANY_ROW_COUNT, value.length) },
    (_, index) => value[index] ?? { ...value[index % value.length], id: randomUUID() },
  );
});
