import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "../../domain/time/duration";
import { advanceTime, launchLearner, pressButton } from "../support/app";
import { chooseTestOption, startMockTest } from "../support/mockTest";

test("when the timer reaches 0, the test is submitted and its score appears in the history", async () => {
  const { device, account } = await launchLearner();
  const firstItem = (await startMockTest(device))[0]!;
  expect(screen.getByRole("timer")).toHaveTextContent("20:00");
  await chooseTestOption(firstItem, true);

  await advanceTime(19 * MINUTE_MS);
  expect(screen.getByRole("timer")).toHaveTextContent("1:00");
  await advanceTime(MINUTE_MS);

  expect(
    await screen.findByText("Time ran out, so your answers were submitted.")
  ).toBeOnTheScreen();
  await pressButton("Score history");
  expect(screen.getByText(`${firstItem.points} / 180`)).toBeOnTheScreen();
  expect(screen.getByText("Jan 11, 2027")).toBeOnTheScreen();
  expect(account.mockTests.list()).toMatchObject([
    { level: "N5", score: firstItem.points, max: 180, durationSec: 1200 },
  ]);
});
