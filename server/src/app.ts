import compression from "compression";
import express, { type Express } from "express";
import helmet from "helmet";

import type { Dependencies } from "./dependencies.ts";
import { createErrorHandler } from "./http/errorHandler.ts";
import { ApiError } from "./http/errors.ts";
import { createRouter } from "./http/router.ts";
import { routes } from "./routes.ts";

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.use((_request, response, next) => {
    response.setHeader("X-Server-Time", dependencies.getTime());
    next();
  });
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }));
  app.use(compression());
  app.use(express.json({ limit: "1mb" }));
  app.use(createRouter(routes, dependencies));
  app.use(() => {
    throw new ApiError("not_found", "No route matches the method and path");
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
