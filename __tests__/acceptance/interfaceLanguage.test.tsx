import { screen } from "@testing-library/react-native";

import { launchLearner, navigateTo, pressButton } from "../support/app";
import { findN5Word } from "../support/seedLearner";

test("switching to Thai shows the interface and the word meanings in Thai", async () => {
  await launchLearner({ forestWordIds: [findN5Word("図書館").id] });

  await navigateTo("/settings");
  await pressButton(/Language/);
  await pressButton("ไทย", "radio");
  await navigateTo("/");
  await pressButton("เริ่มเรียนวันนี้");

  expect(screen.getByText("ตัวอย่าง")).toBeOnTheScreen();
  expect(screen.getByText("ห้องสมุด")).toBeOnTheScreen();
});
