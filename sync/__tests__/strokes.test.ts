import { FakeServer } from "../../__tests__/support/FakeServer";
import { createApiClient } from "../../api/client";
import { openSqlJsDatabase } from "../../dev/node/sqlJsDatabase";
import { readStrokes } from "../../storage/content/kanji";
import { resetContentCache } from "../../storage/content/schema";
import { cacheStrokes } from "../strokes";

async function createContext() {
  const server = new FakeServer();
  const batches: string[] = [];
  server.routes["GET /kanji/strokes"] = ({ query }) => {
    batches.push(query.characters!);
    return {
      strokes: Array.from(query.characters!, (character) => ({ character, paths: ["M0 0h9"] })),
    };
  };
  const { token } = server.createSession();
  const api = createApiClient({ baseUrl: "http://localhost", fetch: server.fetch, token });
  const database = await openSqlJsDatabase();
  await resetContentCache(database);
  return { api, database, batches };
}

test("strokes are downloaded in batches of 200 characters", async () => {
  const { api, database, batches } = await createContext();
  const characters = Array.from({ length: 401 }, (_, index) => String.fromCharCode(0x4e00 + index));

  await cacheStrokes(api, database, characters);

  expect(batches.map((batch) => batch.length)).toEqual([200, 200, 1]);
  expect(await readStrokes(database, characters)).toHaveLength(401);
});

test("each character is requested once", async () => {
  const { api, database, batches } = await createContext();

  await cacheStrokes(api, database, ["学", "学"]);
  await cacheStrokes(api, database, ["学", "校"]);
  await cacheStrokes(api, database, ["学", "校"]);

  expect(batches).toEqual(["学", "校"]);
});
