import { spawnSync } from "node:child_process";

import { expect, test } from "vitest";

import { createTestDatabase } from "../support/database.ts";
import { createContentDirectory } from "./support/files.ts";
import { createKanjiRow } from "./support/rows.ts";

const { database, databaseUrl } = await createTestDatabase();
const missingDatabaseUrl = Object.assign(new URL(databaseUrl), { pathname: "mebae_missing" }).href;

function spawnScript(commandLine: string[], url: string) {
  return spawnSync(process.execPath, ["--import", "tsx", "src/content/cli.ts", ...commandLine], {
    cwd: new URL("../..", import.meta.url),
    env: { ...process.env, DATABASE_URL: url },
    encoding: "utf8",
  });
}

test("validate exits with 0 on a valid file, without a database", () => {
  const result = spawnScript(
    ["validate", createContentDirectory([createKanjiRow()])],
    missingDatabaseUrl
  );
  expect(result).toMatchObject({ status: 0, stdout: expect.stringContaining("No errors") });
});

test("import exits with 1 on an invalid file and prints no stack trace", () => {
  const result = spawnScript(
    ["import", createContentDirectory([createKanjiRow("x")])],
    databaseUrl
  );
  expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(/Found 1 error\.\n$/) });
});

test("a missing database gives one line that names the setting", () => {
  const result = spawnScript(["report"], missingDatabaseUrl);
  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^DATABASE_URL .*mebae_missing.*\n$/),
  });
});

test("a failed query gives one line, without its rows", async () => {
  await database.execute("ALTER TABLE kanji_meanings ADD CHECK (character <> '猫')");
  const result = spawnScript(
    ["import", createContentDirectory([createKanjiRow("猫")])],
    databaseUrl
  );
  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^A database query failed: [^猫\n]*\n$/),
  });
});
