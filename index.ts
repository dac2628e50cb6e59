import { registerApp } from "./registerApp";
import { createDeviceServices } from "./services/createDeviceServices";

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) {
  throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");
}

registerApp(createDeviceServices(apiBaseUrl.replace(/\/$/, "")));
