import { isAxiosError, type AxiosResponse } from "axios";
import { Platform } from "react-native";

import { getActiveNumberLocale } from "~/lib/i18n";
import { useSessionStore } from "~/lib/store/session";

import { enableConditionalRequests } from "./conditional-requests";
import { UnexpectedResponseError } from "./errors";
import { client } from "./generated/client.gen";
import type { SessionManager } from "./session";

const REQUEST_TIMEOUT_MS = 20_000;

function rejectForeignResponse(response: AxiosResponse): AxiosResponse {
  const contentType = String(response.headers["content-type"]);
  if (contentType.startsWith("text/html")) {
    throw new UnexpectedResponseError(`url=${response.config.url} answered with ${contentType}`);
  }
  return response;
}

export function configureApiClient(apiUrl: string, session: SessionManager): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // A phone keeps its token in the keystore and must not also keep the refresh cookie.
    withCredentials: Platform.OS === "web",
    auth: () => session.getToken(useSessionStore.getState().user?.id),
  });
  client.instance.interceptors.request.clear();
  client.instance.interceptors.response.clear();
  client.instance.interceptors.request.use((request) => {
    // The region decides the number separators in PDFs and maps.
    request.headers.set("Accept-Language", getActiveNumberLocale());
    return request;
  });
  enableConditionalRequests(client.instance);
  client.instance.interceptors.response.use(rejectForeignResponse, async (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) {
      await session.expireToken(String(error.config?.headers.Authorization).replace("Bearer ", ""));
    }
    throw error;
  });
}
