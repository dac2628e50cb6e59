import { Router } from "express";

import type { Dependencies } from "../dependencies.ts";
import { RESPONSE_SENT, type Route } from "./route.ts";

export function createRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ":$1");
    router[route.method](expressPath, async (request, response) => {
      const output = await route.handleRequest(request, response, dependencies);
      if (output === RESPONSE_SENT) {
        return;
      }
      if (route.response) {
        response.json(output);
      } else {
        response.status(204).end();
      }
    });
  }
  return router;
}
