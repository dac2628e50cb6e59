import { describe, expect, test } from "vitest";

import { LOCALES } from "../../src/schemas.ts";
import { getOutcome } from "../support/responses.ts";
import { startTestServer } from "../support/server.ts";
import { generateEmail, getWrongCode, receiveCode, verifyCode } from "../support/signIn.ts";

const server = await startTestServer({
  operator: { name: "Trees & <Words>", email: "o'help@example.com" },
});

const submitForm = (path, fields) => server.client.post(path).type("form").send(fields);

async function receiveDeletionCode(email) {
  await submitForm("/delete-account", { email }).expect(200);
  return server.inbox.getLatestMail(email).code;
}

describe.each(LOCALES)("in %s", (locale) => {
  test.each(["/privacy", "/terms", "/delete-account"])(
    "%s names the operator, as escaped text",
    async (path) => {
      const { text } = await server.client
        .get(path)
        .query({ locale })
        .expect("Content-Type", /html/);
      expect(text).toContain("Trees &amp; &lt;Words&gt;");
      expect(text).toContain("mailto:o&#39;help@example.com");
    }
  );
});

test("the deletion page deletes the account with the mailed code", async () => {
  const email = generateEmail();
  const { client } = await server.createLearner({ email });
  const response = await submitForm("/confirm-deletion", {
    email,
    code: await receiveDeletionCode(email),
  });
  expect(response.text).toContain("Your account has been deleted");
  await client.get("/sync").expect(401);
});

test("a wrong code shows the form again and deletes nothing", async () => {
  const email = generateEmail();
  const { client } = await server.createLearner({ email });
  const code = getWrongCode(await receiveDeletionCode(email));
  const response = await submitForm("/confirm-deletion", { email, code }).expect(400);
  expect(response.text).toContain("Check the newest email");
  await client.get("/sync").expect(200);
});

test("a sign-in code deletes no account", async () => {
  const email = generateEmail();
  await server.createLearner({ email });
  const response = await submitForm("/confirm-deletion", {
    email,
    code: await receiveCode(server, email),
  });
  expect(response.status).toBe(400);
});

test("a deletion code signs nobody in", async () => {
  const email = generateEmail();
  expect(getOutcome(await verifyCode(server, email, await receiveDeletionCode(email)))).toBe(
    "400 code_expired"
  );
});

test("the first form does not reveal whether an address has an account", async () => {
  const email = generateEmail();
  const before = await submitForm("/delete-account", { email });
  await server.createLearner({ email });
  expect((await submitForm("/delete-account", { email })).text).toBe(before.text);
});

test("the owner of an address without an account is told so", async () => {
  const email = generateEmail();
  const response = await submitForm("/confirm-deletion", {
    email,
    code: await receiveDeletionCode(email),
  });
  expect(response.text).toContain("No account found");
});

test.each(["/delete-account", "/confirm-deletion"])(
  "%s echoes an invalid address as text",
  async (path) => {
    const response = await submitForm(path, { email: '"><b>' }).expect(400);
    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;"');
    expect(response.text).not.toContain("<b>");
  }
);
