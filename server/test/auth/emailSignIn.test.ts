import { expect, test } from "vitest";

import { startInbox } from "../../dev/inbox.ts";
import { createSmtpMailer } from "../../src/mail/mailer.ts";
import { MINUTE_MS } from "../../src/time.ts";
import { dumpTables } from "../support/database.ts";
import { getOutcome } from "../support/responses.ts";
import { startTestServer } from "../support/server.ts";
import {
  generateEmail,
  getWrongCode,
  receiveCode,
  requestCode,
  signInWithEmail,
  verifyCode,
} from "../support/signIn.ts";

const server = await startTestServer();

async function startInstanceWithoutSmtp() {
  const inbox = await startInbox();
  await inbox.close();
  return server.startInstance({ mailer: createSmtpMailer(inbox.smtpUrl, "no-reply@mebae.test") });
}

test("a mailed code creates an account and a working session", async () => {
  const email = generateEmail();
  const { body } = await signInWithEmail(server, email);
  expect(body.user).toEqual({ id: expect.any(String), email, displayName: null });
  await server.createClient(body.token).get("/sync").expect(200);
});

test("case and surrounding spaces of an address do not create a second account", async () => {
  const email = generateEmail();
  const first = await signInWithEmail(server, email);
  const second = await signInWithEmail(server, ` ${email.toUpperCase()} `);
  expect(second.body.user).toEqual(first.body.user);
});

test.each([
  ["en", "sign-in code"],
  ["zh-Hant", "登入驗證碼"],
  ["zh-Hans", "登录验证码"],
  ["ko", "로그인 코드"],
  ["th", "รหัสเข้าสู่ระบบ"],
  ["vi", "mã đăng nhập"],
  ["id", "kode masuk"],
])("the mail for the locale %s is in that language", async (locale, expectedText) => {
  const email = generateEmail();
  await requestCode(server, email, locale);
  expect(server.inbox.getLatestMail(email)?.subject).toContain(expectedText);
});

test.each([
  "a@example.com\r\nBcc: b@example.com",
  "a@example.com, b@example.com",
  "a@",
  `${"a".repeat(250)}@example.com`,
])("the invalid address at index %# is refused", async (email) => {
  expect(getOutcome(await requestCode(server, email))).toBe("400 invalid_request");
});

test("a code works once, even in parallel requests", async () => {
  const email = generateEmail();
  const code = await receiveCode(server, email);
  const responses = await Promise.all([1, 2, 3].map(() => verifyCode(server, email, code)));
  expect(responses.map(getOutcome).sort()).toEqual(["200", "400 code_expired", "400 code_expired"]);
});

test("a code does not work for another address", async () => {
  const code = await receiveCode(server, generateEmail());
  expect(getOutcome(await verifyCode(server, generateEmail(), code))).toBe("400 code_expired");
});

test.each([
  [10 * MINUTE_MS - 1, "200"],
  [10 * MINUTE_MS, "400 code_expired"],
])("a code that is %i ms old gives %s", async (ageMs, expectedOutcome) => {
  const email = generateEmail();
  const code = await receiveCode(server, email);
  server.clock.now += ageMs;
  expect(getOutcome(await verifyCode(server, email, code))).toBe(expectedOutcome);
});

test.each([
  [4, "200"],
  [5, "400 code_expired"],
])("the correct code after %i wrong guesses gives %s", async (guessCount, expectedOutcome) => {
  const email = generateEmail();
  const code = await receiveCode(server, email);
  for (let index = 0; index < guessCount; index++) {
    await verifyCode(server, email, getWrongCode(code));
  }
  expect(getOutcome(await verifyCode(server, email, code))).toBe(expectedOutcome);
});

test("of 60 parallel guesses on two instances only five are compared with the code", async () => {
  const instances = [server, await server.startInstance()];
  const email = generateEmail();
  const code = await receiveCode(server, email);
  const responses = await Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      verifyCode(instances[index % 2], email, getWrongCode(code, index + 1))
    )
  );
  expect(responses.map(getOutcome).sort()).toEqual([
    ...Array(55).fill("400 code_expired"),
    ...Array(5).fill("400 invalid_code"),
  ]);
});

test("an SMTP outage is reported as mail_unavailable", async () => {
  const response = await requestCode(await startInstanceWithoutSmtp(), generateEmail());
  expect(getOutcome(response)).toBe("503 mail_unavailable");
});

test("a failed resend leaves the previous code valid", async () => {
  const email = generateEmail();
  const code = await receiveCode(server, email);
  await requestCode(await startInstanceWithoutSmtp(), email);
  expect(getOutcome(await verifyCode(server, email, code))).toBe("200");
});

test("the database holds neither the code nor the session token", async () => {
  const email = generateEmail();
  const code = await receiveCode(server, email);
  const { token } = (await verifyCode(server, email, code)).body;
  expect(JSON.stringify(await dumpTables(server.database))).not.toMatch(
    new RegExp(`\\b${code}\\b|${token}`)
  );
});
