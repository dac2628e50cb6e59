import Constants from "expo-constants";

import { createDeviceServices } from "../services/createDeviceServices";
import type { Services } from "../services/Services";
import { createStandIns } from "./standIns";

export function createPhoneServices(): Services {
  const standIns = createStandIns(
    new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`).hostname
  );
  return { ...createDeviceServices(standIns.apiBaseUrl), ...standIns };
}
