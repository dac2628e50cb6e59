import { screen } from "@testing-library/react-native";

import { DAY_MS } from "../../domain/time/duration";
import { addDays } from "../../domain/time/localDate";
import { killApp, launchApp, launchLearner } from "../support/app";
import { createEvents, NOW, TODAY } from "../support/fixtures";

test("a streak of 4 lasts through the next day, and shows 0 after a day without a review", async () => {
  const { device } = await launchLearner({
    events: [-3, -2, -1, 0].flatMap((dayOffset) => createEvents(addDays(TODAY, dayOffset))),
  });
  expect(screen.getByLabelText("4-day streak")).toHaveTextContent("4");

  await killApp(device);
  jest.setSystemTime(NOW + DAY_MS);
  await launchApp(device);
  expect(screen.getByLabelText("4-day streak")).toHaveTextContent("4");

  await killApp(device);
  jest.setSystemTime(NOW + 2 * DAY_MS);
  await launchApp(device);
  expect(screen.getByLabelText("0-day streak")).toHaveTextContent("0");
});
