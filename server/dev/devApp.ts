import cors from "cors";
import express, { type Express } from "express";
import { z } from "zod";

import { createApp } from "../src/app.ts";
import type { Dependencies } from "../src/dependencies.ts";
import { createErrorHandler } from "../src/http/errorHandler.ts";
import { ApiError } from "../src/http/errors.ts";
import { definePublicRoute, type Route } from "../src/http/route.ts";
import { createRouter } from "../src/http/router.ts";
import type { StandIns } from "./devDependencies.ts";

const LOCALHOST_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

function createDevRoutes({ inbox, identityProvider }: StandIns): Route[] {
  return [
    definePublicRoute({
      method: "get",
      path: "/inbox",
      operationId: "getLatestMail",
      summary: "Get the latest mail to an address",
      request: { query: z.object({ email: z.string() }) },
      response: z.object({ code: z.string().nullable(), subject: z.string(), text: z.string() }),
      handler({ query }) {
        const mail = inbox.getLatestMail(query.email);
        if (!mail) {
          throw new ApiError("not_found", "The inbox has no mail for email");
        }
        return mail;
      },
    }),
    definePublicRoute({
      method: "post",
      path: "/identity-tokens",
      operationId: "createIdentityToken",
      summary: "Sign an identity token that the sign-in routes accept",
      request: {
        body: z.object({
          provider: z.enum(["apple", "google"]),
          email: z.string(),
          nonce: z.string().nullish(),
        }),
      },
      response: z.object({ identityToken: z.string() }),
      handler: async ({ body: { provider, email, nonce } }) => ({
        identityToken: await identityProvider.signIdentityToken(provider, email, { nonce }),
      }),
    }),
  ];
}

/** Wraps the app in what the browser preview and the test logins need. */
export function createDevApp(dependencies: Dependencies, standIns: StandIns): Express {
  return express()
    .use(
      cors({
        origin: LOCALHOST_ORIGIN,
        exposedHeaders: ["X-Server-Time", "ETag", "Retry-After"],
        maxAge: 7200,
      })
    )
    .use(
      "/dev",
      express.json(),
      createRouter(createDevRoutes(standIns), dependencies),
      createErrorHandler(dependencies.logger)
    )
    .use(createApp(dependencies));
}
