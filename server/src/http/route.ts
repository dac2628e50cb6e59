import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import type { Request, Response } from "express";
import { z } from "zod";

import { authenticateRequest, type Session } from "../auth/sessions.ts";
import type { Dependencies } from "../dependencies.ts";
import { enforceRateLimit } from "../rateLimits/enforcement.ts";
import { ApiError, type ErrorCode, listErrorDetails } from "./errors.ts";

/** Returned by a handler that wrote the response itself: a file, a page or a 304. */
export const RESPONSE_SENT = Symbol("RESPONSE_SENT");

type RequestSchemas = {
  params?: z.ZodObject;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  body?: z.ZodType;
};

interface RouteDeclaration<Schemas extends RequestSchemas, Output> {
  method: "get" | "post" | "put" | "delete";
  /** In OpenAPI notation: `/forests/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  request: Schemas;
  /** The JSON body of a 200 response. Without it and `otherResponses`, the route answers 204. */
  response?: z.ZodType<Output>;
  /** OpenAPI entries of the responses that the handler writes itself. */
  otherResponses?: RouteConfig["responses"];
  /** Error codes besides those of validation, sessions and rate limits. */
  errors?: ErrorCode[];
}

type HandlerInput<Schemas extends RequestSchemas> = z.output<z.ZodObject<Schemas>> & {
  request: Request;
  response: Response;
};

type Handler<Input, Output> = (
  input: Input,
  dependencies: Dependencies
) => Promise<NoInfer<Output> | typeof RESPONSE_SENT> | NoInfer<Output> | typeof RESPONSE_SENT;

export interface Route extends RouteDeclaration<RequestSchemas, unknown> {
  requiresSession: boolean;
  handleRequest: (request: Request, response: Response, dependencies: Dependencies) => unknown;
}

function createInputParser<Schemas extends RequestSchemas>(
  schemas: Schemas
): (request: Request) => z.output<z.ZodObject<Schemas>> {
  const schema: z.ZodObject<Schemas> = z.object(schemas);
  return (request) => {
    const result = schema.safeParse(request);
    if (!result.success) {
      const details = listErrorDetails(result.error);
      throw new ApiError("invalid_request", "Request validation failed", { details });
    }
    return result.data;
  };
}

/** Declares a route that requires a session. */
export function defineRoute<Schemas extends RequestSchemas, Output = void>(
  declaration: RouteDeclaration<Schemas, Output> & {
    handler: Handler<HandlerInput<Schemas> & { session: Session }, Output>;
  }
): Route {
  const parseInput = createInputParser(declaration.request);
  return {
    ...declaration,
    requiresSession: true,
    async handleRequest(request, response, dependencies) {
      const session = await authenticateRequest(request, dependencies);
      await enforceRateLimit("requestsPerUser", session.userId, dependencies);
      const input: HandlerInput<Schemas> = { ...parseInput(request), request, response };
      return declaration.handler(Object.assign(input, { session }), dependencies);
    },
  };
}

/** Declares a route that anyone may call. */
export function definePublicRoute<Schemas extends RequestSchemas, Output = void>(
  declaration: RouteDeclaration<Schemas, Output> & {
    handler: Handler<HandlerInput<Schemas>, Output>;
  }
): Route {
  const parseInput = createInputParser(declaration.request);
  return {
    ...declaration,
    requiresSession: false,
    handleRequest: (request, response, dependencies) =>
      declaration.handler({ ...parseInput(request), request, response }, dependencies),
  };
}
