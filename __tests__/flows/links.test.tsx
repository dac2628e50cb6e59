import { act, screen } from "@testing-library/react-native";

import {
  createLearnerContext,
  createTestContext,
  launchApp,
  navigateTo,
  pressButton,
} from "../support/app";
import { N5_WORDS } from "../support/seedLearner";

test.each([
  "/beginner/track/hiragana",
  "/chest",
  "/game/cloze",
  "/kanji/x",
  "/language",
  "/level",
  "/plan/edit",
  "/study?kind=review&ids=unknown",
  "/word/unknown",
])("Back leads to the forest after a launch at %s", async (url) => {
  const { device } = await createLearnerContext();
  await launchApp(device, url);

  await pressButton("Back");

  expect(screen).toHavePathname("/");
});

test.each(["/sign-in", "/language"])(
  "Back leads to Welcome after a signed-out launch at %s",
  async (url) => {
    const { device } = await createTestContext();
    await launchApp(device, url);

    await pressButton("Back");

    expect(screen).toHavePathname("/welcome");
  }
);

test.each([
  ["/diagnosis?level=N9", "/level"],
  ["/game/unknown", "/games"],
  ["/mock-test/result", "/mock-test"],
  ["/mock-test/run", "/mock-test"],
  ["/plan/new", "/level"],
  ["/study?kind=unknown", "/"],
  ["/welcome", "/"],
])("a launch at %s redirects to %s", async (url, expectedPathname) => {
  const { device } = await createLearnerContext();

  await launchApp(device, url);

  expect(screen).toHavePathname(expectedPathname);
});

test("a signed-out launch at a learner's route opens Welcome", async () => {
  const { device } = await createTestContext();

  await launchApp(device, "/stats");

  expect(screen).toHavePathname("/welcome");
});

test.each([
  ["/", createLearnerContext],
  ["/welcome", createTestContext],
])("an unknown route leads back to %s", async (expectedPathname, createContext) => {
  const { device } = await createContext();
  await launchApp(device, "/unknown");

  await pressButton("Back to the forest");

  expect(screen).toHavePathname(expectedPathname);
});

test("a lesson of uncached words starts once they have downloaded", async () => {
  const { device, server } = await createLearnerContext();
  jest.spyOn(server.routes, "GET /words").mockImplementationOnce(() => {
    device.setConnected(false);
    throw new TypeError("Network request failed");
  });
  await launchApp(device);
  await navigateTo(`/study?kind=lesson&ids=${N5_WORDS[0]!.id}`);
  await screen.findByRole("button", { name: "Try again" });

  await act(async () => device.setConnected(true));

  expect(await screen.findByRole("button", { name: "Plant it" })).toBeOnTheScreen();
});
