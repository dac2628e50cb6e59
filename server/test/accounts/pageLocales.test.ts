import { describe, expect, test } from "vitest";

import { DELETION_TEMPLATES } from "../../src/mail/messages.ts";
import { PAGE_TEXTS } from "../../src/pages/texts/index.ts";
import { LOCALES } from "../../src/schemas.ts";
import { startTestServer } from "../support/server.ts";
import { generateEmail, getWrongCode } from "../support/signIn.ts";

const server = await startTestServer();

const getDocumentLocale = ({ text }) => /<html lang="(.+?)">/.exec(text)[1];
const getFormAction = ({ text }) => `/${/action="(.+?)"/.exec(text)[1]}`;
const submitForm = (path, fields) => server.client.post(path).type("form").send(fields);

async function submitEmailForm(locale, email) {
  const emailForm = await server.client.get("/delete-account").query({ locale });
  return submitForm(getFormAction(emailForm), { email });
}

test.each([
  ["zh-TW,zh;q=0.9", "zh-Hant"],
  ["zh-HK", "zh-Hant"],
  ["zh-Hant-CN", "zh-Hant"],
  ["zh-Hans-HK", "zh-Hans"],
  ["zh-CN", "zh-Hans"],
  ["zh", "zh-Hans"],
  ["ko-KR,en;q=0.8", "ko"],
  ["fr,en;q=0.5,th;q=0.8", "th"],
  ["fr,vi;q=0", "en"],
  ["*", "en"],
  ["", "en"],
])("Accept-Language %j selects %s", async (header, expectedLocale) => {
  const response = await server.client.get("/privacy").set("Accept-Language", header);
  expect(getDocumentLocale(response)).toBe(expectedLocale);
});

test("the locale parameter overrides Accept-Language", async () => {
  const response = await server.client.get("/terms?locale=vi").set("Accept-Language", "ko");
  expect(getDocumentLocale(response)).toBe("vi");
});

test.each(["locale=fr", "locale=", "locale=th&locale=vi", "locale=%22%3E"])(
  "the invalid query %s falls back to Accept-Language",
  async (query) => {
    const response = await server.client.get(`/terms?${query}`).set("Accept-Language", "ko");
    expect(getDocumentLocale(response)).toBe("ko");
  }
);

test("a response without a locale parameter varies by Accept-Language", async () => {
  const { headers } = await server.client.get("/terms");
  expect(headers.vary).toContain("Accept-Language");
});

test("a response with a locale parameter does not vary by Accept-Language", async () => {
  const { headers } = await server.client.get("/terms?locale=th");
  expect(headers.vary).not.toContain("Accept-Language");
});

test("a page links to itself in every locale", async () => {
  const { text } = await server.client.get("/terms");
  const urls = [...text.matchAll(/href="([^"]+)" hreflang/g)].map((match) => match[1]);
  expect(urls).toEqual(LOCALES.map((locale) => `terms?locale=${locale}`));
});

test("links to other pages keep the locale", async () => {
  const { text } = await server.client.get("/terms?locale=th");
  expect(new Set(text.match(/(?<=href=")(privacy|delete-account)[^"]*/g))).toEqual(
    new Set(["privacy?locale=th", "delete-account?locale=th"])
  );
});

describe.each(LOCALES)("in %s", (locale) => {
  const { privacy, terms, deletion } = PAGE_TEXTS[locale];

  test("the text contains no markup characters", () => {
    const serializedText = JSON.stringify(PAGE_TEXTS[locale], (_key, value) =>
      typeof value === "function" ? value("", "") : value
    );
    expect(serializedText).not.toMatch(/[<>&]/);
  });

  test.each([
    ["/privacy", privacy.title],
    ["/terms", terms.title],
    ["/delete-account", deletion.title],
  ])("%s has a localized title", async (path, expectedTitle) => {
    const { text } = await server.client.get(path).query({ locale });
    expect(text).toContain(`<h1>${expectedTitle}</h1>`);
  });

  test("the deletion mail is localized", async () => {
    const email = generateEmail();
    await submitEmailForm(locale, email);
    const { code, subject, text } = server.inbox.getLatestMail(email);
    expect({ subject, text: text.trim() }).toEqual(DELETION_TEMPLATES[locale](code, 10));
  });

  test("the deletion forms carry the locale to the result", async () => {
    const email = generateEmail();
    await server.createLearner({ email });
    const codeForm = await submitEmailForm(locale, email);
    const { code } = server.inbox.getLatestMail(email);
    const { text } = await submitForm(getFormAction(codeForm), { email, code });
    expect(text).toContain(deletion.deleted.heading);
  });

  test("an invalid address gets a localized error", async () => {
    const { text } = await submitEmailForm(locale, "invalid");
    expect(text).toContain(deletion.errors.invalidEmail);
  });

  test("an invalid code gets a localized error", async () => {
    const email = generateEmail();
    const codeForm = await submitEmailForm(locale, email);
    const code = getWrongCode(server.inbox.getLatestMail(email).code);
    const { text } = await submitForm(getFormAction(codeForm), { email, code });
    expect(text).toContain(deletion.errors.invalidCode);
  });

  test("a code that was never issued gets a localized error", async () => {
    const fields = { email: generateEmail(), code: "123456" };
    const { text } = await submitForm(`/confirm-deletion?locale=${locale}`, fields);
    expect(text).toContain(deletion.errors.expiredCode);
  });
});
