import Constants from "expo-constants";

import { createDeviceServices } from "~/lib/device/services";
import { registerApp } from "~/register-app";

// The API runs on the computer that serves the bundle.
const bundlerHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
const apiUrl = `http://${bundlerHost}:${process.env.EXPO_PUBLIC_API_PORT}`;

registerApp(createDeviceServices(apiUrl));
