import { OpenApiGeneratorV31, type RouteConfig } from "@asteasolutions/zod-to-openapi";

import { type ErrorCode, errorResponseSchema, STATUS_BY_ERROR_CODE } from "../src/http/errors.ts";
import type { Route } from "../src/http/route.ts";
import { routes } from "../src/routes.ts";

type Responses = RouteConfig["responses"];

const ERROR_CONTENT = { "application/json": { schema: errorResponseSchema } };

function describeSuccess({ response, otherResponses }: Route): Responses {
  if (!response) {
    return otherResponses ?? { 204: { description: "No Content" } };
  }
  return {
    200: { description: "OK", content: { "application/json": { schema: response } } },
    ...otherResponses,
  };
}

function describeErrors(route: Route): Responses {
  const codes = new Set<ErrorCode>(route.errors);
  if (Object.keys(route.request).length > 0) {
    codes.add("invalid_request");
  }
  if (route.request.body) {
    codes.add("payload_too_large");
  }
  if (route.requiresSession) {
    codes.add("unauthorized").add("rate_limited");
  }
  codes.add("internal_error").add("service_unavailable");

  const responses: Responses = {};
  for (const status of new Set([...codes].map((code) => STATUS_BY_ERROR_CODE[code]))) {
    const statusCodes = [...codes].filter((code) => STATUS_BY_ERROR_CODE[code] === status);
    responses[status] = { description: statusCodes.join(", "), content: ERROR_CONTENT };
  }
  return responses;
}

function describeRoute(route: Route): RouteConfig {
  const { params, query, headers, body } = route.request;
  return {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    summary: route.summary,
    security: route.requiresSession ? [{ session: [] }] : [],
    request: {
      params,
      query,
      headers,
      body: body && { required: true, content: { "application/json": { schema: body } } },
    },
    responses: { ...describeSuccess(route), ...describeErrors(route) },
  };
}

export function createOpenApiDocument(): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: "component",
      componentType: "securitySchemes",
      name: "session",
      component: { type: "http", scheme: "bearer" },
    },
    ...routes.map((route) => ({ type: "route" as const, route: describeRoute(route) })),
  ]);
  return generator.generateDocument({
    openapi: "3.1.0",
    info: { title: "Mebae API", version: "1.0.0" },
  });
}
