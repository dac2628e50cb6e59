import { createProgress, indexByWordId, NOW } from "../../__tests__/support/fixtures";
import { listMistakeIds } from "../mistakes";
import { DAY_MS } from "../time/duration";

test("a mistake is listed for 30 days", () => {
  const progress = indexByWordId([
    createProgress("neverMissed"),
    createProgress("atLimit", { wrongCount: 1, lastWrongAt: NOW - 30 * DAY_MS }),
    createProgress("pastLimit", { wrongCount: 9, lastWrongAt: NOW - 30 * DAY_MS - 1 }),
  ]);

  expect(listMistakeIds(progress, NOW)).toEqual(["atLimit"]);
});

test("the most often failed word comes first, and the more recent one among equals", () => {
  const progress = indexByWordId([
    createProgress("older", { wrongCount: 1, lastWrongAt: NOW - DAY_MS }),
    createProgress("newer", { wrongCount: 1, lastWrongAt: NOW }),
    createProgress("frequent", { wrongCount: 4, lastWrongAt: NOW - 9 * DAY_MS }),
  ]);

  expect(listMistakeIds(progress, NOW)).toEqual(["frequent", "newer", "older"]);
});
