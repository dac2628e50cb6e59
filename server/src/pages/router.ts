import express, { type RequestHandler, Router } from "express";
import { z } from "zod";

import { deleteAccountByEmail } from "../accounts/deletion.ts";
import { consumeEmailCode, sendEmailCode } from "../auth/emailCodes.ts";
import { emailSchema } from "../auth/schemas.ts";
import type { Dependencies } from "../dependencies.ts";
import { reportError } from "../http/errorHandler.ts";
import { ApiError, type ErrorCode } from "../http/errors.ts";
import { composeDeletionMessage } from "../mail/messages.ts";
import { enforceIpRateLimit } from "../rateLimits/enforcement.ts";
import { renderCodeForm, renderDeletionResult, renderEmailForm } from "./deletionPages.ts";
import { renderPrivacyPolicy } from "./privacyPolicy.ts";
import { renderTermsOfUse } from "./termsOfUse.ts";

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_request: "Enter a valid email address.",
  invalid_code: "That code isn't right. Check the email and try again.",
  code_expired: "That code no longer works. Get a new one.",
  rate_limited: "Too many attempts. Please try again later.",
};
const DEFAULT_ERROR_MESSAGE =
  "Something went wrong on our side. Please try again in a few minutes.";

const formSchema = z.object({ email: z.string(), code: z.string().trim().default("") });
type Form = z.infer<typeof formSchema>;

/** Answers with the page that `submitForm` returns, or with the form again and its error. */
function createFormHandlers(
  dependencies: Dependencies,
  renderForm: (email: string, errorMessage: string) => string,
  submitForm: (form: Form) => Promise<string>
): RequestHandler[] {
  const handleForm: RequestHandler = async (request, response) => {
    const form = formSchema.safeParse(request.body).data ?? { email: "", code: "" };
    try {
      const email = emailSchema.safeParse(form.email).data;
      if (!email) {
        throw new ApiError("invalid_request", "email is not an email address");
      }
      await enforceIpRateLimit(request, dependencies);
      response.send(await submitForm({ ...form, email }));
    } catch (error) {
      const { status, code } = reportError(error, dependencies.logger);
      response
        .status(status)
        .send(renderForm(form.email, ERROR_MESSAGES[code] ?? DEFAULT_ERROR_MESSAGE));
    }
  };
  return [express.urlencoded({ limit: "4kb" }), handleForm];
}

/** Serves the HTML pages that the stores require. They are not part of openapi.json. */
export function createPagesRouter(dependencies: Dependencies): Router {
  const { operator } = dependencies;
  const purpose = "accountDeletion";

  async function requestDeletion({ email }: Form): Promise<string> {
    await sendEmailCode({ purpose, email }, composeDeletionMessage, dependencies);
    return renderCodeForm(email);
  }

  async function confirmDeletion({ email, code }: Form): Promise<string> {
    await consumeEmailCode({ purpose, email }, code, dependencies);
    return renderDeletionResult(operator, await deleteAccountByEmail(email, dependencies));
  }

  return Router()
    .get("/privacy", (_request, response) => response.send(renderPrivacyPolicy(operator)))
    .get("/terms", (_request, response) => response.send(renderTermsOfUse(operator)))
    .get("/delete-account", (_request, response) => response.send(renderEmailForm(operator)))
    .post(
      "/delete-account",
      createFormHandlers(dependencies, renderEmailForm.bind(null, operator), requestDeletion)
    )
    .post("/confirm-deletion", createFormHandlers(dependencies, renderCodeForm, confirmDeletion));
}
