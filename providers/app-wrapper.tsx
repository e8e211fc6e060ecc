import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, type ComponentType, type PropsWithChildren, type ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { AppState } from "react-native";

import { configureApiClient } from "~/lib/api/client";
import { SessionManager } from "~/lib/api/session";
import { watchConnectivity } from "~/lib/device/network";
import type { DeviceServices } from "~/lib/device/services";
import { i18n } from "~/lib/i18n";

import { DeviceContext } from "./device";

/** Returns the component that provides `services` to every route. */
export function createAppWrapper(services: DeviceServices): ComponentType<PropsWithChildren> {
  const session = new SessionManager(services);
  const appServices = { ...services, session };
  configureApiClient(services.apiUrl, session);
  onlineManager.setEventListener((setOnline) => watchConnectivity(services.apiUrl, setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) => {
      setFocused(state === "active");
    });
    return () => subscription.remove();
  });

  return function AppWrapper({ children }: PropsWithChildren): ReactElement {
    useEffect(() => void session.restoreSession(), []);
    return (
      <DeviceContext value={appServices}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </DeviceContext>
    );
  };
}
