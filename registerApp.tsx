import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Fragment, type ComponentType, type PropsWithChildren } from "react";

import { ServicesProvider } from "./contexts/ServicesContext";
import type { Services } from "./services/Services";

/** `Shell` wraps the whole app. */
export function registerApp(
  services: Services,
  Shell: ComponentType<PropsWithChildren> = Fragment
): void {
  const routes = require.context("./app");
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <ServicesProvider value={services}>
      <Shell>
        <ExpoRoot context={routes} />
      </Shell>
    </ServicesProvider>
  ));
}
