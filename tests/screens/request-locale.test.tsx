import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { fetch } from "expo/fetch";

import { usePreferencesStore } from "~/lib/store/preferences";
import { useSessionStore } from "~/lib/store/session";
import { DeviceContext } from "~/providers/device";
import { useDownload } from "~/services/downloads";
import { useApiSource } from "~/services/media";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
jest.mock("~/lib/device/save-file", () => ({ saveFile: jest.fn() }));
jest.mock("~/providers/account", () => ({ useCurrentUser: () => ({ id: "user-1" }) }));

const SERVICES = { apiUrl: "https://api.example", session: { getToken: async () => "token" } };
const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });

function Providers({ children }) {
  return (
    <QueryClientProvider client={queryClient}>
      <DeviceContext value={SERVICES}>{children}</DeviceContext>
    </QueryClientProvider>
  );
}

beforeEach(() => {
  usePreferencesStore.setState({ language: "es" });
  useSessionStore.setState({ token: "token" });
});

it("sends the chosen language with an image request", () => {
  const { result } = renderHook(() => useApiSource("/submissions/1/map"), { wrapper: Providers });

  expect(result.current.headers["Accept-Language"]).toBe("es-419");
});

it("sends the chosen language with a download", async () => {
  fetch.mockResolvedValue({ ok: true, headers: new Map(), body: { getReader: jest.fn() } });
  const { result } = renderHook(useDownload, { wrapper: Providers });

  await act(() => result.current.mutateAsync({ path: "/submissions/1/pdf", fileName: "a.pdf" }));

  expect(fetch.mock.lastCall[1].headers["Accept-Language"]).toBe("es-419");
});
