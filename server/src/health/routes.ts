import { sql } from "drizzle-orm";
import { z } from "zod";

import { definePublicRoute } from "../http/route.ts";

export const healthRoutes = [
  definePublicRoute({
    method: "get",
    path: "/health",
    operationId: "getHealth",
    summary: "Report whether the server can reach its database",
    request: {},
    response: z.object({ status: z.literal("ok") }),
    async handler(_input, { database }) {
      await database.execute(sql`SELECT 1`);
      return { status: "ok" as const };
    },
  }),
];
