import "@expo/metro-runtime";
import "./global.css";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import { excludeFromBackups } from "~/lib/device/backups";
import type { DeviceServices } from "~/lib/device/services";
import { registerBackgroundSync } from "~/lib/sync/background-task";
import { createAppWrapper } from "~/providers/app-wrapper";

/** Starts the app on the given implementations of the device's services. */
export function registerApp(services: DeviceServices): void {
  const routes = require.context("./app", true, /\.tsx$/);
  const wrapper = createAppWrapper(services);
  registerBackgroundSync(services);
  void excludeFromBackups();
  registerRootComponent(function App(): ReactElement {
    return <ExpoRoot context={routes} wrapper={wrapper} />;
  });
}
