import { createContext } from "react";

import type { SessionManager } from "~/lib/api/session";
import type { DeviceServices } from "~/lib/device/services";
import { useRequiredContext } from "~/lib/hooks/use-required-context";

type AppServices = DeviceServices & { session: SessionManager };

export const DeviceContext = createContext<AppServices | null>(null);

export function useDeviceServices(): AppServices {
  return useRequiredContext(DeviceContext);
}
