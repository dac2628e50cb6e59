import escapeHtml from "escape-html";

import {
  getPageUrl,
  type PageContext,
  renderContactLink,
  renderPage,
  renderPageLink,
} from "./layout.ts";
import { PAGE_TEXTS } from "./texts/index.ts";

function renderAlert(message: string | undefined): string {
  return message ? `<p role="alert">${escapeHtml(message)}</p>` : "";
}

export function renderEmailForm(
  { locale, operator }: PageContext,
  email = "",
  errorMessage?: string
): string {
  const { title, subscriptionNotice, emailForm } = PAGE_TEXTS[locale].deletion;
  return renderPage(
    { locale, path: "delete-account", title },
    `<p>${emailForm.introduction}</p>
    <p>${subscriptionNotice}</p>
    <form method="post" action="${getPageUrl("delete-account", locale)}">
      <label for="email">${emailForm.label}</label>
      <input id="email" name="email" type="email" autocomplete="email" value="${escapeHtml(email)}" required>
      ${renderAlert(errorMessage)}
      <button>${emailForm.submitLabel}</button>
    </form>
    <p>${emailForm.alternatives(escapeHtml(operator.name), renderContactLink(operator))}</p>`
  );
}

export function renderCodeForm(
  { locale }: PageContext,
  email: string,
  errorMessage?: string
): string {
  const { codeForm } = PAGE_TEXTS[locale].deletion;
  return renderPage(
    { locale, path: "delete-account", title: codeForm.title },
    `<p>${codeForm.introduction(`<strong>${escapeHtml(email)}</strong>`)}</p>
    <form method="post" action="${getPageUrl("confirm-deletion", locale)}">
      <input name="email" type="hidden" value="${escapeHtml(email)}">
      <label for="code">${codeForm.label}</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" pattern="[0-9]{6}" required>
      ${renderAlert(errorMessage)}
      <button>${codeForm.submitLabel}</button>
    </form>
    <p>${renderPageLink("delete-account", locale, codeForm.resendLabel)}</p>`
  );
}

export function renderDeletionResult(
  { locale, operator }: PageContext,
  wasDeleted: boolean
): string {
  const { deleted, notFound, subscriptionNotice } = PAGE_TEXTS[locale].deletion;
  if (!wasDeleted) {
    return renderPage(
      { locale, path: "delete-account", title: notFound.heading },
      `<p>${notFound.body(renderContactLink(operator))}</p>`
    );
  }
  return renderPage(
    { locale, path: "delete-account", title: deleted.heading },
    `<p>${deleted.body}</p><p>${subscriptionNotice}</p>`
  );
}
