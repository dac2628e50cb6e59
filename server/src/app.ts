import { constants as zlibConstants } from "node:zlib";

import compression from "compression";
import express, { type Express } from "express";
import helmet from "helmet";

import type { Dependencies } from "./dependencies.ts";
import { createErrorHandler } from "./http/errorHandler.ts";
import { ApiError } from "./http/errors.ts";
import { createRequestLogger } from "./http/requestLogger.ts";
import { createRouter } from "./http/router.ts";
import { createPagesRouter } from "./pages/router.ts";
import { routes } from "./routes.ts";

const MAX_BODY_SIZE = "1mb";
/** Makes a word page 13% smaller than the default of 4 does, at about the CPU cost of gzip. */
const BROTLI_QUALITY = 6;

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set("trust proxy", dependencies.trustedProxies);
  // A cacheable route sets its own ETag and Cache-Control.
  app.disable("etag");
  app.use((_request, response, next) => {
    response.setHeader("X-Server-Time", dependencies.getTime());
    response.setHeader("Cache-Control", "no-store");
    next();
  });
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }));
  app.use(
    compression({ brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } } })
  );
  app.use(express.json({ limit: MAX_BODY_SIZE }));
  app.use(createRouter(routes, dependencies));
  app.use(createPagesRouter(dependencies));
  app.use(() => {
    throw new ApiError("not_found", "No route matches the method and path");
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
