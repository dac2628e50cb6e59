import type { Request, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";

function describeRequest(
  request: Request,
  response: Response,
  { responseTime }: { responseTime: number }
): object {
  const { method, route }: { method: string; route?: { path: string } } = request;
  const status = response.headersSent ? response.statusCode : undefined;
  return { method, route: route?.path, status, durationMs: responseTime };
}

/** Logs the route pattern of each request: never its URL, headers, body or IP address. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: { req: () => undefined },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, defaults: { responseTime: number }) =>
      describeRequest(request, response, defaults),
  });
}
