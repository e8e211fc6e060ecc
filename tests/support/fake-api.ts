import { AxiosError } from "axios";

import { client } from "~/lib/api/generated/client.gen";

export const API_URL = "https://api.crewmark.example";

/** Return this from a handler for a status other than 200. */
export class Reply {
  constructor(
    public status,
    public data = {},
    public headers = { "content-type": "application/json" },
  ) {}
}

export function createPage(items) {
  return { items, nextCursor: null };
}

/** A route's handler that serves `pages` in order, with each one's index as its cursor. */
export function servePages(...pages) {
  return ({ query }) => {
    const index = Number(query.get("cursor") ?? 0);
    return { items: pages[index], nextCursor: index + 1 < pages.length ? `${index + 1}` : null };
  };
}

/** Answers the app's requests in memory. A route without a handler is a 404. */
export class FakeApi {
  isOnline = true;
  requests = [];
  private handlers = new Map();

  constructor() {
    client.setConfig({ adapter: (config) => this.handleRequest(config) });
  }

  /** `route` is like "GET /forms". `response` is a body, a Reply or a function of the request. */
  setRoute(route, response) {
    this.handlers.set(route, response);
    return this;
  }

  findRequests(route) {
    return this.requests.filter((request) => request.route === route);
  }

  private async handleRequest(config) {
    if (!this.isOnline) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    const [path, search] = config.url.replace(API_URL, "").split("?");
    const request = {
      route: `${config.method.toUpperCase()} ${path}`,
      query: new URLSearchParams(search),
      body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      headers: config.headers,
    };
    this.requests.push(request);
    const handler = this.handlers.get(request.route) ?? new Reply(404, { code: "not_found" });
    const result = typeof handler === "function" ? await handler(request) : handler;
    const response = { ...(result instanceof Reply ? result : new Reply(200, result)), config };
    if (response.status < 300) return response;
    throw new AxiosError("Request failed", AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
}
