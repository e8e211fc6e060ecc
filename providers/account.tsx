import { focusManager, QueryClientProvider, type QueryClient } from "@tanstack/react-query";
import { Image } from "expo-image";
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";

import type { Role, SessionUser } from "~/lib/api/generated";
import { createQueryClient } from "~/lib/api/query-cache";
import { QueryPersister } from "~/lib/api/query-persister";
import { deleteTemporaryFiles } from "~/lib/device/temporary-files";
import { useRequiredContext } from "~/lib/hooks/use-required-context";

import { useDeviceServices } from "./device";

const UserContext = createContext<SessionUser | null>(null);

export function useCurrentUser(): SessionUser {
  return useRequiredContext(UserContext);
}

export function useHasRole(roles: Role[]): boolean {
  return roles.includes(useCurrentUser().role);
}

/** Null until the stored queries are restored, so that screens render once, with their data. */
function usePersistedClient(userId: string): QueryClient | null {
  const { cacheStorage } = useDeviceServices();
  const [queryClient] = useState(createQueryClient);
  const [persister] = useState(() => new QueryPersister(queryClient, cacheStorage, userId));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void persister.restoreQueries().then(() => setIsRestored(true));
  }, [persister]);

  useEffect(() => {
    if (!isRestored) return;
    const subscriptions = [
      persister.watchQueries(),
      // The system may end a backgrounded app before the next write is due.
      focusManager.subscribe((isFocused) => !isFocused && persister.writeChanges()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [isRestored, persister]);

  return isRestored ? queryClient : null;
}

/** Holds one user's cached data. Mount it with `key={user.id}`. */
export function AccountProvider({
  user,
  children,
}: PropsWithChildren<{ user: SessionUser }>): ReactElement | null {
  const { session } = useDeviceServices();
  const queryClient = usePersistedClient(user.id);

  useEffect(() => {
    // A failed renewal changes nothing: the user keeps working offline.
    const renewSession = (): void => void session.renewSession().catch(() => undefined);
    renewSession();
    const unsubscribe = focusManager.subscribe((isFocused) => isFocused && renewSession());
    return () => {
      unsubscribe();
      void Image.clearMemoryCache();
      deleteTemporaryFiles().catch(() => undefined);
    };
  }, [session]);

  if (!queryClient) return null;
  return (
    <UserContext value={user}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </UserContext>
  );
}
