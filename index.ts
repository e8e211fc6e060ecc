import { createDeviceServices } from "~/lib/device/services";
import { registerApp } from "~/register-app";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when the app was bundled");
if (!__DEV__ && !apiUrl.startsWith("https://")) {
  throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl} must start with https:// in a production build`);
}

registerApp(createDeviceServices(apiUrl));
