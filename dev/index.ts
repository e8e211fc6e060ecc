import Constants from "expo-constants";

import { createDeviceServices } from "~/lib/device/services";
import { registerApp } from "~/register-app";

import { FakePushService } from "./push-fake";

// The API runs on the computer that serves the bundle.
const bundlerHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
const apiUrl = `http://${bundlerHost}:${process.env.EXPO_PUBLIC_API_PORT}`;

const pushFake = new FakePushService();
// Read by the browser tests, and handy in a debugger.
Object.assign(globalThis, { pushFake });

registerApp({ ...createDeviceServices(apiUrl), pushService: pushFake });
