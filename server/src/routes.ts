import { accountRoutes } from "./accounts/routes.ts";
import { authRoutes } from "./auth/routes.ts";
import { billingRoutes } from "./billing/routes.ts";
import { contentRoutes } from "./content/routes.ts";
import { healthRoutes } from "./health/routes.ts";
import type { Route } from "./http/route.ts";
import { syncRoutes } from "./sync/routes.ts";

/** Every route of the API, and so of openapi.json. */
export const routes: Route[] = [
  ...syncRoutes,
  ...contentRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...billingRoutes,
  ...healthRoutes,
];
