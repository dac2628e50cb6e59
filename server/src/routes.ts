import { healthRoutes } from "./health/routes.ts";
import type { Route } from "./http/route.ts";

/** Every route of the API, and so of openapi.json. */
export const routes: Route[] = [...healthRoutes];
