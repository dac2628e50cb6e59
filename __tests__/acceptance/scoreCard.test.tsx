import { screen, within } from "@testing-library/react-native";

import { launchLearner, pressButton } from "../support/app";
import { completeMockTest, startMockTest } from "../support/mockTest";
import { CAPTURED_IMAGE_URI } from "../support/TestDevice";

test("a score of 110 with a goal of 100 offers the score card, which opens the share sheet", async () => {
  const { device, services } = await launchLearner({ plan: { goalType: "score", goalScore: 100 } });

  // 10 × 5 + 10 × 6 points.
  await completeMockTest(await startMockTest(device), (item) => item.points < 7);

  expect(screen.getByText("110 of 180 points")).toBeOnTheScreen();
  expect(screen.getByLabelText("100 Goal")).toBeOnTheScreen();
  await pressButton("Create your score card");
  expect(within(screen.getByTestId("score-card")).getByText("110")).toBeOnTheScreen();
  await pressButton("Share");
  expect(jest.mocked(services.sharing.shareImage).mock.calls).toEqual([[CAPTURED_IMAGE_URI]]);
});
