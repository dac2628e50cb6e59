import "@expo/metro-runtime";
import { Platform } from "react-native";

import { registerApp } from "../registerApp";
import type { Services } from "../services/Services";
import { FakeStoreSheet } from "./billing/FakeStoreSheet";
import { createTestLoginShell } from "./logins/TestLoginShell";

// Required lazily: each module imports packages that fail to load on the other platform.
const baseServices: Services =
  Platform.OS === "web"
    ? require("./browser/createBrowserServices").createBrowserServices()
    : require("./createPhoneServices").createPhoneServices();

const { services, TestLoginShell } = createTestLoginShell(baseServices);
registerApp(services, ({ children }) => (
  <TestLoginShell>
    {children}
    <FakeStoreSheet />
  </TestLoginShell>
));
