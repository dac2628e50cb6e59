import { eq } from "drizzle-orm";
import type { Response } from "express";
import { z } from "zod";

import { authenticateRequest } from "../../auth/sessions.ts";
import { ApiError } from "../../http/errors.ts";
import { definePublicRoute, RESPONSE_SENT } from "../../http/route.ts";
import { AUDIO_FILE_NAME } from "../audio/fileNames.ts";
import { isVipOnly } from "../schemas.ts";
import { recordings, words } from "../tables.ts";

const MAX_AGE_SEC = 365 * 24 * 60 * 60;
const AUDIO_CONTENT = { "audio/mpeg": { schema: z.string().meta({ format: "binary" }) } };

function sendRecording(
  response: Response,
  root: string,
  fileName: string,
  cacheScope: "public" | "private"
): Promise<void> {
  const headers = { "Cache-Control": `${cacheScope}, max-age=${MAX_AGE_SEC}, immutable` };
  return new Promise((resolve, reject) => {
    response.sendFile(fileName, { root, headers }, (error) => {
      // A player that closes the connection early is not an error.
      if (!error || response.headersSent || response.destroyed) {
        return resolve();
      }
      reject(error);
    });
  });
}

export const audioRoute = definePublicRoute({
  method: "get",
  path: "/audio/{fileName}",
  operationId: "getAudio",
  summary: "Get a recording; one that only VIP-only words use requires a VIP's session",
  request: { params: z.object({ fileName: z.string().regex(AUDIO_FILE_NAME) }) },
  otherResponses: {
    200: { description: "OK", content: AUDIO_CONTENT },
    206: { description: "Partial Content", content: AUDIO_CONTENT },
  },
  errors: ["not_found", "unauthorized", "vip_required"],
  async handler(
    { params: { fileName }, request, response },
    dependencies
  ): Promise<typeof RESPONSE_SENT> {
    const uses = await dependencies.database
      .select({ forestId: words.forestId })
      .from(recordings)
      .leftJoin(words, eq(words.id, recordings.itemId))
      .where(eq(recordings.fileName, fileName));
    if (uses.length === 0) {
      throw new ApiError("not_found", `No recording is named ${fileName}`);
    }

    const requiresVip = uses.every(({ forestId }) => forestId !== null && isVipOnly(forestId));
    if (requiresVip && !(await authenticateRequest(request, dependencies)).isVip) {
      throw new ApiError("vip_required", "The recording requires VIP");
    }
    await sendRecording(
      response,
      dependencies.audioDirectory,
      fileName,
      requiresVip ? "private" : "public"
    );
    return RESPONSE_SENT;
  },
});
