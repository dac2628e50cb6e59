import { defineRoute } from "../http/route.ts";
import { enforceRateLimit } from "../rateLimits/enforcement.ts";
import { deleteAccount } from "./deletion.ts";
import { accountExportSchema, exportAccount } from "./export.ts";

export const accountRoutes = [
  defineRoute({
    method: "get",
    path: "/account/export",
    operationId: "exportAccount",
    summary: "Get all data of the account, with its events in order of upload",
    request: {},
    response: accountExportSchema,
    async handler({ session }, dependencies) {
      await enforceRateLimit("exportsPerUser", session.userId, dependencies);
      return exportAccount(session.userId, dependencies);
    },
  }),
  defineRoute({
    method: "delete",
    path: "/account",
    operationId: "deleteAccount",
    summary: "Delete the account and all of its data",
    request: {},
    handler: ({ session }, dependencies) => deleteAccount(session.userId, dependencies),
  }),
];
