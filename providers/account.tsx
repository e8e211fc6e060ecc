import { focusManager } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { Image } from "expo-image";
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";

import type { Role, SessionUser } from "~/lib/api/generated";
import { createPersistOptions, createQueryClient } from "~/lib/api/query-cache";
import { useRequiredContext } from "~/lib/hooks/use-required-context";

import { useDeviceServices } from "./device";

const UserContext = createContext<SessionUser | null>(null);

export function useCurrentUser(): SessionUser {
  return useRequiredContext(UserContext);
}

export function useHasRole(roles: Role[]): boolean {
  return roles.includes(useCurrentUser().role);
}

/** Holds one user's cached data. Mount it with `key={user.id}`. */
export function AccountProvider({
  user,
  children,
}: PropsWithChildren<{ user: SessionUser }>): ReactElement {
  const { cacheStorage, session } = useDeviceServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(cacheStorage, user.id));

  useEffect(() => {
    // A failed renewal changes nothing: the user keeps working offline.
    const renewSession = (): void => void session.renewSession().catch(() => undefined);
    renewSession();
    const unsubscribe = focusManager.subscribe((isFocused) => isFocused && renewSession());
    return () => {
      unsubscribe();
      void Image.clearMemoryCache();
    };
  }, [session]);

  return (
    <UserContext value={user}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </UserContext>
  );
}
