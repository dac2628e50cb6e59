import escapeHtml from "escape-html";

import type { Operator } from "../dependencies.ts";
import { renderContactLink, renderPage } from "./layout.ts";

const SUBSCRIPTION_NOTICE =
  "<p>Deleting your account doesn't cancel VIP. Cancel it in your App Store or Google Play subscriptions, or the store will keep billing you.</p>";

function renderAlert(message: string | undefined): string {
  return message ? `<p role="alert">${escapeHtml(message)}</p>` : "";
}

export function renderEmailForm(operator: Operator, email = "", errorMessage?: string): string {
  return renderPage(
    "Delete your account",
    `<p>This permanently deletes your Mebae account with your forests, answers, plan, rewards and scores. It can't be undone. We'll email you a code to confirm it's you.</p>
    ${SUBSCRIPTION_NOTICE}
    <form method="post" action="delete-account">
      <label for="email">Email address</label>
      <input id="email" name="email" type="email" autocomplete="email" value="${escapeHtml(email)}" required>
      ${renderAlert(errorMessage)}
      <button>Email me a code</button>
    </form>
    <p>If you use Apple's Hide My Email, enter the address Apple made for Mebae. You can also delete your account in the app's Settings, or write to ${escapeHtml(operator.name)} at ${renderContactLink(operator)}.</p>`
  );
}

export function renderCodeForm(email: string, errorMessage?: string): string {
  return renderPage(
    "Check your email",
    `<p>We sent a six-digit code to <strong>${escapeHtml(email)}</strong>.</p>
    <form method="post" action="confirm-deletion">
      <input name="email" type="hidden" value="${escapeHtml(email)}">
      <label for="code">Code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" pattern="[0-9]{6}" required>
      ${renderAlert(errorMessage)}
      <button>Delete my account for good</button>
    </form>
    <p><a href="delete-account">Get a new code</a></p>`
  );
}

export function renderDeletionResult(operator: Operator, wasDeleted: boolean): string {
  if (!wasDeleted) {
    return renderPage(
      "No account found",
      `<p>No Mebae account uses this address. If you sign in with Apple or Google, delete your account in the app's Settings, or write to ${renderContactLink(operator)}.</p>`
    );
  }
  return renderPage(
    "Your account has been deleted",
    `<p>To remove the copy of your progress on your phone, uninstall Mebae.</p>${SUBSCRIPTION_NOTICE}`
  );
}
