import express, { type RequestHandler, Router } from "express";
import { z } from "zod";

import { deleteAccountByEmail } from "../accounts/deletion.ts";
import { consumeEmailCode, sendEmailCode } from "../auth/emailCodes.ts";
import { emailSchema } from "../auth/schemas.ts";
import type { Dependencies } from "../dependencies.ts";
import { reportError } from "../http/errorHandler.ts";
import { ApiError, type ErrorCode } from "../http/errors.ts";
import { DELETION_TEMPLATES } from "../mail/messages.ts";
import { enforceIpRateLimit } from "../rateLimits/enforcement.ts";
import { renderCodeForm, renderDeletionResult, renderEmailForm } from "./deletionPages.ts";
import type { PageContext } from "./layout.ts";
import { negotiateLocale } from "./localeNegotiation.ts";
import { renderPrivacyPolicy } from "./privacyPolicy.ts";
import { renderTermsOfUse } from "./termsOfUse.ts";
import { PAGE_TEXTS } from "./texts/index.ts";
import type { DeletionError } from "./texts/pageText.ts";

const ERROR_KEYS: Partial<Record<ErrorCode, DeletionError>> = {
  invalid_request: "invalidEmail",
  invalid_code: "invalidCode",
  code_expired: "expiredCode",
  rate_limited: "rateLimited",
};

const formSchema = z.object({ email: z.string(), code: z.string().trim().default("") });
type Form = z.infer<typeof formSchema>;

function createPageHandler(
  { operator }: Dependencies,
  renderHtml: (context: PageContext) => string
): RequestHandler {
  return (request, response) => {
    response.send(renderHtml({ locale: negotiateLocale(request, response), operator }));
  };
}

/** Answers with the page that `submitForm` returns, or with the form again and its error. */
function createFormHandlers(
  dependencies: Dependencies,
  renderForm: (context: PageContext, email: string, errorMessage: string) => string,
  submitForm: (context: PageContext, form: Form) => Promise<string>
): RequestHandler[] {
  const handleForm: RequestHandler = async (request, response) => {
    const locale = negotiateLocale(request, response);
    const context = { locale, operator: dependencies.operator };
    const form = formSchema.safeParse(request.body).data ?? { email: "", code: "" };
    try {
      const email = emailSchema.safeParse(form.email).data;
      if (!email) {
        throw new ApiError("invalid_request", "email is not an email address");
      }
      await enforceIpRateLimit(request, dependencies);
      response.send(await submitForm(context, { ...form, email }));
    } catch (error) {
      const { status, code } = reportError(error, dependencies.logger);
      const errorMessage = PAGE_TEXTS[locale].deletion.errors[ERROR_KEYS[code] ?? "serverError"];
      response.status(status).send(renderForm(context, form.email, errorMessage));
    }
  };
  return [express.urlencoded({ limit: "4kb" }), handleForm];
}

/** Serves the HTML pages that the stores require. They are not part of openapi.json. */
export function createPagesRouter(dependencies: Dependencies): Router {
  const purpose = "accountDeletion";

  async function requestDeletion(context: PageContext, { email }: Form): Promise<string> {
    await sendEmailCode({ purpose, email }, DELETION_TEMPLATES[context.locale], dependencies);
    return renderCodeForm(context, email);
  }

  async function confirmDeletion(context: PageContext, { email, code }: Form): Promise<string> {
    await consumeEmailCode({ purpose, email }, code, dependencies);
    return renderDeletionResult(context, await deleteAccountByEmail(email, dependencies));
  }

  return Router()
    .get("/privacy", createPageHandler(dependencies, renderPrivacyPolicy))
    .get("/terms", createPageHandler(dependencies, renderTermsOfUse))
    .get("/delete-account", createPageHandler(dependencies, renderEmailForm))
    .post("/delete-account", createFormHandlers(dependencies, renderEmailForm, requestDeletion))
    .post("/confirm-deletion", createFormHandlers(dependencies, renderCodeForm, confirmDeletion));
}
