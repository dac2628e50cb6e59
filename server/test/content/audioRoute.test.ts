import { rmSync } from "node:fs";
import { basename, join } from "node:path";

import { beforeEach, expect, test } from "vitest";

import { createAudioDirectory, createMp3 } from "./support/files.ts";
import { createKanaRow, createWordRow, IDIOM } from "./support/rows.ts";
import { startContentServer } from "./support/script.ts";

const { client, learner, vip, audioDirectory, importRows, runCommand, getBody } =
  await startContentServer();

const urls = { free: "", vipOnly: "", sharedWithKana: "" };

beforeEach(async () => {
  await importRows(
    [createWordRow(1), createWordRow(2, "蛇足/だそく", IDIOM), createWordRow(3, "忌/き", IDIOM)],
    [createKanaRow()]
  );
  await runCommand([
    "import-audio",
    createAudioDirectory("約束【やくそく】", "蛇足【だそく】", "忌【き】"),
  ]);
  const idioms = await getBody("/forests/idioms");
  urls.free = (await getBody("/words?level=N5")).words[0].audioUrl;
  urls.vipOnly = idioms.words[0].audioUrl;
  urls.sharedWithKana = idioms.words[1].audioUrl;
});

test("a free recording is public and immutable", async () => {
  const response = await client.get(urls.free);
  expect(response.body).toEqual(createMp3("約束【やくそく】"));
  expect(response.headers).toMatchObject({
    "content-type": "audio/mpeg",
    "cache-control": "public, max-age=31536000, immutable",
  });
});

test("a range request gets those bytes", async () => {
  const response = await client.get(urls.free).set("Range", "bytes=0-2");
  expect([response.status, response.body.toString()]).toEqual([206, "ID3"]);
});

test("an unsatisfiable range gets a JSON error that is not cached", async () => {
  const response = await client.get(urls.free).set("Range", "bytes=5000-");
  expect([response.status, response.body.error.code]).toEqual([416, "invalid_request"]);
  expect(response.headers["cache-control"]).toBe("no-store");
});

test("a VIP-only recording needs a session", async () => {
  expect((await client.get(urls.vipOnly)).status).toBe(401);
});

test("a VIP-only recording is refused to a non-VIP", async () => {
  expect((await learner.client.get(urls.vipOnly)).body.error.code).toBe("vip_required");
});

test("a VIP gets a VIP-only recording that shared caches may not store", async () => {
  const response = await vip.client.get(urls.vipOnly);
  expect([response.status, response.headers["cache-control"]]).toEqual([
    200,
    "private, max-age=31536000, immutable",
  ]);
});

test("a recording that a kana item shares with a VIP-only word is public", async () => {
  expect((await client.get(urls.sharedWithKana)).status).toBe(200);
});

test("an unknown recording is not found", async () => {
  expect((await client.get(`/audio/${"0".repeat(16)}.mp3`)).status).toBe(404);
});

test("a recording that is missing from storage is not found", async () => {
  rmSync(join(audioDirectory, basename(urls.free)));
  expect((await client.get(urls.free)).body.error.code).toBe("not_found");
});

test("a file name that is not a content hash is invalid", async () => {
  expect((await client.get("/audio/w00001.mp3")).status).toBe(400);
});
