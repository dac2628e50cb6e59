import escapeHtml from "escape-html";

import {
  type PageContext,
  renderContactLink,
  renderDeletionLink,
  renderListSection,
  renderPage,
  renderSection,
} from "./layout.ts";
import { PAGE_TEXTS } from "./texts/index.ts";

export function renderTermsOfUse({ locale, operator }: PageContext): string {
  const { title, introduction, account, membership, content, liability, changes } =
    PAGE_TEXTS[locale].terms;
  return renderPage(
    { locale, path: "terms", title },
    `<p>${introduction(escapeHtml(operator.name))}</p>
    ${renderSection(account.heading, account.body(renderDeletionLink(locale)))}
    ${renderListSection(membership.heading, Object.values(membership.items))}
    ${renderSection(content.heading, content.body)}
    ${renderSection(liability.heading, liability.body)}
    ${renderSection(changes.heading, changes.body(renderContactLink(operator)))}`
  );
}
