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

export function renderPrivacyPolicy({ locale, operator }: PageContext): string {
  const { title, introduction, storedData, permissions, processors, retention, choices, children } =
    PAGE_TEXTS[locale].privacy;
  const storedDataItems = Object.values(storedData.items).map(
    ({ label, body }) => `<strong>${label}</strong> ${body}`
  );
  return renderPage(
    { locale, path: "privacy", title },
    `<p>${introduction(escapeHtml(operator.name))}</p>
    ${renderListSection(storedData.heading, storedDataItems)}
    ${renderSection(permissions.heading, permissions.body)}
    ${renderSection(processors.heading, processors.body)}
    ${renderSection(retention.heading, retention.body)}
    ${renderSection(choices.heading, choices.body(renderDeletionLink(locale), renderContactLink(operator)))}
    ${renderSection(children.heading, children.body)}`
  );
}
