import escapeHtml from "escape-html";

import type { Operator } from "../dependencies.ts";
import { type Locale, LOCALES } from "../schemas.ts";
import { PAGE_TEXTS } from "./texts/index.ts";

type PagePath = "privacy" | "terms" | "delete-account";

export interface PageContext {
  locale: Locale;
  operator: Operator;
}

interface PageMetadata {
  locale: Locale;
  /** The target of the language links. */
  path: PagePath;
  title: string;
}

const STYLESHEET = `
  :root { color-scheme: light dark; --background: #f7f8f2; --text: #1d2a20; --accent: #256b3a; --danger: #a82a20; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #111813; --text: #e6eee6; --accent: #8fd6a0; --danger: #ffb0a6; }
  }
  body { max-width: 40rem; margin: auto; padding: 1.5rem; background: var(--background); color: var(--text); font: 1.0625rem/1.55 system-ui, sans-serif; overflow-wrap: break-word; }
  body:lang(ko) { word-break: keep-all; }
  h1 { font-size: 1.75rem; line-height: 1.3; }
  h2 { margin-top: 2rem; font-size: 1.2rem; }
  a, header { color: var(--accent); }
  header, label, button { font-weight: 600; }
  nav { display: flex; flex-wrap: wrap; gap: 0 1.5rem; margin-top: 2.5rem; }
  nav a { min-width: 2.75rem; padding: 0.6rem 0; }
  nav + nav { margin-top: 1rem; padding-top: 1rem; border-top: 1px solid; }
  nav [aria-current="true"] { color: inherit; font-weight: 600; text-decoration: none; }
  form { display: grid; gap: 0.75rem; }
  input, button { min-width: 0; padding: 0.75rem; border: 1px solid; border-radius: 0.6rem; font-size: inherit; }
  button { border-color: var(--danger); background: var(--danger); color: var(--background); cursor: pointer; }
  [role="alert"] { margin: 0; color: var(--danger); }`;

export function renderContactLink({ email }: Operator): string {
  return `<a href="mailto:${escapeHtml(email)}">${escapeHtml(email)}</a>`;
}

export function getPageUrl(path: PagePath | "confirm-deletion", locale: Locale): string {
  return `${path}?locale=${locale}`;
}

export function renderPageLink(path: PagePath, locale: Locale, label: string): string {
  return `<a href="${getPageUrl(path, locale)}">${label}</a>`;
}

export function renderDeletionLink(locale: Locale): string {
  return renderPageLink("delete-account", locale, PAGE_TEXTS[locale].deletion.linkLabel);
}

export function renderSection(heading: string, bodyHtml: string): string {
  return `<h2>${heading}</h2><p>${bodyHtml}</p>`;
}

export function renderListSection(heading: string, itemsHtml: string[]): string {
  return `<h2>${heading}</h2><ul>${itemsHtml.map((item) => `<li>${item}</li>`).join("")}</ul>`;
}

function renderLanguageLinks(path: PagePath, currentLocale: Locale): string {
  return LOCALES.map(
    (locale) =>
      `<a href="${getPageUrl(path, locale)}" hreflang="${locale}" lang="${locale}" aria-current="${locale === currentLocale}">${PAGE_TEXTS[locale].languageName}</a>`
  ).join("");
}

export function renderPage({ locale, path, title }: PageMetadata, contentHtml: string): string {
  const { privacy, terms, deletion, languageNavigationLabel } = PAGE_TEXTS[locale];
  return `<!doctype html>
<html lang="${locale}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(title)} · Mebae</title>
  <style>${STYLESHEET}</style>
</head>
<body>
  <header>Mebae</header>
  <main><h1>${escapeHtml(title)}</h1>${contentHtml}</main>
  <nav>
    ${renderPageLink("privacy", locale, privacy.title)}
    ${renderPageLink("terms", locale, terms.title)}
    ${renderPageLink("delete-account", locale, deletion.title)}
  </nav>
  <nav aria-label="${escapeHtml(languageNavigationLabel)}">${renderLanguageLinks(path, locale)}</nav>
</body>
</html>`;
}
