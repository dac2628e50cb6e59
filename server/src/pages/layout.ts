import escapeHtml from "escape-html";

import type { Operator } from "../dependencies.ts";

const STYLESHEET = `
  :root { color-scheme: light dark; --background: #f7f8f2; --text: #1d2a20; --accent: #256b3a; --danger: #a82a20; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #111813; --text: #e6eee6; --accent: #8fd6a0; --danger: #ffb0a6; }
  }
  body { max-width: 40rem; margin: auto; padding: 1.5rem; background: var(--background); color: var(--text); font: 1.0625rem/1.55 system-ui, sans-serif; overflow-wrap: break-word; }
  h1 { line-height: 1.2; }
  h2 { margin-top: 2rem; font-size: 1.2rem; }
  a, header { color: var(--accent); }
  header, label, button { font-weight: 600; }
  nav { display: flex; flex-wrap: wrap; gap: 0 1.5rem; margin-top: 2.5rem; }
  nav a { padding: 0.6rem 0; }
  form { display: grid; gap: 0.75rem; }
  input, button { min-width: 0; padding: 0.75rem; border: 1px solid; border-radius: 0.6rem; font-size: inherit; }
  button { border-color: var(--danger); background: var(--danger); color: var(--background); cursor: pointer; }
  [role="alert"] { margin: 0; color: var(--danger); }`;

export function renderContactLink({ email }: Operator): string {
  return `<a href="mailto:${escapeHtml(email)}">${escapeHtml(email)}</a>`;
}

export function renderPage(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(title)} · Mebae</title>
  <style>${STYLESHEET}</style>
</head>
<body>
  <header>Mebae</header>
  <main><h1>${escapeHtml(title)}</h1>${contentHtml}</main>
  <nav><a href="privacy">Privacy policy</a><a href="terms">Terms of use</a><a href="delete-account">Delete your account</a></nav>
</body>
</html>`;
}
